"""The terms under which a model is found, each with a weight from 0 to 1."""

import re
from collections.abc import Iterable, Iterator
from functools import lru_cache

from tailscope.aircraft.identifiers import split_words
from tailscope.aircraft.models import Configuration
from tailscope.aircraft.naming.data_files import read_data_file
from tailscope.aircraft.naming.designs import find_design
from tailscope.aircraft.schemas import ModelSummary

SEARCH_DATA = read_data_file("search.toml")
ALIAS_WEIGHT = 0.4
REGISTRY_SPELLING_WEIGHT = 0.1
# "140" names the Cessna 140 more than it names the PA-28-140.
INNER_TERM_WEIGHT = 0.2
# "RV-7" names the RV-7 more than it names the RV-7A.
LEADING_TERM_WEIGHT = 0.7

RUN_PATTERN = re.compile(r"[A-Z]+|[0-9]+")
DIGITS_BY_NUMERAL = {"II": "2", "III": "3", "IV": "4", "V": "5", "VI": "6", "VII": "7"}
NOUNS_BY_CONFIGURATION: dict[Configuration, str] = {
    "propeller_twin": "twin",
    "business_jet": "jet",
    "airliner": "airliner",
    "helicopter": "helicopter",
    "glider": "glider sailplane",
    "balloon": "hot air balloon",
    "drone": "drone",
}


def join_term(parts: Iterable[str]) -> str:
    """Both typists and the registry confuse the letter O with zero, so terms do too."""
    return "".join(parts).replace("0", "O")


def get_position_weight(start: int, end: int, run_count: int) -> float:
    if start > 0:
        return INNER_TERM_WEIGHT
    return LEADING_TERM_WEIGHT if end < run_count else 1


@lru_cache(maxsize=4096)
def list_phrase_terms(phrase: str) -> list[tuple[str, float]]:
    """Return every sequence of runs: "PA-28-181" gives PA, PA28, PA28181, 28, 28181 and 181."""
    written_runs = RUN_PATTERN.findall(" ".join(split_words(phrase)))
    numeric_runs = [DIGITS_BY_NUMERAL.get(run, run) for run in written_runs]
    return list(
        {
            (join_term(runs[start:end]), get_position_weight(start, end, len(runs)))
            for runs in {tuple(written_runs), tuple(numeric_runs)}
            for start in range(len(runs))
            for end in range(start + 1, len(runs) + 1)
        }
    )


def list_designators(model: ModelSummary) -> list[str]:
    """Return the designator, followed by its forms with the make's letters: 172N, C172N."""
    prefixes = SEARCH_DATA["designator_prefixes"].get(model.make, [])
    return [model.model, *(prefix + model.model for prefix in prefixes if model.model[0].isdigit())]


def list_phrases(model: ModelSummary, spellings: Iterable[str]) -> Iterator[tuple[str, float]]:
    for name in (model.make, model.model, model.marketing_name or ""):
        yield name, 1
    design = find_design(model.make, model.model)
    for alias in design.aliases if design else []:
        yield alias, ALIAS_WEIGHT
    for alias in SEARCH_DATA["make_aliases"].get(model.make, []):
        yield alias, ALIAS_WEIGHT
    for designator in list_designators(model)[1:]:
        yield designator, ALIAS_WEIGHT
    for spelling in (*spellings, NOUNS_BY_CONFIGURATION.get(model.configuration, "")):
        yield spelling, REGISTRY_SPELLING_WEIGHT


def build_term_weights(model: ModelSummary, spellings: Iterable[str]) -> dict[str, float]:
    """`spellings` are the makes and models under which the registry lists `model`."""
    weights_by_term: dict[str, float] = {}
    for phrase, phrase_weight in list_phrases(model, spellings):
        for term, term_weight in list_phrase_terms(phrase):
            weights_by_term[term] = max(weights_by_term.get(term, 0), phrase_weight * term_weight)
    return weights_by_term
