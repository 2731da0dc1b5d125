"""The engines, propellers and equipment categories that a user can choose."""

from collections.abc import Iterable
from itertools import islice

from sqlalchemy.orm import Session

from tailscope.aircraft.service import Aircraft
from tailscope.directives.matching.categories import load_categories
from tailscope.directives.matching.families import ProductKind, get_make_finder
from tailscope.directives.matching.index import ListedModel
from tailscope.directives.matching.loading import get_directives_by_category, get_index
from tailscope.directives.matching.search import (
    MATCH_FUNCTIONS,
    get_natural_order,
    get_search_key,
    search_models,
    split_make,
)
from tailscope.directives.research.identification import identify_registry_engine
from tailscope.directives.research.schemas import EquipmentCategory, ProductChoice

MAX_CHOICE_COUNT = 80


def list_makes(model: ListedModel, kind: ProductKind, make: str) -> list[str]:
    """Return the manufacturers of `model`, or those that `make` names, or "" if it is unclear."""
    owners = model.get_owners(kind)
    if families := owners & get_make_finder(kind).find_families(make) or owners:
        return sorted(family.name for family in families)
    pattern_names = {
        family.name
        for directive in model.directives
        for family in directive.families
        if family.kind == kind and family.matches_model_pattern(model.designator.key)
    }
    names_by_directive = (
        {family.name for family in directive.families if family.kind == kind} or {*directive.makes}
        for directive in model.directives
    )
    names = pattern_names or set.intersection(*names_by_directive)
    return list(names) if len(names) == 1 else [""]


def build_choices(
    models: Iterable[ListedModel], kind: ProductKind, make: str
) -> list[ProductChoice]:
    choices = (
        ProductChoice(make=model_make, model=model.name, is_listed=True)
        for model in models
        if model.kind == kind and not model.designator.is_series
        for model_make in list_makes(model, kind, make)
    )
    return list(islice(choices, MAX_CHOICE_COUNT))


def search_products(session: Session, kind: ProductKind, text: str) -> list[ProductChoice]:
    """Return the listed models that contain `text`, which may start with a make.

    A product without directives is in no list, so the last choice is the model as it was typed.
    """
    index = get_index(session)
    make, model_name = split_make(kind, text)
    models = search_models(index, kind, make, model_name)
    choices = build_choices(models, kind, make)
    key = get_search_key(kind, model_name)
    if key and not key.isalpha() and all(model.designator.key != key for model in models):
        match = MATCH_FUNCTIONS[kind](index, make, model_name)
        related_makes = {
            related_make
            for model in (*match.models, *match.series_models)
            for related_make in list_makes(model, kind, make)
            if related_make
        }
        if not make and len(related_makes) == 1:
            (make,) = related_makes
        choices.append(ProductChoice(make=make, model=model_name.upper(), is_listed=False))
    return choices


def list_series_engines(session: Session, aircraft: Aircraft) -> list[ProductChoice]:
    """Return the variants of the engine series that the registry names for `aircraft`."""
    engine = identify_registry_engine(get_index(session), aircraft)
    models = sorted({*engine.match.models, *engine.match.series_models}, key=get_natural_order)
    return build_choices(models, "engine", engine.research.name or "")


def list_categories(session: Session) -> list[EquipmentCategory]:
    directives_by_category = get_directives_by_category(session)
    return [
        EquipmentCategory(
            id=category.id,
            name=category.name,
            group=category.group,
            directive_count=len(directives_by_category[category.id]),
        )
        for category in load_categories().values()
    ]
