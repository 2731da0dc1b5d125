"""Searches the imported registry."""

from collections import defaultdict
from datetime import date

from sqlalchemy import String, bindparam, case, func, select
from sqlalchemy.orm import Session

from tailscope.aircraft.identifiers import build_model_id, normalize_designator, split_words
from tailscope.aircraft.models import AircraftModel, ModelCode, Registration
from tailscope.aircraft.naming.makes import normalize_typed_make
from tailscope.aircraft.naming.model_names import PLACEHOLDER_MAKES, name_factory_model
from tailscope.aircraft.responses import get_effective_status, summarize_model
from tailscope.aircraft.schemas import ModelSummary, RegistrationSummary
from tailscope.aircraft.search.model_index import ModelIndex
from tailscope.aircraft.search.terms import list_designators
from tailscope.aircraft.tail_numbers import parse_tail_number
from tailscope.datasets.cache import DatasetCache

# A one-off homebuilt is found by its tail number only: there are thousands, with arbitrary names.
IS_SEARCHABLE = case(
    (AircraftModel.make.in_(PLACEHOLDER_MAKES), AircraftModel.registration_count > 1),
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
    select(
        Registration.tail_number,
        Registration.year,
        Registration.status,
        Registration.expiration_date,
        Registration.model_id,
    )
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


def get_model_summary(session: Session, index: ModelIndex, model_id: str) -> ModelSummary:
    """`index` has every model but the rare ones that are not searchable."""
    return index.models_by_id.get(model_id) or summarize_model(
        session.get_one(AircraftModel, model_id)
    )


def search_registrations(
    session: Session, index: ModelIndex, query: str, *, limit: int, today: date
) -> tuple[list[RegistrationSummary], int]:
    """Return the first `limit` registrations whose tail number starts with `query`, and the total.

    An exact match is first, and other deregistered aircraft are last.
    """
    # A phone keyboard turns two spaces into a period.
    prefix = parse_tail_number(query.strip(" .,#"))
    if prefix is None:
        return [], 0
    connection = session.connection()
    total_count = connection.execute(COUNT_QUERY, {"prefix": prefix}).scalar_one()
    registrations: list[RegistrationSummary] = []
    for registration_query in (LEADING_REGISTRATIONS_QUERY, TRAILING_REGISTRATIONS_QUERY):
        if missing_count := min(limit, total_count) - len(registrations):
            parameters = {"prefix": prefix, "limit": missing_count}
            registrations += [
                RegistrationSummary(
                    tail_number=row.tail_number,
                    year=row.year,
                    status=get_effective_status(row.status, row.expiration_date, today=today),
                    model=get_model_summary(session, index, row.model_id),
                )
                for row in connection.execute(registration_query, parameters)
            ]
    return registrations, total_count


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
    make = normalize_typed_make(make)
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
