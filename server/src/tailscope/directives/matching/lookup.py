"""Finds one manufacturer's models in the index, by their relation to a designator."""

from collections.abc import Iterable

from tailscope.directives.matching.designators import (
    MAX_COINCIDENT_KEY_LENGTH,
    Designator,
    is_distinctive_key,
    is_in_series,
    parse_designator,
)
from tailscope.directives.matching.families import (
    ProductKind,
    get_display_make,
    get_make_finder,
    split_words,
)
from tailscope.directives.matching.index import (
    DirectiveIndex,
    IndexedDirective,
    ListedModel,
    Spelling,
)

MAKE_SEPARATOR = " / "

ModelMatches = dict[ListedModel, set[IndexedDirective]]
"""The matched models, each with its directives for the manufacturer in question."""


def merge_matches(all_matches: Iterable[ModelMatches]) -> ModelMatches:
    merged: ModelMatches = {}
    for matches in all_matches:
        for model, directives in matches.items():
            merged[model] = merged[model] | directives if model in merged else directives
    return merged


class ModelLookup:
    """An empty `make` matches every manufacturer. MAKE_SEPARATOR joins alternative makes.

    With `is_make_required=False`, a distinctive designator that only one manufacturer uses matches
    under any make, which covers licensees and rebuilders.
    """

    def __init__(
        self, index: DirectiveIndex, kind: ProductKind, make: str, *, is_make_required: bool = True
    ) -> None:
        find_families = get_make_finder(kind).find_families
        self.families = find_families(make) | find_families(get_display_make(kind, make))
        self._index = index
        self._kind = kind
        self._first_make_words = {
            word for name in make.split(MAKE_SEPARATOR) for word in split_words(name)[:1]
        }
        self._is_make_required = is_make_required

    def resolve_aliases(self, designator: Designator) -> list[Designator]:
        names = [name for family in self.families for name in family.expand_alias(designator.key)]
        return [parse_designator(name) for name in names] or [designator]

    def find_equal(self, designator: Designator) -> ModelMatches:
        return self._find_spellings(self._index.spellings_by_key, designator.keys, designator)

    def find_variants(self, designator: Designator) -> ModelMatches:
        """PA-28 finds PA-28-140 and PA-28R-200."""
        return self._find_spellings(self._index.spellings_by_prefix, designator.keys, designator)

    def find_bases(self, designator: Designator) -> list[ModelMatches]:
        """PA-24-180 finds PA-24. The longest base is first."""
        all_matches = (
            self._find_spellings(self._index.spellings_by_key, [prefix], designator)
            for prefix in sorted(designator.prefixes, key=lambda prefix: (-len(prefix), prefix))
        )
        return [matches for matches in all_matches if matches]

    def find_closest(self, designator: Designator) -> ModelMatches:
        """For a designator that no directive lists: its variants, or else its longest base."""
        return self.find_variants(designator) or next(iter(self.find_bases(designator)), {})

    def find_series_members(self, series: Designator) -> ModelMatches:
        """A330-300 finds A330-301 and A330-343."""
        if not series.key.endswith("00"):
            return {}
        variants = self.find_variants(parse_designator(" ".join(series.tokens[:-1])))
        return {
            model: directives
            for model, directives in variants.items()
            if is_in_series(model.designator, series)
        }

    def find_series_entries(self, designators: list[Designator]) -> ModelMatches:
        """A320-214 finds A320 SERIES (ALL)."""
        return {
            series: directives
            for designator in designators
            for series in self._index.series_by_first_token.get(designator.tokens[0], [])
            if is_in_series(designator, series.designator)
            and (directives := self.select_directives(series, series.designator.key))
        }

    def find_joint_listings(self, designator: Designator) -> ModelMatches:
        """Find the directives with this make and this designator, whoever else uses it."""
        if not self._first_make_words:
            return {}
        return {
            model: directives
            for _spelling, model in self._index.spellings_by_key.get(designator.key, [])
            if model.designator.key == designator.key
            and (directives := set(filter(self.is_make_named, model.directives)))
        }

    def find_make_directives(self) -> set[IndexedDirective]:
        """Return the manufacturer's directives that list no model."""
        return {
            directive
            for directive in self._index.directives_without_models
            if directive.kind == self._kind and self.is_make_named(directive)
        }

    def find_mentions(self, keys: Iterable[str]) -> set[IndexedDirective]:
        """Return the manufacturer's directives whose applicability or title has one of `keys`."""
        return {
            directive
            for key in keys
            for directive in self._index.directives_by_mention.get(key, [])
            if directive.kind == self._kind and self.is_make_named(directive)
        }

    def is_make_named(self, directive: IndexedDirective) -> bool:
        if self.families:
            return not self.families.isdisjoint(directive.families)
        words = self._first_make_words
        return not words or not words.isdisjoint(directive.make_words)

    def is_own_model(self, model: ListedModel) -> bool:
        if self.families and model.owners:
            return not self.families.isdisjoint(model.owners)
        return bool(self.select_directives(model, model.designator.key))

    def select_directives(self, model: ListedModel, matched_key: str) -> set[IndexedDirective]:
        """Return the directives that mean this manufacturer's product when they list `model`."""
        is_same_kind = model.kind == self._kind
        if not self._first_make_words:
            return model.directives if is_same_kind else set()

        owners = model.get_owners(self._kind)
        if owners & self.families:
            if len(model.designator.key) > MAX_COINCIDENT_KEY_LENGTH:
                return model.directives
            # Only another owner of the designator excludes a directive. An unknown make does not.
            return {
                directive
                for directive in model.directives
                if directive.families & self.families or directive.families.isdisjoint(owners)
            }
        is_make_optional = not self._is_make_required and is_distinctive_key(matched_key)
        # A name that only appliance directives list can be a product of any kind.
        if is_make_optional and model.kind == "appliance" and model.designator.key == matched_key:
            return model.directives
        if is_same_kind and len(owners) <= 1:
            if is_make_optional:
                return model.directives
            if not (owners and self.families) and any(map(self.is_make_named, model.directives)):
                return model.directives
        return set() if model.owners else set(filter(self.is_make_named, model.directives))

    def _find_spellings(
        self,
        spellings_by_key: dict[str, list[Spelling]],
        keys: Iterable[str],
        designator: Designator,
    ) -> ModelMatches:
        return merge_matches(
            {model: directives}
            for key in keys
            for spelling, model in spellings_by_key.get(key, [])
            if designator.has_compatible_name(spelling)
            and (directives := self.select_directives(model, key))
        )
