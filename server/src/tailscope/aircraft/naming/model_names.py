"""Gives each model one make and one designator, however the registry spells it."""

import re
from functools import lru_cache
from typing import NamedTuple

from tailscope.aircraft.naming.casing import format_name
from tailscope.aircraft.naming.data_files import read_data_file
from tailscope.aircraft.naming.makes import find_listed_make, format_company_name, is_company

HOMEBUILT_MAKE = "Homebuilt"
# For an aircraft that is not amateur-built, but whose maker may be an individual.
UNLISTED_MAKE = "Unlisted make"
# Under these makes, unrelated aircraft can have the same model name, such as "Special".
PLACEHOLDER_MAKES = (HOMEBUILT_MAKE, UNLISTED_MAKE)
UNNAMED_MODEL = "aircraft"
NAME_WORD_PATTERN = re.compile(r"[A-Z0-9]{3,}")
# A military or marketing designation, which the column's width can cut short: "95-B55 (T42A)".
PARENTHESIS_PATTERN = re.compile(r"(?<=.)\(.{3,}?(\)|$)")


class ModelName(NamedTuple):
    make: str
    model: str


class NameRule(NamedTuple):
    pattern: re.Pattern[str]
    make: str
    model_template: str

    def expand_match(self, match: re.Match[str]) -> ModelName:
        model = self.model_template.format(match[0], *match.groups(""))
        return ModelName(self.make, format_name(model))


def load_merge_rules() -> dict[str, list[NameRule]]:
    rules_by_make: dict[str, list[NameRule]] = {}
    for make, entries in read_data_file("merges.toml").items():
        for entry in entries:
            rule = NameRule(re.compile(entry["match"]), make, entry.get("model", "{0}"))
            for source_make in [make, *entry.get("from", [])]:
                rules_by_make.setdefault(source_make, []).append(rule)
    return rules_by_make


MERGE_RULES_BY_MAKE = load_merge_rules()
KIT_RULES = [
    NameRule(re.compile(rf"\b(?:{pattern})"), make, model_template)
    for make, templates_by_pattern in read_data_file("kits.toml").items()
    for pattern, model_template in templates_by_pattern.items()
]
# One search rejects most names, which would otherwise be tested against every rule.
ANY_KIT_PATTERN = re.compile(
    r"\b(?:" + "|".join(rule.pattern.pattern.removeprefix(r"\b") for rule in KIT_RULES) + ")"
)


@lru_cache(maxsize=4096)
def name_factory_model(make: str, registry_model: str) -> ModelName:
    """Apply merges.toml to a display `make` and an uppercase `registry_model`."""
    model = " ".join(PARENTHESIS_PATTERN.sub(" ", registry_model).split())
    model = model.removeprefix(f"{make.upper()} ")
    for rule in MERGE_RULES_BY_MAKE.get(make, []):
        if match := rule.pattern.fullmatch(model):
            return rule.expand_match(match)
    return ModelName(make, format_name(model) or UNNAMED_MODEL)


@lru_cache(maxsize=8192)
def find_kit_model(text: str) -> ModelName | None:
    """Return the first design in kits.toml that `text` mentions."""
    if ANY_KIT_PATTERN.search(text):
        for rule in KIT_RULES:
            if match := rule.pattern.search(text):
                return rule.expand_match(match)
    return None


def list_name_words(builder: str) -> list[str]:
    return NAME_WORD_PATTERN.findall(builder.replace("'", ""))


def name_homebuilt_model(
    builder: str, registry_model: str, kit_make: str, kit_model: str
) -> ModelName:
    """Name the aircraft after its kit or design. The result never names `builder`."""
    listed_kit = (
        find_kit_model(f"{kit_make} {registry_model}")
        or find_kit_model(f"{kit_make} {kit_model}")
        # Older records have the design in the builder's column: "PITTS SPECIAL", "S-1C".
        or find_kit_model(f"{builder} {registry_model}")
    )
    if listed_kit:
        return listed_kit
    if kit_model and (make := find_listed_make(kit_make)):
        return name_factory_model(make, kit_model)
    if kit_model and is_company(kit_make):
        return name_factory_model(format_company_name(kit_make), kit_model)
    # Builders often name a design after themselves: "DOE SPECIAL".
    name_words = list_name_words(builder)
    model_words = [
        word
        for word in registry_model.split()
        if not any(name_word in word.replace("'", "") for name_word in name_words)
    ]
    return name_factory_model(HOMEBUILT_MAKE, " ".join(model_words))
