"""The rules that select the directives for an airframe, an engine or a propeller."""

import re
from dataclasses import dataclass, field, replace
from typing import Literal

from tailscope.aircraft.naming.engine_names import OPPOSED_PREFIX_PATTERN, SERIES_PATTERN
from tailscope.directives.matching.designators import (
    SERIES_SUFFIX,
    Designator,
    normalize_name,
    parse_alternate_designators,
    parse_designator,
)
from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective
from tailscope.directives.matching.lookup import ModelLookup, ModelMatches, merge_matches

ProductBasis = Literal["model", "text", "series", "make"]


@dataclass(frozen=True)
class ProductMatch:
    models: ModelMatches = field(default_factory=dict)
    """The product itself, or all of its variants if the product is a series."""
    make_directives: set[IndexedDirective] = field(default_factory=set)
    """The manufacturer's directives that list no model."""
    text_directives: set[IndexedDirective] = field(default_factory=set)
    """The manufacturer's directives that name the product in their text."""
    series_models: ModelMatches = field(default_factory=dict)
    """Other variants of its series. The FAA's model lists have omissions, so these are shown."""
    series_keys: frozenset[str] = frozenset()
    """The keys of the series that were asked for. Empty if the product is one exact model."""
    is_approximate: bool = False
    """No directive lists the designator, so `models` holds the closest ones."""

    def get_bases(self) -> dict[IndexedDirective, ProductBasis]:
        """Map every matched directive to the strongest reason for the match."""
        bases: dict[IndexedDirective, ProductBasis] = dict.fromkeys(self.make_directives, "make")
        for directives in self.series_models.values():
            bases.update(dict.fromkeys(directives, "series"))
        bases.update(dict.fromkeys(self.text_directives, "text"))
        for directives in self.models.values():
            bases.update(dict.fromkeys(directives, "model"))
        return bases


def complete_matches(
    lookup: ModelLookup, matches: ModelMatches, designators: list[Designator]
) -> ModelMatches:
    """Add the entries for a whole series, and those of directives with several manufacturers."""
    series_entries = lookup.find_series_entries([model.designator for model in matches])
    return merge_matches([matches, series_entries, *map(lookup.find_joint_listings, designators)])


def match_airframe(
    index: DirectiveIndex, make: str, model: str, *, is_make_required: bool = False
) -> ProductMatch:
    lookup = ModelLookup(index, "aircraft", make)
    any_make_lookup = ModelLookup(index, "aircraft", make, is_make_required=is_make_required)
    designators = lookup.resolve_aliases(parse_designator(model))
    equal_matches = merge_matches(map(any_make_lookup.find_equal, designators)) or merge_matches(
        map(lookup.find_equal, parse_alternate_designators(model))
    )
    closest_matches = {}
    if not any(listed_model.has_own_directive for listed_model in equal_matches):
        # A name in historical directives is a real model or type (BAe 146), so it has no base.
        is_known = any(listed_model.kind == "aircraft" for listed_model in equal_matches)
        find_models = lookup.find_variants if is_known else lookup.find_closest
        closest_matches = merge_matches(
            lookup.find_series_members(item) or find_models(item) for item in designators
        )
    matches = merge_matches([equal_matches, closest_matches])
    names = [*designators, *(listed_model.designator for listed_model in equal_matches)]
    return ProductMatch(
        models=complete_matches(any_make_lookup, matches, designators),
        make_directives=lookup.find_make_directives(),
        text_directives=lookup.find_mentions(name.key for name in names),
        is_approximate=bool(closest_matches),
    )


def split_engine_model(model: str) -> list[str]:
    """Return the model names in one registry entry: O&VO-360 SER is O-360 and VO-360."""
    name = OPPOSED_PREFIX_PATTERN.sub(r"\1O-", normalize_name(model).strip())
    # What follows the word SERIES is a remark, such as the power rating.
    name = SERIES_PATTERN.split(name)[0]
    if match := re.fullmatch(r"([0-9]?[A-Z]+)[&/]([0-9]?[A-Z]+)(-?[0-9]{2}.*)", name):
        return [match[1] + match[3], match[2] + match[3]]
    if match := re.fullmatch(r"(.*?)([0-9]+|[A-Z])&(.+)", name):
        return [match[1] + match[2], match[1] + match[3]]
    return [name]


