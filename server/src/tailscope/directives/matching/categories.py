"""Equipment categories, which reach the directives that no aircraft or engine model leads to."""

import re
from dataclasses import dataclass
from functools import cache, cached_property

from tailscope.directives.matching.families import read_data_file
from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective

FALLBACK_CATEGORY_ID = "other"
ANY_PRODUCT_PATTERN = re.compile(r"(Airworthiness Directives?\W+)?(Various|All)\b", re.IGNORECASE)


@dataclass(frozen=True)
class Category:
    id: str
    name: str
    group: str
    keywords: list[str]

    @cached_property
    def _pattern(self) -> re.Pattern[str]:
        return re.compile(rf"\b(?:{'|'.join(self.keywords)})(?:e?s)?\b", re.IGNORECASE)

    def is_mentioned(self, text: str) -> bool:
        return bool(self.keywords and self._pattern.search(text))


@cache
def load_categories() -> dict[str, Category]:
    return {
        category_id: Category(id=category_id, **fields)
        for category_id, fields in read_data_file("equipment_categories.toml").items()
    }


def find_categories(*texts: str) -> set[str]:
    """Return the ids of the categories that any of `texts` mentions."""
    text = "\n".join(texts)
    return {item.id for item in load_categories().values() if item.is_mentioned(text)}


def categorize_directive(directive: IndexedDirective) -> set[str]:
    # Where DRS has no model for a directive, the first entry names the equipment.
    descriptions = [directive.subject, directive.title, *directive.models[:1]]
    if directive.kind == "appliance" or ANY_PRODUCT_PATTERN.match(directive.title):
        return find_categories(*descriptions) or {FALLBACK_CATEGORY_ID}
    # The FAA files some equipment directives under the aircraft or the engine. Their model lists
    # span several manufacturers, or are only examples.
    if len(directive.families) > 1 and len(directive.makes) > 1:
        return find_categories(directive.subject)
    if directive.open_applicability and directive.kind != "propeller":
        return find_categories(directive.subject) & find_categories(directive.open_applicability)
    return set()


def group_by_category(index: DirectiveIndex) -> dict[str, set[IndexedDirective]]:
    """Map each category id to its current directives."""
    groups: dict[str, set[IndexedDirective]] = {key: set() for key in load_categories()}
    for directive in index.directives:
        if directive.is_current:
            for category_id in categorize_directive(directive):
                groups[category_id].add(directive)
    return groups
