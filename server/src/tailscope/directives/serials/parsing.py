"""Parses an applicability paragraph into models and their serial ranges."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from typing import Literal

from tailscope.directives.serials import wording
from tailscope.directives.serials.ranges import SerialRange, create_range
from tailscope.directives.serials.sections import (
    Section,
    get_model_key,
    get_model_keys,
    split_joined_cells,
    split_sections,
)
from tailscope.directives.serials.wording import PRODUCT
from tailscope.directives.text import TRUNCATION_MARK

# "unassigned" is any other number, such as a date, a part number or a part's serial.
Role = Literal["included", "excluded", "unassigned"]

# More than the number of directives, so that each paragraph is parsed once.
PARSE_CACHE_SIZE = 32_768

SERIAL = r"(?=\S*[0-9])\S+"
ITEM_PATTERN = re.compile(
    rf"""
    (?<!\S) (?:
      ALL_SERIALS
    | (?P<first>{SERIAL})\ (?:,\ )?(?:THROUGH|TO)\ (?:SERIAL\ )?(?P<last>{SERIAL})
    | (?P<limit_keyword>THROUGH|BELOW)\ (?:SERIAL\ )?(?P<limit>{SERIAL})
    | (?P<single>{SERIAL}) (?:\ (?:,\ )?(?P<direction>UPWARD|DOWNWARD))?
    )
    """,
    re.VERBOSE,
)
# The patterns below match the text between two items, in which a space follows each token.
SEPARATORS = r"(?:(?:[,;:.()&]|AND|OR|SERIAL|FROM) )*"
SEPARATORS_PATTERN = re.compile(SEPARATORS)
EXCEPTION_PATTERN = re.compile(rf"{SEPARATORS}EXCEPT (?:{PRODUCT} )?(?:WITH |HAVING )?{SEPARATORS}")
# With any other word before it, a serial can be a part's: "with elevators, serial numbers 1 to 9".
AIRCRAFT_LEAD_PATTERN = re.compile(
    rf"""
    (?:(?:[A-Z]+\ ){{1,2}}(?=(?:SERIES\ )?{PRODUCT}))?
    (?:(?:[,;:.()-]|{PRODUCT}|SERIAL|SERIES|TYPE|AND|WITH|HAVING|BEARING|THE|FOLLOWING|AS|FOLLOWS
      |FROM|THAT|ARE|MANUFACTURER|S|CERTIFI\w+|IN|ANY|ALL|CATEGOR\w+)\ )*
    """,
    re.VERBOSE,
)
# Another name for the model, as in "R172E (T-41B), serial numbers 1 to 9".
MODEL_REMARK_PATTERN = re.compile(r"^\( (?:(?!SERIAL|THROUGH|WARD)[^()])+\) (?=.*SERIAL)")
# The first section starts with the manufacturer's name, and not with a model.
OPENING_PATTERN = re.compile(rf"^.{{0,60}}?(?={PRODUCT})")
INTRODUCTION_PATTERN = re.compile(
    r"\D* FOLLOWING (?:ARE AFFECTED )?SERIAL : (?:TABLE_HEADER |MODEL |; )*"
)
# Any other continuation can extend the list: "1 through 9 and all later production".
LIST_END_PATTERN = re.compile(
    rf"""
      (?:(?:[,;:.()]|AND)\ )* (?:$|CERTIFI|ARE\ CERTIFI|GROUP\ |NOTE\ |(?:[A-Z]+\ ){{0,3}}MODEL\ $)
    | (?:[,;()]\ )*
      (?:{PRODUCT}|SERIES|THAT|WHICH|WITH|WITHOUT|EQUIPPED|HAVING|EXCEPT|ON\ WHICH|WHEN|NOT)\b
    """,
    re.VERBOSE,
)
# Any other continuation can be a condition: "except 5 and 6 if they have kit 123".
EXCEPTION_END_PATTERN = re.compile(
    rf"""
    (?:(?:[,;.()]|AND|MODEL|SERIAL|{PRODUCT}|(?:THAT\ ARE\ )?CERTIFI\w+\ IN\ \w+\ CATEGOR\w+)\ )*
    """,
    re.VERBOSE,
)
RANGE_PATTERN = re.compile(r"(?<!\S)(\S+) (?:THROUGH|THRU) (\S+)")
COMPLETE_ENDING_PATTERN = re.compile(
    r"(?:[.;)\"'”’]|\d\w*|CATEGORY|INCLUSIVE|AIRPLANES|SERIALS) *$"
)


@dataclass(frozen=True, kw_only=True)
class ModelGroup:
    """A list of models and the serial ranges that the paragraph gives for them."""

    model_keys: frozenset[str]
    is_series: bool
    # The list has a name that DRS does not list, or a range of models, so it can mean any model.
    is_ambiguous: bool
    is_table_row: bool
    # It only announces lists that name the models again: "A and B with the following serials:".
    is_introduction: bool
    included: tuple[SerialRange, ...]
    excluded: tuple[SerialRange, ...]
    unassigned: tuple[SerialRange, ...]
    # Everything next to the ranges was understood, so they are all of the group's serials.
    is_exhaustive: bool


@dataclass(frozen=True, kw_only=True)
class Applicability:
    covers_all_serials: bool = False
    groups: tuple[ModelGroup, ...] = ()
    # No wording adds products to those in the groups.
    is_exhaustive: bool = False


def starts_with_model_number(item: str, model_keys: list[str]) -> bool:
    """Return whether `item` is recognizably an aircraft's serial, as "40.448" is for a DA 40."""
    numbers = {number for key in model_keys for number in re.findall(r"\d{2,}", key)[:1]}
    return any(re.match(rf"[A-Z]*{number}(?:[-.A-Z]+\d{{3}}|\d{{5}})", item) for number in numbers)


