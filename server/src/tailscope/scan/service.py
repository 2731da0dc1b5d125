"""Combines the OCR passes over one photograph into ranked candidates."""

from collections import defaultdict
from collections.abc import Iterable, Iterator

from sqlalchemy.orm import Session

from tailscope.aircraft.service import list_registrations
from tailscope.scan.ocr import TextLine
from tailscope.scan.ranking import Candidate, rank_candidates
from tailscope.scan.readings import score_readings


def accumulate_rankings(
    session: Session, passes: Iterable[list[TextLine]]
) -> Iterator[list[Candidate]]:
    """After each of `passes`, yield the ranking by the scores of all passes so far."""
    total_scores: defaultdict[str, float] = defaultdict(float)
    for lines in passes:
        for tail_number, score in score_readings(lines).items():
            total_scores[tail_number] += score
        registrations = {
            registration.tail_number: registration
            for registration in list_registrations(session, total_scores)
        }
        yield rank_candidates(
            [
                Candidate(tail_number=number, score=score, registration=registrations.get(number))
                for number, score in total_scores.items()
            ]
        )


def find_candidates(session: Session, passes: Iterable[list[TextLine]]) -> list[Candidate]:
    """Return the first conclusive ranking without consuming further `passes`, or else the last."""
    candidates: list[Candidate] = []
    for candidates in accumulate_rankings(session, passes):
        if candidates and candidates[0].is_conclusive:
            break
    return candidates
