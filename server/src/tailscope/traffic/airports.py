"""Finds airports by identifier, name or city in the airportsdata package."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from itertools import islice
from pathlib import Path

import airportsdata

from tailscope.toml_files import read_toml
from tailscope.traffic.schemas import Airport

MAX_RESULT_COUNT = 8
ABBREVIATIONS = {"FORT": "FT", "INTERNATIONAL": "INTL", "MOUNT": "MT", "SAINT": "ST"}
SYNONYMS = ABBREVIATIONS | {abbreviation: word for word, abbreviation in ABBREVIATIONS.items()}
# airportsdata invents an ICAO code with this prefix for an airport that has only an IATA code.
PLACEHOLDER_ICAO_PREFIX = "_"


@dataclass(frozen=True, kw_only=True)
class SearchEntry:
    """In both texts, each word is preceded by a space."""

    record: airportsdata.Airport
    name_and_city_text: str
    full_text: str


@dataclass(frozen=True, kw_only=True)
class AirportIndex:
    records_by_code: dict[str, list[airportsdata.Airport]]
    entries: list[SearchEntry]


def split_words(text: str) -> list[str]:
    """Return uppercase words without accents or apostrophes, so that "ohare" finds O'Hare."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.findall(r"[A-Z0-9]+", ascii_text.upper().replace("'", ""))


def join_words(words: list[str]) -> str:
    return " " + " ".join(words)


def build_search_entry(record: airportsdata.Airport, state_code: str) -> SearchEntry:
    words = split_words(f"{record['name']} {record['city']}")
    synonyms = [SYNONYMS.get(word, word) for word in words]
    other_words = split_words(f"{record['subd']} {state_code} {record['lid']} {record['icao']}")
    return SearchEntry(
        record=record,
        name_and_city_text=join_words(words + synonyms),
        full_text=join_words(words + synonyms + other_words),
    )


def get_sort_key(record: airportsdata.Airport) -> tuple[bool, bool, bool, str]:
    """US airports come first. The data has no traffic counts, so the rest approximates size."""
    return (
        record["country"] != "US",
        not record["iata"],
        "International" not in record["name"],
        record["name"],
    )


@cache
def load_airport_index() -> AirportIndex:
    records = sorted(airportsdata.load().values(), key=get_sort_key)
    records_by_code: dict[str, list[airportsdata.Airport]] = {}
    # The FAA identifier is first: hundreds of them are also the IATA code of a foreign airport.
    for code_field in ("lid", "icao", "iata"):
        for record in records:
            if code := record[code_field]:
                records_by_code.setdefault(code, []).append(record)
    # Pilots also put a K before FAA identifiers that have no ICAO code, as in K1C5.
    for record in records:
        if len(record["lid"]) == 3:
            records_by_code.setdefault("K" + record["lid"], [record])

    state_codes = read_toml(Path(__file__).parent / "state_codes.toml")
    entries = [
        build_search_entry(record, state_codes.get(record["subd"], "")) for record in records
    ]
    return AirportIndex(records_by_code=records_by_code, entries=entries)


def find_airports(query: str) -> list[Airport]:
    """Return identifier matches, then airports with a word that starts with each query word."""
    words = split_words(query)
    if not words:
        return []
    index = load_airport_index()
    matches = index.entries
    for word in words:
        word_start = join_words([word])
        matches = [entry for entry in matches if word_start in entry.full_text]
    # "New York" lists the city's airports before the others in the state.
    phrase = join_words(words)
    matches = sorted(
        matches,
        key=lambda entry: (entry.record["country"] != "US", phrase not in entry.name_and_city_text),
    )
    records = [
        *index.records_by_code.get("".join(words), []),
        *(entry.record for entry in matches[:MAX_RESULT_COUNT]),
    ]
    unique_records = {record["icao"]: record for record in records}.values()
    return [convert_airport(record) for record in islice(unique_records, MAX_RESULT_COUNT)]


def convert_airport(record: airportsdata.Airport) -> Airport:
    region = record["subd"] if record["country"] == "US" else record["country"]
    return Airport(
        identifier=record["lid"] or record["icao"].removeprefix(PLACEHOLDER_ICAO_PREFIX),
        name=record["name"],
        location=", ".join(filter(None, [record["city"], region])),
        lat=record["lat"],
        lon=record["lon"],
    )
