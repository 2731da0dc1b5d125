"""Parses a model name, as the registry or a directive spells it, into comparable keys."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import accumulate

SERIES_WORDS = frozenset({"SERIES", "SERIE", "SERI", "SER", "ALL"})
FILLER_WORDS = SERIES_WORDS | {
    *("MODEL", "OR", "TYPE", "VARIANT", "MARK", "MK", "INDUSTRIE"),
    *("ARMY", "NAVY", "USAF", "MILITARY"),
}
SERIES_SUFFIX = " SERIES"
MIN_DISTINCTIVE_KEY_LENGTH = 4
# Two manufacturers with one longer designator (DHC-8-102) have held the same type certificate.
MAX_COINCIDENT_KEY_LENGTH = 6
MIN_DISTINCTIVE_DIGIT_COUNT = 5

TOKEN_PATTERN = re.compile(r"[A-Z]+|[0-9]+|\+")
# Letters that follow a digit belong to the code: 7GCBC has no name word.
NAME_WORD_PATTERN = re.compile(r"(?<![A-Z0-9])[A-Z]{4,}")
PARENTHESIZED_PATTERN = re.compile(r"\(.*\)|\(.*")
# Parentheses that hold part of the name, or a wildcard, instead of a second designator.
QUALIFIER_PATTERN = re.compile(r"\(\s*(SERIES|ALL|PROPELLER|)\s*\)")
MENTION_PATTERN = re.compile(
    r"""
    ( (?i:except|excluding)\ (?:for\ )?(?:the\ )?(?:Models?\ )? )?
    (?<![\w/-]) ([A-Z0-9][A-Z0-9/-]+[A-Z0-9]\+?) (?![\w/+-])
    ((?: (?:,\ |,?\ and\ |,?\ or\ ) -[A-Z0-9/]+\b )*)
    (\ [Ss]eries)?
    """,
    re.VERBOSE,
)
# Line wrapping leaves a space after a hyphen: "PA-28- 140".
DASH_PATTERN = re.compile(r"[-–] ?")
ROMAN_MARK_PATTERN = re.compile(r"MK\W*(I{1,3})\b")


@dataclass(frozen=True)
class Designator:
    tokens: tuple[str, ...]
    """Runs of letters and of digits: PA-28R-200 is ("PA", "28", "R", "200")."""
    key: str
    """The tokens without separators."""
    name_words: frozenset[str]
    """Words that a source may omit or reorder, such as ECUREUIL in AS 350 B2 ECUREUIL."""
    keys: frozenset[str]
    """`key`, and `key` without the name words."""
    prefixes: frozenset[str]
    """The keys of the designators that this one extends: PA28 and PA28R for PA-28R-200."""
    is_series: bool

    def has_compatible_name(self, other: "Designator") -> bool:
        """FALCON 50 is compatible with MYSTERE-FALCON 50. DISCUS-2A and VENTUS-2A are not."""
        if self.key == other.key:
            return True
        return self.name_words <= other.name_words or other.name_words <= self.name_words


def normalize_name(name: str) -> str:
    """Return `name` in upper case, without accents."""
    decomposed_name = unicodedata.normalize("NFKD", name.upper())
    return re.sub("[\u0300-\u036f]", "", decomposed_name)


def list_prefixes(tokens: tuple[str, ...], name_words: frozenset[str]) -> list[str]:
    """Cut after each letter, number or name word: 737-8 is not a prefix of 737-800."""
    parts = [
        part
        for token in tokens
        for part in ([token] if token.isdigit() or token in name_words else token)
    ]
    # The letters before the first number, such as PA or IO, do not identify a product.
    first_index = next(
        (index for index, part in enumerate(parts) if part.isdigit() or part in name_words),
        len(parts),
    )
    return list(accumulate(parts))[first_index:-1]


def parse_designator(model: str) -> Designator:
    name = normalize_name(model)
    text = PARENTHESIZED_PATTERN.sub(" ", QUALIFIER_PATTERN.sub(r" \1 ", name))
    text = ROMAN_MARK_PATTERN.sub(lambda match: f" {len(match[1])}", text)
    all_tokens = TOKEN_PATTERN.findall(text)
    tokens = tuple(token for token in all_tokens if token not in FILLER_WORDS)
    name_words = frozenset(NAME_WORD_PATTERN.findall(text)) - FILLER_WORDS
    code_tokens = tuple(token for token in tokens if token not in name_words) or tokens
    return Designator(
        tokens=tokens,
        key="".join(tokens),
        name_words=name_words,
        keys=frozenset({"".join(tokens), "".join(code_tokens)}),
        prefixes=frozenset(
            list_prefixes(tokens, name_words) + list_prefixes(code_tokens, name_words)
        ),
        is_series=not SERIES_WORDS.isdisjoint(all_tokens[-1:]),
    )


def parse_alternate_designators(model: str) -> list[Designator]:
    """Return the designators in parentheses, such as T-41A in 172F (USAF T-41A)."""
    text = " ".join(PARENTHESIZED_PATTERN.findall(normalize_name(model)))
    names = [name.strip() for name in re.split(r"[(),;]|\bOR\b|\bAND\b", text)]
    # A name that starts with a dash is a suffix of the previous one: PT-17, -17A.
    return [parse_designator(name) for name in names if re.match(r"(?!-).*[0-9]", name)]


def find_mentioned_keys(text: str) -> set[str]:
    """Return the keys of the words that can be designators. A plain number could be anything.

    "PT6A series" gives both PT6A and PT6A with SERIES_SUFFIX. "A320-214 and -271N" gives A320214
    and A320271N. The names after "except" are left out.
    """
    keys = set()
    mentions = MENTION_PATTERN.findall(DASH_PATTERN.sub("-", text))
    for exception, first_name, variants, suffix in mentions:
        if exception:
            continue
        stem = first_name.rpartition("-")[0] or first_name
        for name in (first_name, *(stem + item for item in re.findall(r"-[\w/]+", variants))):
            key = name.replace("-", "").replace("/", "")
            is_plain_number = key.isdigit() and not ("-" in name and is_distinctive_key(key))
            if not is_plain_number and not key.isalpha():
                keys |= {key, key + suffix.upper()}
    return keys


def is_distinctive_key(key: str) -> bool:
    """Many manufacturers have a model 100 or A-1. Only one has a GC-1B or a 328-100."""
    min_length = MIN_DISTINCTIVE_DIGIT_COUNT if key.isdigit() else MIN_DISTINCTIVE_KEY_LENGTH
    return len(key) >= min_length and not key.isalpha()


def is_in_series(designator: Designator, series: Designator) -> bool:
    """In a variant number, trailing zeros are wildcards: DHC-8-100 SERIES has the DHC-8-102."""
    if len(designator.tokens) < len(series.tokens):
        return False
    has_type_number = False
    for token, series_token in zip(designator.tokens, series.tokens, strict=False):
        if has_type_number and series_token.isdigit():
            # A variant that is a series itself is not in another: 737-900ER and 737-900.
            if designator.is_series or len(token) != len(series_token):
                return False
            if not token.startswith(series_token.rstrip("0")):
                return False
        elif token != series_token:
            return False
        has_type_number |= series_token.isdigit()
    return True
