"""Finds airports by identifier, name or city in the airportsdata package."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from itertools import islice

import airportsdata

from tailscope.traffic.schemas import Airport

MAX_RESULT_COUNT = 8


@dataclass(frozen=True, kw_only=True)
class AirportIndex:
    records_by_code: dict[str, list[airportsdata.Airport]]
    search_texts: list[tuple[str, airportsdata.Airport]]
    """Each airport's words, each preceded by a space, in the order of the results."""


def split_words(text: str) -> list[str]:
    """Return uppercase words without accents or apostrophes, so that "ohare" finds O'Hare."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.findall(r"[A-Z0-9]+", ascii_text.upper().replace("'", ""))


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

    search_texts = []
    for record in records:
        words = split_words(f"{record['name']} {record['city']} {record['subd']}")
        search_texts.append((" " + " ".join(words), record))
    return AirportIndex(records_by_code=records_by_code, search_texts=search_texts)


def find_airports(query: str) -> list[Airport]:
    """Return identifier matches, then airports with a word that starts with each query word."""
    words = split_words(query)
    if not words:
        return []
    index = load_airport_index()
    name_matches = index.search_texts
    for word in words:
        word_start = " " + word
        name_matches = [match for match in name_matches if word_start in match[0]]
    records = [
        *index.records_by_code.get("".join(words), []),
        *(record for _text, record in name_matches[:MAX_RESULT_COUNT]),
    ]
    unique_records = {record["icao"]: record for record in records}.values()
    return [convert_airport(record) for record in islice(unique_records, MAX_RESULT_COUNT)]


def convert_airport(record: airportsdata.Airport) -> Airport:
    region = record["subd"] if record["country"] == "US" else record["country"]
    return Airport(
        identifier=record["lid"] or record["icao"],
        name=record["name"],
        location=", ".join(filter(None, [record["city"], region])),
        lat=record["lat"],
        lon=record["lon"],
    )