def get_role(
    section: Section, gap: str, item: str, previous_role: Role | None, *, is_table: bool
) -> Role:
    """Classify `item` by `gap`, the text since the previous item or since the model list."""
    if previous_role in ("included", "excluded"):
        if SEPARATORS_PATTERN.fullmatch(gap):
            ends_exception = re.search("[);.]", gap) is not None
            return "included" if ends_exception else previous_role
        if EXCEPTION_PATTERN.fullmatch(gap):
            return "excluded"

    lead = gap if section.model_keys else OPENING_PATTERN.sub("", gap)
    is_serial_list = "SERIAL" in gap + item or (is_table and previous_role is None)
    if is_serial_list and previous_role != "unassigned" and AIRCRAFT_LEAD_PATTERN.fullmatch(lead):
        return "included"
    if gap.endswith("SERIAL ") and starts_with_model_number(item, section.model_keys):
        return "included"
    return "unassigned"


def parse_item(item: re.Match[str], role: Role) -> Iterator[tuple[Role, SerialRange]]:
    if single := item["single"]:
        first = None if item["direction"] == "DOWNWARD" else single
        yield role, create_range(first, None if item["direction"] == "UPWARD" else single)
    else:
        yield role, create_range(item["first"], item["last"] or item["limit"])
    if item["limit_keyword"] == "BELOW":
        limit_role: Role = "excluded" if role == "included" else "unassigned"
        yield limit_role, create_range(item["limit"], item["limit"])


def is_list_end(role: Role | None, following_text: str) -> bool:
    if role == "excluded":
        return EXCEPTION_END_PATTERN.fullmatch(following_text) is not None
    if "SERIAL" in following_text:
        return False
    return role != "included" or LIST_END_PATTERN.match(following_text) is not None


