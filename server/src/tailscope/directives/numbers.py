"""Directive numbers: year, biweekly period and sequence, with an optional prefix and suffixes."""

import re
from dataclasses import dataclass

# Numbers have a two-digit year through 1999.
FIRST_FOUR_DIGIT_YEAR = 2000
# The first directives date from the 1940s, so a typed "11-10-09" means 2011-10-09.
FIRST_TWO_DIGIT_YEAR = 40
# In each period the FAA numbers emergency directives from 51.
FIRST_EMERGENCY_SEQUENCE = 51

DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
NUMBER_PATTERN = re.compile(
    r"""
    (?:(?:FAA\s*)?(?:E|EMERGENCY\s*)?A\.?D\.?)? [\s:#-]* (?:NO\.?\s*)?
    (?P<prefix>T)? \s*
    (?P<year>(?:19|20)\d\d|\d\d)
    (?: [\s./_-]+ (?P<period>\d\d?) [\s./_-]+ (?P<sequence>\d\d?)
      | [\s-]* (?P<joined_period>\d\d) (?P<joined_sequence>\d\d) )
    (?P<suffixes>(?:[\s,-]*(?:(?:REVISION|REV\.?|R|C)\s*\d\d?|RES|REM|WD|PL|L|T))*)
    [\s.,;]*
    """,
    re.VERBOSE | re.ASCII,
)
SUFFIX_PATTERN = re.compile(r"[RC]\d+|RES|REM|WD|PL|L|T")


@dataclass(frozen=True, kw_only=True)
class DirectiveNumber:
    prefix: str
    year: int
    period: int
    sequence: int
    suffixes: tuple[str, ...]

    def __str__(self) -> str:
        year = self.year if self.year >= FIRST_FOUR_DIGIT_YEAR else self.year % 100
        base = f"{self.prefix}{year}-{self.period:02}-{self.sequence:02}"
        return " ".join([base, *self.suffixes])

    @property
    def base_sort_key(self) -> str:
        """The start of `sort_key` that all revisions share."""
        return f"{self.year}-{self.period:02}-{self.sequence:02}"

    @property
    def sort_key(self) -> str:
        return " ".join([self.base_sort_key, *self.suffixes])

    @property
    def is_emergency(self) -> bool:
        return self.sequence >= FIRST_EMERGENCY_SEQUENCE


def replace_dashes(text: str) -> str:
    return DASH_PATTERN.sub("-", text)


def parse_number(text: str) -> DirectiveNumber | None:
    """Parse a number as the FAA prints it or a user types it: "AD 87-20-03r2", "20111009"."""
    match = NUMBER_PATTERN.fullmatch(" ".join(replace_dashes(text).upper().split()))
    if match is None:
        return None
    year = int(match["year"])
    if year < 100:
        year += 1900 if year >= FIRST_TWO_DIGIT_YEAR else 2000
    suffixes = re.sub(r"REVISION|REV\.?", "R", match["suffixes"]).replace(" ", "")
    return DirectiveNumber(
        prefix=match["prefix"] or "",
        year=year,
        period=int(match["period"] or match["joined_period"]),
        sequence=int(match["sequence"] or match["joined_sequence"]),
        suffixes=tuple(SUFFIX_PATTERN.findall(suffixes)),
    )


def normalize_number(text: str) -> str:
    """Return the canonical spelling. A number in an unknown form keeps its own."""
    return str(parse_number(text) or " ".join(text.split()))


def get_sort_key(text: str) -> str:
    """Return a key that orders numbers by date. A number in an unknown form sorts as oldest."""
    number = parse_number(text)
    return number.sort_key if number else f"0000 {text}"
