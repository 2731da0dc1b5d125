"""Relates the make, model and tail number that a seller typed to the registry."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.aircraft.identifiers import normalize_designator
from tailscope.aircraft.models import AircraftModel, Registration
from tailscope.aircraft.naming.makes import normalize_typed_make
from tailscope.aircraft.responses import summarize_registration
from tailscope.aircraft.schemas import ModelSummary
from tailscope.aircraft.search.service import resolve_model, search_models
from tailscope.datasets.service import get_dataset_status
from tailscope.listings.models import Listing
from tailscope.listings.schemas import RegistryCheck, RegistryField

# A smaller fleet is often another model's informal name in the registry, as 182RG is the R182's.
MIN_COMMON_FLEET_SIZE = 10


@dataclass(frozen=True, kw_only=True)
class ModelIdentity:
    """The columns of Listing that describe its model."""

    make: str
    model: str
    make_key: str
    model_key: str
    marketing_name: str | None = None
    model_id: str | None = None
    family: str | None = None
    family_key: str | None = None


def get_make_key(make: str) -> str:
    """Return one key for all known spellings of `make`, such as "Beech" and "Beechcraft"."""
    return normalize_designator(normalize_typed_make(make))


def get_family_name(make: str, family: str) -> str:
    """Return `family` without its make: "172" for "Cessna 172"."""
    return family.removeprefix(make).strip()


def get_family_key(model: AircraftModel | ModelSummary) -> str | None:
    return normalize_designator(get_family_name(model.make, model.family)) if model.family else None


def list_matching_variants(session: Session, make: str, model: str) -> list[ModelSummary]:
    """Return the models that `model` can name, if all are of one family, as those of "Skyhawk" are.

    Trailing words that no model has, such as the conversion in "M20K 252TSE", are ignored.
    """
    make = normalize_typed_make(make)
    words = model.split()
    for word_count in range(len(words), 0, -1):
        if matches := search_models(session, " ".join([make, *words[:word_count]])):
            families = {match.family for match in matches}
            return matches if len(families) == 1 and None not in families else []
    return []


def is_common_model(model: AircraftModel | ModelSummary) -> bool:
    return model.registration_count >= MIN_COMMON_FLEET_SIZE


def find_model(
    session: Session, make: str, model: str, tail_number: str | None
) -> AircraftModel | None:
    """Where `model` fits several variants, as "172 Skyhawk" does, the registration selects one."""
    resolved_model = resolve_model(session, make, model)
    registration = session.get(Registration, tail_number) if tail_number else None
    if registration is None or get_make_key(make) != get_make_key(registration.model.make):
        return resolved_model
    variant = registration.model
    variant_names = [variant.model, variant.marketing_name, get_family_key(variant)]
    variant_keys = {normalize_designator(name) for name in variant_names if name}
    typed_names = [model, resolved_model.model] if resolved_model else [model]
    if variant_keys.intersection(map(normalize_designator, typed_names)):
        return variant
    if resolved_model and is_common_model(resolved_model):
        return resolved_model
    match_ids = {match.id for match in list_matching_variants(session, make, model)}
    return variant if variant.id in match_ids else resolved_model


def is_variant_uncertain(session: Session, listing: Listing) -> bool:
    """Return whether the listing's text more likely means another variant than its model_id."""
    model = session.get(AircraftModel, listing.model_id) if listing.model_id else None
    if model is None:
        return True
    if not is_common_model(model):
        matches = list_matching_variants(session, listing.make, listing.model)
        return any(map(is_common_model, matches))
    # "172" is the family's first model, but in 1978 it means the 172N.
    if listing.model_key != listing.family_key:
        return False
    most_common_model_id = session.scalar(
        select(AircraftModel.id)
        .where(
            AircraftModel.family == listing.family,
            AircraftModel.year_from <= listing.year,
            AircraftModel.year_to >= listing.year,
        )
        .order_by(AircraftModel.registration_count.desc())
        .limit(1)
    )
    return most_common_model_id not in (None, listing.model_id)


def identify_model(
    session: Session, make: str, model: str, tail_number: str | None
) -> ModelIdentity:
    resolved_model = find_model(session, make, model, tail_number)
    if resolved_model is None:
        member = next(iter(list_matching_variants(session, make, model)), None)
        make = member.make if member else make
        return ModelIdentity(
            make=make,
            model=model,
            make_key=get_make_key(make),
            model_key=normalize_designator(model),
            family=member.family if member else None,
            family_key=get_family_key(member) if member else None,
        )
    model_key = normalize_designator(resolved_model.model)
    # Text that says more than the designator, such as "SR22-G3 GTS", is kept as typed.
    is_designator = normalize_designator(model) == model_key
    return ModelIdentity(
        make=resolved_model.make,
        model=resolved_model.model if is_designator else model,
        make_key=get_make_key(resolved_model.make),
        model_key=model_key,
        marketing_name=resolved_model.marketing_name if is_designator else None,
        model_id=resolved_model.id,
        family=resolved_model.family,
        family_key=get_family_key(resolved_model),
    )


def check_registry(session: Session, listing: Listing, *, now: datetime) -> RegistryCheck | None:
    dataset = get_dataset_status(session, "registry", now=now)
    if listing.tail_number is None or dataset.state == "not_loaded":
        return None
    registration = session.get(Registration, listing.tail_number)
    if registration is None:
        return RegistryCheck(registration=None, mismatched_fields=[], dataset=dataset)
    mismatched_fields: list[RegistryField] = []
    # Resolved again, because the registry may have been imported after the listing was saved.
    if find_model(session, listing.make, listing.model, listing.tail_number) != registration.model:
        mismatched_fields.append("model")
    if registration.year not in (None, listing.year):
        mismatched_fields.append("year")
    return RegistryCheck(
        registration=summarize_registration(registration, today=now.date()),
        mismatched_fields=mismatched_fields,
        dataset=dataset,
    )
