"""Identifies an aircraft's airframe, engine and propeller, and matches each to its directives."""

from dataclasses import dataclass, field

from tailscope.aircraft.service import Aircraft
from tailscope.directives.matching.families import ProductKind
from tailscope.directives.matching.index import DirectiveIndex
from tailscope.directives.matching.lookup import MAKE_SEPARATOR
from tailscope.directives.matching.products import (
    ProductMatch,
    match_airframe,
    match_chosen_engine,
    match_engine,
    match_propeller,
)
from tailscope.directives.research.schemas import EquipmentQuery, ProductResearch, ProductSource


@dataclass(frozen=True)
class IdentifiedProduct:
    research: ProductResearch
    match: ProductMatch = field(default_factory=ProductMatch)


def describe_match(
    kind: ProductKind, match: ProductMatch, name: str, source: ProductSource
) -> IdentifiedProduct:
    has_current_directive = any(
        directive.is_current and directive.kind in (kind, "aircraft")
        for directive in match.get_bases()
    )
    closest_models = [
        model.name.partition(" (")[0]
        for model in match.models
        if match.is_approximate and model.kind == kind
    ]
    research = ProductResearch(
        state="matched" if has_current_directive else "no_match",
        name=name.strip(),
        source=source,
        is_series=bool(match.series_keys),
        closest_models=sorted(closest_models),
    )
    return IdentifiedProduct(research, match)


def identify_airframe(index: DirectiveIndex, aircraft: Aircraft) -> IdentifiedProduct:
    model = aircraft.model
    codes = aircraft.codes[:1]
    make = MAKE_SEPARATOR.join([model.make, *(code.registry_make for code in codes)])
    # A balloon's designator is its volume, and a drone's or homebuilt's is the builder's choice.
    is_homebuilt = aircraft.certification == "amateur_built"
    is_make_required = is_homebuilt or model.configuration in ("balloon", "drone")
    matches = [
        match_airframe(index, make, model_name, is_make_required=is_make_required)
        for model_name in dict.fromkeys([*(code.registry_model for code in codes), model.model])
    ]
    best_match = min(matches, key=lambda match: (not match.models, match.is_approximate))
    return describe_match("aircraft", best_match, f"{model.make} {model.model}", "registry")


def is_powered(aircraft: Aircraft) -> bool:
    has_engine = aircraft.engine is not None or aircraft.model.engine_type is not None
    return has_engine or aircraft.model.aircraft_type not in ("glider", "balloon")


def identify_registry_engine(index: DirectiveIndex, aircraft: Aircraft) -> IdentifiedProduct:
    engine = aircraft.engine
    if engine is None:
        return IdentifiedProduct(
            ProductResearch(state="not_identified" if is_powered(aircraft) else "not_installed")
        )
    # The display name starts with the manufacturer's full name, which the registry truncates.
    match = match_engine(index, engine.name, engine.registry_model)
    source: ProductSource = "registry" if aircraft.registration else "typical"
    return describe_match("engine", match, engine.name, source)


def identify_engine(
    index: DirectiveIndex, aircraft: Aircraft, equipment: EquipmentQuery
) -> IdentifiedProduct:
    registry_engine = identify_registry_engine(index, aircraft)
    make, model = equipment.engine_make, equipment.engine_model
    if not model:
        return registry_engine
    match = match_chosen_engine(index, make, model, registry_match=registry_engine.match)
    return describe_match("engine", match, f"{make} {model}", "user")


def has_propeller(aircraft: Aircraft) -> bool:
    is_jet = aircraft.model.engine_type in ("turbojet", "turbofan", "ramjet")
    return is_powered(aircraft) and not is_jet and aircraft.model.aircraft_type != "rotorcraft"


def identify_propeller(
    index: DirectiveIndex, aircraft: Aircraft, equipment: EquipmentQuery
) -> IdentifiedProduct:
    make, model = equipment.propeller_make, equipment.propeller_model
    if model:
        match = match_propeller(index, make, model)
        return describe_match("propeller", match, f"{make} {model}", "user")
    return IdentifiedProduct(
        ProductResearch(state="not_identified" if has_propeller(aircraft) else "not_installed")
    )
