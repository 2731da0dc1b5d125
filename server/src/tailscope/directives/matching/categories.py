"""Equipment categories, which reach the directives that no aircraft or engine model leads to."""

import re
from dataclasses import dataclass
from functools import cache, cached_property

from tailscope.directives.matching.families import DATA_DIRECTORY
from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective
from tailscope.toml_files import read_toml

FALLBACK_CATEGORY_ID = "other"
MIN_ACCESSORY_ENGINE_COUNT = 20
ANY_MAKE_PATTERN = re.compile(r"(Airworthiness Directives?\W+)?(Various|All)\b", re.IGNORECASE)


@dataclass(frozen=True)
class Category:
    id: str
    name: str
    group: str
    keywords: list[str]
    is_accessory: bool = False

    @cached_property
    def _pattern(self) -> re.Pattern[str]:
        return re.compile(rf"\b(?:{'|'.join(self.keywords)})(?:e?s)?\b", re.IGNORECASE)

    def is_mentioned(self, text: str) -> bool:
        return bool(self.keywords and self._pattern.search(text))


@cache
def load_categories() -> dict[str, Category]:
    return {
        category_id: Category(id=category_id, **fields)
        for category_id, fields in read_toml(DATA_DIRECTORY / "equipment_categories.toml").items()
    }


def find_categories(*texts: str) -> set[str]:
    """Return the ids of the categories that any of `texts` mentions."""
    text = "\n".join(texts)
    return {item.id for item in load_categories().values() if item.is_mentioned(text)}


def is_equipment_directive(directive: IndexedDirective) -> bool:
    """Includes an aircraft directive such as "All Hot Air Balloons" for "KUBICEK BURNERS"."""
    if directive.kind == "appliance":
        return True
    is_for_any_make = ANY_MAKE_PATTERN.match(directive.title) or not directive.makes
    return bool(is_for_any_make) and not re.search("[0-9]", "".join(directive.models))


def categorize_directive(directive: IndexedDirective) -> set[str]:
    if is_equipment_directive(directive):
        # Where DRS has no model for a directive, the first entry names the equipment.
        category_ids = find_categories(directive.subject, directive.title, *directive.models[:1])
        return category_ids or {FALLBACK_CATEGORY_ID}

    # The FAA files other equipment directives under the aircraft or the engine. Their model lists
    # span several manufacturers, are only examples, or name every piston engine with an accessory.
    category_ids = set()
    if len(directive.families) > 1 and len(directive.makes) > 1:
        category_ids |= find_categories(directive.subject)
    equipment_text, has_examples, _examples = directive.applicability.partition("not limited to")
    if has_examples and directive.kind != "propeller":
        category_ids |= find_categories(directive.subject) & find_categories(equipment_text)
    is_piston = any(family.is_piston for family in directive.families)
    if is_piston and len(directive.models) >= MIN_ACCESSORY_ENGINE_COUNT:
        mentioned_ids = find_categories(directive.subject, directive.applicability)
        category_ids |= {key for key in mentioned_ids if load_categories()[key].is_accessory}
    return category_ids


def group_by_category(index: DirectiveIndex) -> dict[str, set[IndexedDirective]]:
    """Map each category id to its current directives."""
    groups: dict[str, set[IndexedDirective]] = {key: set() for key in load_categories()}
    for directive in index.directives:
        if directive.is_current:
            for category_id in categorize_directive(directive):
                groups[category_id].add(directive)
    return groups
