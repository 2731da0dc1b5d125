"""Orders readings by their scores and their registry status."""

from dataclasses import dataclass

from tailscope.aircraft.models import Registration
from tailscope.aircraft.tail_numbers import MAX_TAIL_NUMBER_LENGTH

MAX_CANDIDATE_COUNT = 3

# Weights, not an absolute order: over a third of all valid numbers are registered, so an
# improbable substitution often is. One common substitution outranks an unregistered reading.
REGISTERED_WEIGHT = 1.9
DEREGISTERED_WEIGHT = 1.3

# The lowest score that is offered, as a fraction of the highest score.
MIN_RELATIVE_SCORE_IN_REGISTRY = 0.15
MIN_RELATIVE_SCORE_UNREGISTERED = 0.8

CONCLUSIVE_SCORE = 0.9
# Requires two passes: a reading that lost its last character is often registered too.
CONCLUSIVE_SHORT_NUMBER_SCORE = 1.6


@dataclass(frozen=True, kw_only=True)
class Candidate:
    tail_number: str
    score: float
    """The sum over the passes so far, each of which adds at most 1."""
    registration: Registration | None

    @property
    def is_registered(self) -> bool:
        return self.registration is not None and self.registration.status != "deregistered"

    @property
    def weighted_score(self) -> float:
        if self.registration is None:
            return self.score
        return self.score * (REGISTERED_WEIGHT if self.is_registered else DEREGISTERED_WEIGHT)

    @property
    def is_conclusive(self) -> bool:
        is_full_length = len(self.tail_number) == MAX_TAIL_NUMBER_LENGTH
        min_score = CONCLUSIVE_SCORE if is_full_length else CONCLUSIVE_SHORT_NUMBER_SCORE
        return self.is_registered and self.score >= min_score

    def is_plausible(self, max_score: float) -> bool:
        if self.registration is None:
            return self.score >= max_score * MIN_RELATIVE_SCORE_UNREGISTERED
        return self.score >= max_score * MIN_RELATIVE_SCORE_IN_REGISTRY


def rank_candidates(candidates: list[Candidate]) -> list[Candidate]:
    """Return the candidates to offer, best first. A tie goes to the longer tail number."""
    max_score = max((candidate.score for candidate in candidates), default=0)
    return sorted(
        (candidate for candidate in candidates if candidate.is_plausible(max_score)),
        key=lambda candidate: (-candidate.weighted_score, -len(candidate.tail_number)),
    )[:MAX_CANDIDATE_COUNT]