def parse_section(
    section: Section, listed_keys: frozenset[str], *, is_table: bool, is_negated: bool
) -> ModelGroup:
    text = MODEL_REMARK_PATTERN.sub("", "".join(f"{token} " for token in section.tokens))
    is_table_row = is_table and bool(section.model_keys) and "SERIAL " not in text
    if is_table_row:
        text = re.sub(r"^ALL (?=[.;]|$)", "ALL_SERIALS ", text)

    ranges: dict[Role, list[SerialRange]] = {"included": [], "excluded": [], "unassigned": []}
    is_exhaustive = True
    previous_role: Role | None = None
    gap_start = 0
    for item in ITEM_PATTERN.finditer(text):
        gap = text[gap_start : item.start()]
        role = get_role(section, gap, item[0], previous_role, is_table=is_table_row)
        # After an exception that is not a plain serial list, any list can belong to it.
        is_negated |= role != "excluded" and "EXCEPT" in gap
        if is_negated:
            role = "unassigned"
        if role == "unassigned" or (previous_role == "excluded" and role == "included"):
            is_exhaustive &= is_list_end(previous_role, gap)
        for range_role, serial_range in parse_item(item, role):
            ranges[range_role].append(serial_range)
        previous_role, gap_start = role, item.end() + 1

    return ModelGroup(
        model_keys=frozenset(section.model_keys),
        is_series=section.is_series,
        is_ambiguous=section.is_model_range or not listed_keys.issuperset(section.model_keys),
        is_table_row=is_table_row,
        is_introduction=INTRODUCTION_PATTERN.fullmatch(text) is not None,
        included=tuple(ranges["included"]),
        excluded=tuple(ranges["excluded"]),
        unassigned=tuple(ranges["unassigned"]),
        is_exhaustive=is_exhaustive and is_list_end(previous_role, text[gap_start:]),
    )


def ends_in_exception(section: Section) -> bool:
    """Return whether the models after `section` are excepted: "all series except Model 172"."""
    return re.search(r"\bEXCEPT [^;.\d]*$", " ".join([*section.tokens, ""])) is not None


def remove_model_ranges(text: str, listed_keys: frozenset[str]) -> str:
    """Remove ranges of models, such as "172A THROUGH 172P", which are not ranges of serials."""

    def replace_range(match: re.Match[str]) -> str:
        first_key, last_key = map(get_model_key, match.groups())
        is_model_range = {first_key, last_key} <= listed_keys and not last_key.isdigit()
        return "" if is_model_range else match[0]

    return RANGE_PATTERN.sub(replace_range, text)


def is_unrestricted(text: str, listed_keys: frozenset[str]) -> bool:
    """A directive that names no serials covers all of them (FAA Advisory Circular 39-7D)."""
    if "ALL_SERIALS" in text:
        return not wording.QUALIFIED_ALL_SERIALS_PATTERN.search(text)
    return not wording.RESTRICTION_PATTERN.search(remove_model_ranges(text, listed_keys))


@lru_cache(maxsize=PARSE_CACHE_SIZE)
def parse_applicability(paragraph: str, listed_models: tuple[str, ...]) -> Applicability:
    text = wording.normalize_serial_wording(paragraph)
    is_truncated = TRUNCATION_MARK in text or not COMPLETE_ENDING_PATTERN.search(text[-30:])
    if is_truncated or wording.DEFERRAL_PATTERN.search(text):
        return Applicability()
    listed_keys = get_model_keys(listed_models)
    if "SERIAL " not in text and is_unrestricted(text, listed_keys):
        return Applicability(covers_all_serials=True)
    if "SERIAL" not in text:
        return Applicability()

    tokens = wording.split_tokens(text)
    text = " ".join(tokens)
    if wording.NEGATION_PATTERN.search(text):
        return Applicability()
    is_table = "TABLE_HEADER" in tokens
    if is_table:
        tokens = split_joined_cells(tokens, listed_keys)
    # Without a final period, the last list can be cut short.
    if tokens[-1][-1].isalnum():
        tokens.append(TRUNCATION_MARK)

    groups = tuple(
        parse_section(
            section, listed_keys, is_table=is_table, is_negated=ends_in_exception(previous)
        )
        for previous, section in pairwise([Section(), *split_sections(tokens, listed_keys)])
    )
    # In "serials 1 to 9 of Model A and 20 to 29 of Model B", each list precedes its model.
    is_reversed = bool(groups[0].included) and len(groups) > 1
    return Applicability(
        groups=groups, is_exhaustive=not is_reversed and not wording.EXTENSION_PATTERN.search(text)
    )
