"""Recognizes manufacturers in the registry's MFR and KIT MFR columns."""

import re
from functools import lru_cache

from tailscope.aircraft.identifiers import normalize_designator, split_words
from tailscope.aircraft.naming.casing import format_name
from tailscope.aircraft.naming.data_files import read_data_file

WORDS = read_data_file("words.toml")
COMPANY_WORDS = frozenset(WORDS["legal_forms"] + WORDS["trade_words"])
GIVEN_NAMES = frozenset(WORDS["given_names"])
LEGAL_FORM_PATTERN = re.compile(rf"[ &]+({'|'.join(WORDS['legal_forms'])})\b.*")
# A rebuilder follows the original maker: "PIPER/DOE JOHN", "FAIRCHILD(HOWARD)".
REBUILDER_PATTERN = re.compile(r"[/(](?!PTY|PVT).*")
# A middle initial or a generational suffix: "DOE JOHN Q", "JOHN Q DOE", "DOE JOHN JR".
PERSONAL_NAME_PATTERN = re.compile(r"\w{2,} (\w+ )?([A-Z]|JR|SR)( \w+)?")
MAKE_DATA = read_data_file("makes.toml")
MAKES_BY_SPELLING: dict[str, str] = {
    normalize_designator(spelling): make
    for make, spellings in MAKE_DATA["spellings"].items()
    for spelling in [make, *spellings]
} | {normalize_designator(make): make for make in MAKE_DATA["other_makes"]}


def remove_rebuilder(registry_make: str) -> str:
    return REBUILDER_PATTERN.sub("", registry_make).rstrip()


def get_trade_name(registry_make: str) -> str:
    """Return "EXAMPLE AERO" for "DOE JOHN DBA EXAMPLE AERO"."""
    return remove_rebuilder(registry_make).rpartition(" DBA ")[2]


@lru_cache(maxsize=2048)
def find_listed_make(registry_make: str, *, is_manufacturer: bool = False) -> str | None:
    """Return the make in makes.toml with the longest spelling that starts `registry_make`.

    The spelling must be the whole name or precede a company word, because "BELL JOHN R" is not
    Bell. `is_manufacturer` lifts that condition.
    """
    words = split_words(get_trade_name(registry_make).replace(".", ""))
    for word_count in range(len(words), 0, -1):
        make = MAKES_BY_SPELLING.get("".join(words[:word_count]))
        if make and (
            is_manufacturer
            or word_count == len(words)
            or words[word_count] in COMPANY_WORDS
            or "".join(words[word_count:]) in COMPANY_WORDS
        ):
            return make
    return None


def normalize_typed_make(make: str) -> str:
    """Return "Beech" for "beechcraft", or `make` itself if makes.toml does not list it."""
    return find_listed_make(make.upper()) or make


@lru_cache(maxsize=2048)
def is_company(registry_make: str) -> bool:
    name = remove_rebuilder(registry_make)
    return not COMPANY_WORDS.isdisjoint(split_words(name)) or bool(LEGAL_FORM_PATTERN.search(name))


@lru_cache(maxsize=2048)
def is_personal_name(registry_make: str) -> bool:
    name = get_trade_name(registry_make).replace(".", "")
    if is_company(name):
        return False
    return bool(PERSONAL_NAME_PATTERN.fullmatch(name) or GIVEN_NAMES.intersection(name.split()))


def get_public_spelling(registry_make: str) -> str:
    """Return a manufacturer's registry name without a person's: "PIPER/DOE", "CESSNA DOE"."""
    name = get_trade_name(registry_make)
    if is_company(name) or find_listed_make(name):
        return name
    return (find_listed_make(name, is_manufacturer=True) or name).upper()


@lru_cache(maxsize=2048)
def format_company_name(registry_make: str) -> str:
    """Drop the legal form: "ANGEL AIRCRAFT CORP" gives "Angel Aircraft"."""
    name = get_trade_name(registry_make).replace(".", "").replace("(", " ")
    return format_name(LEGAL_FORM_PATTERN.sub("", name))
