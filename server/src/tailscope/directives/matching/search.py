"""Matching and suggestions for a make and a model that a user types."""

from collections import Counter, defaultdict

from sqlalchemy.orm import Session

from tailscope.datasets.cache import DatasetCache
from tailscope.directives.matching.designators import parse_designator
from tailscope.directives.matching.families import (
    ProductKind,
    get_display_make,
    get_make_finder,
    split_words,
)
from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective, ListedModel
from tailscope.directives.matching.loading import get_index
from tailscope.directives.matching.lookup import ModelLookup
from tailscope.directives.matching.products import (
    match_airframe,
    match_engine,
    match_propeller,
    split_engine_model,
)
from tailscope.directives.models import DirectiveKind

MAX_SUGGESTION_COUNT = 8

MATCH_FUNCTIONS = {"aircraft": match_airframe, "engine": match_engine, "propeller": match_propeller}


def has_word_prefixes(text: str, query: str) -> bool:
    """Return whether each word of `query` starts some word of `text`."""
    words = split_words(text)
    return all(any(word.startswith(prefix) for word in words) for prefix in split_words(query))


def find_appliance_directives(
    index: DirectiveIndex, make: str, model: str
) -> set[IndexedDirective]:
    """`make` and `model` name the appliance, or the aircraft or engine that it is installed on."""
    host_directives = find_product_directives(index, "aircraft", make, model)
    host_directives |= find_product_directives(index, "engine", make, model)
    return {
        directive
        for directive in index.directives
        if directive.kind == "appliance"
        and (
            directive in host_directives
            or (
                has_word_prefixes(" ".join([*directive.makes, directive.title]), make)
                and has_word_prefixes(
                    " ".join([*directive.models, directive.title, directive.subject]), model
                )
            )
        )
    }


def find_product_directives(
    index: DirectiveIndex, kind: ProductKind, make: str, model: str
) -> set[IndexedDirective]:
    if model.strip():
        return set(MATCH_FUNCTIONS[kind](index, make, model).get_bases())
    lookup = ModelLookup(index, kind, make)
    return {
        directive
        for directive in index.directives
        if (directive.kind == kind or lookup.families) and lookup.is_make_named(directive)
    }


def find_directive_ids(session: Session, *, kind: DirectiveKind, make: str, model: str) -> set[str]:
    """Return the ids of a product's directives, of every status. Either name may be empty.

    The result includes directives of other kinds that list the product.
    """
    index = get_index(session)
    if kind == "appliance":
        return {directive.id for directive in find_appliance_directives(index, make, model)}
    return {directive.id for directive in find_product_directives(index, kind, make, model)}


def rank_makes(session: Session) -> dict[DirectiveKind, list[tuple[str, ...]]]:
    """Return the names of each kind's makes, most directives first."""
    counts_by_kind: defaultdict[DirectiveKind, Counter[tuple[str, ...]]] = defaultdict(Counter)
    for directive in get_index(session).directives:
        counts_by_kind[directive.kind].update(
            [family.names for family in directive.families if family.kind == directive.kind]
            or [(make,) for make in directive.makes]
        )
    return {
        kind: [names for names, _count in counts.most_common()]
        for kind, counts in counts_by_kind.items()
    }


make_ranking_cache = DatasetCache("directives", rank_makes)


def suggest_makes(session: Session, *, kind: DirectiveKind, text: str) -> list[str]:
    """Return the makes that match `text` by any of their names, most directives first."""
    makes = [
        names[0]
        for names in make_ranking_cache.get_value(session).get(kind, [])
        if any(has_word_prefixes(name, text) for name in names)
    ]
    return sorted(makes, key=lambda make: not has_word_prefixes(make, text))[:MAX_SUGGESTION_COUNT]


def get_natural_order(model: ListedModel) -> list[str]:
    """A sort key that puts PT6A-28 before PT6A-114."""
    return [token.zfill(8) if token.isdigit() else token for token in model.designator.tokens]


def get_search_key(kind: ProductKind, text: str) -> str:
    return parse_designator(split_engine_model(text)[0] if kind == "engine" else text).key


def search_models(
    index: DirectiveIndex, kind: ProductKind, make: str, text: str
) -> list[ListedModel]:
    """Return the make's models that contain `text`. Those that start with it are first."""
    lookup = ModelLookup(index, kind, make)
    key = get_search_key(kind, text)
    models = [
        model
        for model in index.models
        if key in model.designator.key and model.kind == kind and lookup.is_own_model(model)
    ]
    return sorted(
        models,
        key=lambda model: (not model.designator.key.startswith(key), get_natural_order(model)),
    )


def suggest_models(session: Session, *, kind: DirectiveKind, make: str, text: str) -> list[str]:
    index = get_index(session)
    if kind == "appliance":
        make_directives = find_appliance_directives(index, make, "")
        models = [
            model
            for model in index.models
            if model.kind == kind
            and has_word_prefixes(model.name, text)
            and model.directives & make_directives
        ]
    else:
        models = search_models(index, kind, make, text)
    return [model.name for model in models[:MAX_SUGGESTION_COUNT]]


def split_make(kind: ProductKind, text: str) -> tuple[str, str]:
    """Split "lycoming o-320" into ("Lycoming", "o-320"). The make is "" if `text` has none."""
    words = text.split()
    for word_count in range(len(words), 0, -1):
        make = " ".join(words[:word_count])
        if kind == "engine":
            make = get_display_make(kind, make)
        if name := get_make_finder(kind).complete_name(make):
            return name, " ".join(words[word_count:])
    return "", " ".join(words)
