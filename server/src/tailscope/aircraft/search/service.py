"""Searches the imported registry."""

from collections import defaultdict

from sqlalchemy import String, bindparam, case, func, select
from sqlalchemy.orm import Session

from tailscope.aircraft.identifiers import build_model_id, normalize_designator, split_words
from tailscope.aircraft.models import AircraftModel, ModelCode, Registration
from tailscope.aircraft.naming.makes import find_listed_make
from tailscope.aircraft.naming.model_names import HOMEBUILT_MAKE, UNLISTED_MAKE, name_factory_model
from tailscope.aircraft.responses import summarize_model
from tailscope.aircraft.schemas import ModelSummary
from tailscope.aircraft.search.model_index import ModelIndex
from tailscope.aircraft.search.terms import list_designators
from tailscope.aircraft.tail_numbers import parse_tail_number
from tailscope.datasets.cache import DatasetCache

# A one-off homebuilt is found by its tail number only: there are thousands, with arbitrary names.
IS_SEARCHABLE = case(
    (AircraftModel.make.in_([HOMEBUILT_MAKE, UNLISTED_MAKE]), AircraftModel.registration_count > 1),
    (AircraftModel.certification == "type_certificated", True),
    else_=AircraftModel.registration_count > 0,
)

# These queries read a range of the primary key in its own order, so none has to sort.
PREFIX = bindparam("prefix", type_=String)
# "~" sorts after every letter and digit.
HAS_PREFIX = Registration.tail_number.between(PREFIX, PREFIX + "~")
IS_LEADING = (Registration.status != "deregistered") | (Registration.tail_number == PREFIX)
COUNT_QUERY = select(func.count()).where(HAS_PREFIX)
REGISTRATIONS_QUERY = (
    select(Registration)
    .where(HAS_PREFIX)
    .order_by(Registration.tail_number)
    .limit(bindparam("limit"))
)
LEADING_REGISTRATIONS_QUERY = REGISTRATIONS_QUERY.where(IS_LEADING)
TRAILING_REGISTRATIONS_QUERY = REGISTRATIONS_QUERY.where(~IS_LEADING)


def build_model_index(session: Session) -> ModelIndex:
    spellings_by_model_id: defaultdict[str, set[str]] = defaultdict(set)
    code_query = select(ModelCode.model_id, ModelCode.registry_make, ModelCode.registry_model)
    for model_id, registry_make, registry_model in session.execute(code_query):
        spellings_by_model_id[model_id].update((registry_make, registry_model))
    models = session.scalars(
        select(AircraftModel)
        .where(IS_SEARCHABLE)
        .order_by(AircraftModel.registration_count.desc(), AircraftModel.id)
    )
    return ModelIndex([summarize_model(model) for model in models], spellings_by_model_id)


model_index_cache = DatasetCache("registry", build_model_index)


def search_models(session: Session, query: str) -> list[ModelSummary]:
    return model_index_cache.get_value(session).search_models(query)


def search_registrations(
    session: Session, query: str, *, limit: int
) -> tuple[list[Registration], int]:
    """Return the first `limit` registrations whose tail number starts with `query`, and the total.

    An exact match is first, and other deregistered aircraft are last.
    """
    prefix = parse_tail_number(query)
    if prefix is None:
        return [], 0
    parameters = {"prefix": prefix, "limit": limit}
    total_count = session.connection().execute(COUNT_QUERY, parameters).scalar_one()
    registrations: list[Registration] = []
    for registration_query in (LEADING_REGISTRATIONS_QUERY, TRAILING_REGISTRATIONS_QUERY):
        if len(registrations) < min(limit, total_count):
            registrations += session.scalars(registration_query, parameters)
    return registrations[:limit], total_count


def list_popular_models(session: Session, *, limit: int) -> list[ModelSummary]:
    """Return the models with the largest fleets, one for each family."""
    models_by_family: dict[str, ModelSummary] = {}
    for model in model_index_cache.get_value(session).models:
        models_by_family.setdefault(model.family or model.id, model)
        if len(models_by_family) == limit:
            break
    return list(models_by_family.values())


def resolve_model(session: Session, make: str, model: str) -> AircraftModel | None:
    """Return the one model that a typed make and model name, or None if there is not exactly one.

    "Beechcraft", "Bonanza A36" is the Beech A36, and "Piper", "Archer" is the PA-28-181.
    "Cessna", "Skyhawk" names several models.
    """
    # Searching for "Piper Aircraft" would find only the models registered under that spelling.
    make = find_listed_make(make.upper()) or make
    name = name_factory_model(make, model.upper())
    if exact_match := session.get(AircraftModel, build_model_id(*name)):
        return exact_match

    words = split_words(model)
    word_groups = {
        "".join(words[start:end]) for end in range(len(words) + 1) for start in range(end)
    }
    candidates = search_models(session, f"{make} {model}")
    designated = [
        item
        for item in candidates
        if word_groups.intersection(map(normalize_designator, list_designators(item)))
    ]
    if designated:
        # "R44 II" contains the designators R44 and R44 II.
        return session.get(AircraftModel, max(designated, key=lambda item: len(item.model)).id)
    names = [
        item.marketing_name
        for item in candidates
        if item.marketing_name and normalize_designator(item.marketing_name) in word_groups
    ]
    # "Seneca II" contains the names Seneca and Seneca II.
    longest_name = max(names, key=len, default="")
    named = [item for item in candidates if item.marketing_name == longest_name]
    return session.get(AircraftModel, named[0].id) if len(named) == 1 else None
