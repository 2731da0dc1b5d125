"""Assembles every current directive to check for one aircraft."""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime
from operator import attrgetter
from typing import NamedTuple, get_args

from sqlalchemy.orm import Session

from tailscope.aircraft.service import Aircraft
from tailscope.datasets.service import get_dataset_status
from tailscope.directives.matching.categories import load_categories
from tailscope.directives.matching.index import IndexedDirective
from tailscope.directives.matching.loading import get_directives_by_category, get_index
from tailscope.directives.research.caches import load_summaries
from tailscope.directives.research.identification import (
    IdentifiedProduct,
    identify_airframe,
    identify_engine,
    identify_propeller,
)
from tailscope.directives.research.schemas import (
    AircraftDirective,
    AircraftDirectives,
    EquipmentQuery,
    MatchBasis,
    Product,
    ProductResearch,
    ResearchedAircraft,
)
from tailscope.directives.serials import match_serial
from tailscope.errors import InvalidInputError

PRODUCTS: tuple[Product, ...] = get_args(Product)
MATCH_BASES: tuple[MatchBasis, ...] = get_args(MatchBasis)


class Assignment(NamedTuple):
    product: Product
    match_basis: MatchBasis


def identify_appliances(category_ids: list[str]) -> IdentifiedProduct:
    categories = load_categories()
    if not categories.keys() >= set(category_ids):
        raise InvalidInputError({"categoryIds": "This equipment category does not exist."})
    if not category_ids:
        return IdentifiedProduct(ProductResearch(state="not_identified"))
    name = "; ".join(item.name for item in categories.values() if item.id in category_ids)
    return IdentifiedProduct(ProductResearch(state="matched", name=name, source="user"))


def choose_product(directive: IndexedDirective, matched_product: Product) -> Product:
    """An aircraft directive that lists only the engine or the propeller goes with that product."""
    return matched_product if directive.kind == "aircraft" else directive.kind


def assign_directives(
    session: Session, products: dict[Product, IdentifiedProduct], category_ids: list[str]
) -> dict[IndexedDirective, Assignment]:
    """Map each current directive to one product. The first match decides."""

    def list_matches() -> Iterator[tuple[IndexedDirective, Assignment]]:
        for product, identified_product in products.items():
            for directive, basis in identified_product.match.get_bases().items():
                yield directive, Assignment(choose_product(directive, product), basis)
        for category_id in category_ids:
            for directive in get_directives_by_category(session)[category_id]:
                yield directive, Assignment("appliance", "category")

    assignments: dict[IndexedDirective, Assignment] = {}
    for directive, assignment in list_matches():
        if directive.is_current:
            assignments.setdefault(directive, assignment)
    return assignments


def load_items(
    session: Session,
    assignments: dict[IndexedDirective, Assignment],
    model_names: list[str],
    serial: str | None,
) -> list[AircraftDirective]:
    summaries = load_summaries(session, {directive.id for directive in assignments})
    items = []
    for directive in sorted(assignments, key=attrgetter("sort_key", "id"), reverse=True):
        product, match_basis = assignments[directive]
        serial_match = match_serial(
            directive.applicability,
            listed_models=directive.models,
            model_names=model_names,
            # The serial numbers in other products' directives are not the airframe's.
            serial=serial if product == "airframe" else None,
        )
        items.append(
            AircraftDirective(
                **vars(summaries[directive.id]),
                product=product,
                match_basis=match_basis,
                serial_match=serial_match,
            )
        )
    return sorted(
        items,
        key=lambda item: (
            PRODUCTS.index(item.product),
            item.serial_match == "out_of_range",
            MATCH_BASES.index(item.match_basis),
        ),
    )


def describe_aircraft(aircraft: Aircraft) -> ResearchedAircraft:
    registration = aircraft.registration
    return ResearchedAircraft(
        id=aircraft.id,
        tail_number=registration.tail_number if registration else None,
        serial_number=registration.serial_number if registration else None,
        make=aircraft.model.make,
        model=aircraft.model.model,
        engine_count=aircraft.model.engine_count,
        certification=aircraft.certification,
    )


def research_aircraft(
    session: Session, aircraft: Aircraft, equipment: EquipmentQuery, *, is_paid: bool, now: datetime
) -> AircraftDirectives:
    # In this order, an import between the two reads cannot give an older list a newer date.
    dataset = get_dataset_status(session, "directives", now=now)
    index = get_index(session)
    airframe = identify_airframe(index, aircraft)
    products: dict[Product, IdentifiedProduct] = {
        "airframe": airframe,
        "engine": identify_engine(index, aircraft, equipment),
        "propeller": identify_propeller(index, aircraft, equipment),
        "appliance": identify_appliances(equipment.category_ids),
    }
    assignments = assign_directives(session, products, equipment.category_ids)
    directive_counts = Counter(assignment.product for assignment in assignments.values())
    unlocked_products = PRODUCTS if is_paid else ("airframe",)

    def summarize_product(product: Product) -> ProductResearch:
        research = products[product].research
        return research.model_copy(
            update={
                "state": "not_loaded" if dataset.state == "not_loaded" else research.state,
                "directive_count": directive_counts[product],
                "is_locked": product not in unlocked_products,
            }
        )

    researched_aircraft = describe_aircraft(aircraft)
    items = load_items(
        session,
        {key: value for key, value in assignments.items() if value.product in unlocked_products},
        model_names=[
            aircraft.model.model,
            *sorted(name for model in airframe.match.models for name in model.names),
        ],
        # The serial ranges of a merely similar model say nothing about this aircraft.
        serial=None if airframe.match.is_approximate else researched_aircraft.serial_number,
    )
    return AircraftDirectives(
        aircraft=researched_aircraft,
        airframe=summarize_product("airframe"),
        engine=summarize_product("engine"),
        propeller=summarize_product("propeller"),
        appliance=summarize_product("appliance"),
        items=items,
        dataset=dataset,
    )
