"""An in-memory index from model designators to the directives that list them.

A directive's makes and models are two independent lists. The index works out whose model each
name is, so that the Cessna 206 and the Bell 206 stay apart.
"""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from functools import cache, cached_property

from tailscope.directives.matching.designators import (
    SERIES_SUFFIX,
    Designator,
    find_mentioned_keys,
    parse_alternate_designators,
    parse_designator,
)
from tailscope.directives.matching.families import (
    Family,
    ProductKind,
    get_holder_finder,
    split_words,
)
from tailscope.directives.models import DirectiveKind

# A model list may describe products without naming one: FIXED-PITCH METAL PROPELLERS.
GENERIC_MODEL_PATTERN = re.compile(r"\b(AIRPLANES|ENGINES|PROPELLERS)\b", re.IGNORECASE)


@dataclass(eq=False)
class IndexedDirective:
    id: str
    sort_key: str
    kind: DirectiveKind
    is_current: bool
    title: str
    subject: str
    makes: Sequence[str]
    models: Sequence[str]
    applicability: str
    families: frozenset[Family] = frozenset()
    """The manufacturers whose products it lists. DirectiveIndex sets it."""

    @cached_property
    def make_words(self) -> tuple[str, ...]:
        """Includes the title, which names the certificate holder at the time of issue."""
        return tuple(split_words(" ".join([*self.makes, self.title])))


@dataclass(eq=False)
class ListedModel:
    """One designator, with every spelling of it and every directive that lists it."""

    designator: Designator
    names: set[str] = field(default_factory=set)
    directives: set[IndexedDirective] = field(default_factory=set)
    owners: set[Family] = field(default_factory=set)
    """The families that are the only manufacturer on some directive that lists it."""

    @cached_property
    def kind(self) -> DirectiveKind:
        """The kind of most of its directives. Appliance directives list products of any kind."""
        counts = Counter(item.kind for item in self.directives if item.kind != "appliance")
        return max(sorted(counts), key=lambda kind: counts[kind], default="appliance")

    @cached_property
    def has_own_directive(self) -> bool:
        """False if only appliance directives or historical ones list it."""
        return any(item.is_current and item.kind != "appliance" for item in self.directives)

    @cached_property
    def name(self) -> str:
        return min(self.names, key=lambda name: (len(name), name))

    def get_owners(self, kind: ProductKind) -> set[Family]:
        return {family for family in self.owners if family.kind == kind}


Spelling = tuple[Designator, ListedModel]


class DirectiveIndex:
    def __init__(self, directives: Iterable[IndexedDirective]) -> None:
        self.directives = list(directives)
        models_by_name = group_model_names(
            {name for directive in self.directives for name in directive.models}
        )
        models_by_directive = {
            directive: {models_by_name[name] for name in directive.models if name in models_by_name}
            for directive in self.directives
        }
        for directive, models in models_by_directive.items():
            for model in models:
                model.directives.add(directive)
        assign_families(models_by_directive)

        self.models = list(dict.fromkeys(models_by_name.values()))
        self.series_by_first_token: dict[str, list[ListedModel]] = {}
        for model in self.models:
            if model.designator.is_series:
                self.series_by_first_token.setdefault(model.designator.tokens[0], []).append(model)
        self.directives_without_models = [
            directive for directive, models in models_by_directive.items() if not models
        ]
        self.directives_by_mention = group_by_mention(self.directives)
        self.spellings_by_key: dict[str, list[Spelling]] = {}
        self.spellings_by_prefix: dict[str, list[Spelling]] = {}
        for name, model in models_by_name.items():
            for designator in (model.designator, *parse_alternate_designators(name)):
                for key in designator.keys:
                    self.spellings_by_key.setdefault(key, []).append((designator, model))
                for prefix in designator.prefixes:
                    self.spellings_by_prefix.setdefault(prefix, []).append((designator, model))


def group_by_mention(directives: list[IndexedDirective]) -> dict[str, list[IndexedDirective]]:
    """Map each key in an applicability text or a title to the current directives that have it."""
    directives_by_key: dict[str, list[IndexedDirective]] = {}
    for directive in directives:
        if directive.is_current:
            # A title's "CF34 Series" summarizes the listed variants and adds no others.
            title_keys = {
                key
                for key in find_mentioned_keys(directive.title)
                if not key.endswith(SERIES_SUFFIX)
            }
            for key in find_mentioned_keys(directive.applicability) | title_keys:
                directives_by_key.setdefault(key, []).append(directive)
    return directives_by_key


def group_model_names(names: Iterable[str]) -> dict[str, ListedModel]:
    """Map each name to a model that it shares with the other spellings of its designator."""
    models_by_key: dict[tuple[str, bool], ListedModel] = {}
    models_by_name = {}
    for name in sorted(names):
        designator = parse_designator(name)
        if designator.key and not GENERIC_MODEL_PATTERN.search(name):
            key = (designator.key, designator.is_series)
            model = models_by_name[name] = models_by_key.setdefault(key, ListedModel(designator))
            model.names.add(name)
    return models_by_name


def assign_families(models_by_directive: dict[IndexedDirective, set[ListedModel]]) -> None:
    """Set each model's owners, and then each directive's families."""
    find_holders = cache(get_holder_finder().find_families)

    for directive, models in models_by_directive.items():
        holders = {family for make in directive.makes for family in find_holders(make)}
        holders = {family for family in holders if family.kind == directive.kind}
        # Textron Aviation holds both Cessna and Beechcraft. Titles name the former holder.
        if len(holders) > 1 and len(directive.makes) == 1:
            holders &= find_holders(directive.title)
        if len(holders) == 1 and all(map(find_holders, directive.makes)):
            for model in models:
                # An engine directive can also list the aircraft that the engine is installed on.
                if model.kind == directive.kind:
                    model.owners |= holders

    for directive, models in models_by_directive.items():
        sole_owners = {
            owner for model in models if len(model.owners) == 1 for owner in model.owners
        }
        families = set(sole_owners)
        for make in directive.makes or [directive.title]:
            families |= find_holders(make) & sole_owners or find_holders(make)
        directive.families = frozenset(families)
