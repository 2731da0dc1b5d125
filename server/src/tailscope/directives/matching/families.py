"""Manufacturer families: the names under which one line of products has been built and held."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cache, cached_property
from pathlib import Path
from typing import Literal, get_args

from tailscope.aircraft.identifiers import normalize_designator
from tailscope.aircraft.naming import engine_names
from tailscope.aircraft.naming.makes import find_listed_make
from tailscope.directives.matching.designators import normalize_name
from tailscope.toml_files import read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"

ProductKind = Literal["aircraft", "engine", "propeller"]
PRODUCT_KINDS: tuple[ProductKind, ...] = get_args(ProductKind)
MIN_ABBREVIATION_LENGTH = 3


@dataclass(frozen=True, eq=False)
class Family:
    """One table of a file in data/. docs/matching.md describes the fields."""

    kind: ProductKind
    name: str
    holders: list[str]
    builders: list[str] = field(default_factory=list)
    is_piston: bool = False
    model_pattern: str | None = None
    aliases: dict[str, list[str]] = field(default_factory=dict)

    @cached_property
    def names(self) -> tuple[str, ...]:
        """The display name, and then every other name."""
        return (self.name, *self.holders, *self.builders)

    def matches_model_pattern(self, key: str) -> bool:
        return bool(self.model_pattern and re.fullmatch(self.model_pattern, key))

    def expand_alias(self, key: str) -> list[str]:
        """Return the model names of the first alias whose pattern matches all of `key`."""
        for pattern, templates in self.aliases.items():
            if match := re.fullmatch(pattern, key):
                return [match.expand(template) for template in templates]
        return []


def split_words(text: str) -> list[str]:
    return re.findall(r"[A-Z0-9]+", normalize_name(text))


def join_words(text: str) -> str:
    return " ".join(split_words(text))


class FamilyFinder:
    """Finds the families whose names occur in a text as whole words."""

    def __init__(self, named_families: Iterable[tuple[str, Family]]) -> None:
        self._families_by_key: dict[str, set[Family]] = defaultdict(set)
        self._names_by_key: dict[str, str] = {}
        for name, family in named_families:
            self._families_by_key[join_words(name)].add(family)
            self._names_by_key[join_words(name)] = name
        # The longest name wins, so that Airbus Helicopters is not Airbus.
        keys = sorted(self._names_by_key, key=len, reverse=True)
        self._pattern = re.compile(rf"\b(?:{'|'.join(keys)})\b")

    def find_families(self, text: str) -> frozenset[Family]:
        keys = self._pattern.findall(join_words(text))
        return frozenset(family for key in keys for family in self._families_by_key[key])

    def complete_name(self, text: str) -> str | None:
        """Return the name that `text` spells, or the only one that it abbreviates."""
        key = join_words(text)
        names = [name for name_key, name in self._names_by_key.items() if name_key.startswith(key)]
        if len(names) == 1 and len(key) >= MIN_ABBREVIATION_LENGTH:
            return names[0]
        return self._names_by_key.get(key)


@cache
def load_families(kind: ProductKind) -> list[Family]:
    aliases_by_family = read_toml(DATA_DIRECTORY / "model_aliases.toml").get(kind, {})
    return [
        Family(kind=kind, name=name, aliases=aliases_by_family.get(name, {}), **fields)
        for name, fields in read_toml(DATA_DIRECTORY / f"{kind}_families.toml").items()
    ]


@cache
def get_holder_finder() -> FamilyFinder:
    """For the makes and the title of a directive."""
    families = [family for kind in PRODUCT_KINDS for family in load_families(kind)]
    return FamilyFinder((name, family) for family in families for name in family.holders)


@cache
def get_make_finder(kind: ProductKind) -> FamilyFinder:
    """For a make from the registry or from a user."""
    return FamilyFinder((name, family) for family in load_families(kind) for name in family.names)


def get_display_make(kind: ProductKind, make: str) -> str:
    """Return "Continental" for "TCM", or `make` itself if it is no known spelling."""
    if kind == "engine":
        return engine_names.MAKES_BY_SPELLING.get(normalize_designator(make), make)
    return find_listed_make(make.upper(), is_manufacturer=True) or make