def get_displacement_series(designator: Designator) -> Designator:
    """A piston engine's series ends at its displacement or power: O-320, C85, 6A4-165."""
    match = re.match(r".*?[0-9]{2,3}", "-".join(designator.tokens))
    return parse_designator(match[0]) if match else designator


def is_engine_series(lookup: ModelLookup, model: str) -> bool:
    """Return whether `model` names a whole series, with the word or without (O-320, PT6A)."""
    if SERIES_PATTERN.search(normalize_name(model)):
        return True
    designator = parse_designator(split_engine_model(model)[0])
    if any(family.is_piston for family in lookup.families):
        return get_displacement_series(designator).key == designator.key
    return not lookup.find_equal(designator) and bool(lookup.find_variants(designator))


def match_engine(index: DirectiveIndex, make: str, model: str) -> ProductMatch:
    match = find_engine_models(ModelLookup(index, "engine", make), model)
    if any(listed_model.owners for listed_model in (*match.models, *match.series_models)):
        return match
    return find_engine_models(ModelLookup(index, "engine", make, is_make_required=False), model)


def match_chosen_engine(
    index: DirectiveIndex, make: str, model: str, *, registry_match: ProductMatch
) -> ProductMatch:
    """An engine of the registry's series keeps all of its directives. Another one replaces them."""
    match = match_engine(index, make, model)
    registry_models = merge_matches([registry_match.models, registry_match.series_models])
    is_same_series = bool(
        match.models.keys() & registry_models.keys()
        or parse_designator(model).prefixes & registry_match.series_keys
    )
    if not is_same_series:
        return match
    text_only_directives = registry_match.text_directives.difference(*registry_models.values())
    return replace(
        match,
        series_models=merge_matches([match.series_models, registry_models]),
        text_directives=match.text_directives | text_only_directives,
        make_directives=match.make_directives | registry_match.make_directives,
    )


def find_engine_models(lookup: ModelLookup, model: str) -> ProductMatch:
    is_series = is_engine_series(lookup, model)

    def find_series(series: Designator) -> ModelMatches:
        return merge_matches([lookup.find_equal(series), lookup.find_variants(series)])

    def find_models(designator: Designator) -> ModelMatches:
        find_listed = find_series if is_series or designator.is_series else lookup.find_equal
        return find_listed(designator) or lookup.find_closest(designator)

    designators = [
        designator
        for name in split_engine_model(model)
        for designator in lookup.resolve_aliases(parse_designator(name))
    ]
    matches = merge_matches(map(find_models, designators))
    # The model's owner decides, because Rolls-Royce and Lycoming built pistons and turbines.
    owners = {owner for listed_model in matches for owner in listed_model.owners}
    if any(family.is_piston for family in owners or lookup.families):
        related = [find_series(get_displacement_series(item)) for item in designators]
    else:
        # Turbine variants differ widely (PT6A-28, PT6A-67), so only the base models are related.
        related = [bases for item in designators for bases in lookup.find_bases(item)]
    return ProductMatch(
        models=complete_matches(lookup, matches, designators),
        series_models=merge_matches(related),
        text_directives=lookup.find_mentions(
            key
            for item in designators
            for key in (item.key, *(prefix + SERIES_SUFFIX for prefix in item.prefixes))
        ),
        series_keys=frozenset(item.key for item in designators if is_series),
        make_directives=lookup.find_make_directives(),
    )


def match_propeller(index: DirectiveIndex, make: str, model: str) -> ProductMatch:
    """Directives name a propeller at any length: HC-C2Y, HC-C2YK-1 or HC-C2YK-1BF."""
    lookup = ModelLookup(index, "propeller", make)
    designator = parse_designator(model)
    return ProductMatch(
        models=merge_matches(
            [
                lookup.find_equal(designator),
                lookup.find_variants(designator),
                *lookup.find_bases(designator),
            ]
        ),
        make_directives=lookup.find_make_directives(),
    )
