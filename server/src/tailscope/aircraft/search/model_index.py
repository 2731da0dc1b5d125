"""An in-memory inverted index of models.

A query matches a model if its words divide into consecutive groups that each spell one of the
model's terms or the start of one: "cirrus sr 22" is CIRRUS and SR22. Matches rank by fleet size
times the weights of those terms.
"""

import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import islice, product

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tailscope.aircraft.identifiers import split_words
from tailscope.aircraft.naming.makes import COMPANY_WORDS, find_listed_make
from tailscope.aircraft.schemas import ModelSummary
from tailscope.aircraft.search.terms import SEARCH_DATA, build_term_weights, join_term

PREFIX_WEIGHT = 0.02
# Applied for each group, so that "172 s" prefers the 172S to a 172 with another term S.
GROUP_WEIGHT = 0.2
OTHER_YEAR_WEIGHT = 0.01
# Ranks a model that has no current registration below one that has.
HISTORICAL_FLEET_SIZE = 0.1
MIN_INNER_PREFIX_LENGTH = 3
MIN_CORRECTED_LENGTH = 4
MAX_CORRECTION_COUNT = 25
MAX_WORD_COUNT = 12
YEAR_PATTERN = re.compile(r"(19|20)\d\d")
# "78 SKYHAWK" starts with a year, but the tail number "78 AB" does not.
SHORT_YEAR_PATTERN = re.compile(r"\d\d .{3}")
# The first two-digit year that is in the 1900s.
CENTURY_PIVOT = 35
# Words after a designator often name a conversion or a trim level: "414 RAM".
TRAILING_WORDS_PATTERN = re.compile(r"(\d\w*)( [A-Z]{3,})+$")
# A name that is typed without a space before the designator: "cessna172".
NAME_PATTERN = re.compile(r"[A-Z]{3,}")
OPTIONAL_WORDS = COMPANY_WORDS.union(SEARCH_DATA["optional_words"])

# By index in ModelIndex.models.
Weights = dict[int, float]


def merge_weights(target: Weights, source: Weights, factor: float = 1) -> None:
    for index, weight in source.items():
        if weight * factor > target.get(index, 0):
            target[index] = weight * factor


def extract_year(words: list[str]) -> tuple[int | None, list[str]]:
    """Return the year in `words`, if there is one, and the other words."""
    if year := next(filter(YEAR_PATTERN.fullmatch, words), None):
        year_index = words.index(year)
        return int(year), words[:year_index] + words[year_index + 1 :]
    if SHORT_YEAR_PATTERN.match(" ".join(words)):
        short_year = int(words[0])
        return short_year + (1900 if short_year >= CENTURY_PIVOT else 2000), words[1:]
    return None, words


class ModelIndex:
    def __init__(
        self, models: Sequence[ModelSummary], spellings_by_model_id: Mapping[str, Iterable[str]]
    ) -> None:
        self.models = models
        self.models_by_id = {model.id: model for model in models}
        postings: defaultdict[str, Weights] = defaultdict(dict)
        for index, model in enumerate(models):
            spellings = spellings_by_model_id.get(model.id, [])
            for term, weight in build_term_weights(model, spellings).items():
                postings[term][index] = weight
        self._postings = dict(postings)
        self._terms = sorted(postings)
        self._alphabetic_terms = [term for term in self._terms if term.isalpha()]

    def search_models(self, query: str) -> list[ModelSummary]:
        """Return the matches of the most literal reading of `query` that has any, best first."""
        words = split_words(query)[:MAX_WORD_COUNT]
        for weights, year in self._list_readings(words):
            if weights:
                return self._rank_models(weights, year)
        return []

    def _list_readings(self, words: list[str]) -> Iterator[tuple[Weights, int | None]]:
        # First as typed, because "Falcon 2000" contains no year.
        yield self._match_words(words), None
        model_year, words = extract_year(words)
        if model_year:
            yield self._match_words(words), model_year
        separated_words = NAME_PATTERN.sub(r" \g<0> ", " ".join(words)).split()
        yield self._match_words(separated_words[:MAX_WORD_COUNT]), model_year
        words = [word for word in words if word not in OPTIONAL_WORDS]
        yield self._match_words(words), model_year
        yield self._match_corrections(words), model_year
        leading_words = TRAILING_WORDS_PATTERN.sub(r"\1", " ".join(words)).split()
        if not any(map(find_listed_make, words[len(leading_words) :])):
            yield self._match_words(leading_words), model_year

    def _match_term(self, term: str, *, allow_prefix: bool) -> Weights:
        weights = dict(self._postings.get(term, {}))
        if allow_prefix:
            # "~" sorts after every letter and digit.
            start, end = bisect_left(self._terms, term + "0"), bisect_left(self._terms, term + "~")
            for longer_term in self._terms[start:end]:
                merge_weights(weights, self._postings[longer_term], PREFIX_WEIGHT)
        return weights

    def _match_words(self, words: Sequence[str]) -> Weights:
        # matches[count] holds the models that match the first `count` words.
        matches: list[Weights] = [{} for _ in range(len(words) + 1)]
        for start in range(len(words)):
            previous = matches[start]
            if start > 0 and not previous:
                continue
            for end in range(start + 1, len(words) + 1):
                group = "".join(words[start:end])
                # The last word may be unfinished, and a name may be abbreviated: "cess 172".
                allow_prefix = end == len(words) or (
                    group.isalpha() and len(group) >= MIN_INNER_PREFIX_LENGTH
                )
                weights = self._match_term(join_term(group), allow_prefix=allow_prefix)
                if start > 0:
                    shared_indexes = weights.keys() & previous.keys()
                    weights = {index: weights[index] * previous[index] for index in shared_indexes}
                merge_weights(matches[end], weights, GROUP_WEIGHT)
        return matches[-1]

    def _list_corrections(self, word: str) -> list[str]:
        """Return `word` and the terms one edit away. Designators are never corrected."""
        if not word.isalpha() or len(word) < MIN_CORRECTED_LENGTH:
            return [word]
        matches = process.extract(
            word, self._alphabetic_terms, scorer=OSA.distance, score_cutoff=1, limit=None
        )
        return [word, *(term for term, distance, _ in matches if distance > 0)]

    def _match_corrections(self, words: Sequence[str]) -> Weights:
        weights: Weights = {}
        corrections = product(*map(self._list_corrections, words))
        for corrected_words in islice(corrections, MAX_CORRECTION_COUNT):
            merge_weights(weights, self._match_words(corrected_words))
        return weights

    def _rank_models(self, weights: Weights, year: int | None) -> list[ModelSummary]:
        def get_sort_key(index: int) -> tuple[float, str]:
            model = self.models[index]
            score = weights[index] * (model.registration_count or HISTORICAL_FLEET_SIZE)
            if year and not (model.year_from or 0) <= year <= (model.year_to or year):
                score *= OTHER_YEAR_WEIGHT
            return -score, model.id

        return [self.models[index] for index in sorted(weights, key=get_sort_key)]
