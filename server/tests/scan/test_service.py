import pytest

from tailscope.scan.ocr import TextLine
from tailscope.scan.service import find_candidates
from tests.aircraft.factories import create_registration


def find_tail_numbers(session, *pass_texts):
    passes = [[TextLine(text, 0.85)] for text in pass_texts]
    return [candidate.tail_number for candidate in find_candidates(session, passes)]


def test_a_registered_substitution_precedes_the_unregistered_reading(session):
    create_registration(session, "N405BJ")

    assert find_tail_numbers(session, "N4058J") == ["N405BJ", "N4058J"]


def test_the_exact_reading_is_first_when_both_are_registered(session):
    create_registration(session, "N405BJ")
    create_registration(session, "N4058J")

    assert find_tail_numbers(session, "N4058J") == ["N4058J", "N405BJ"]


def test_a_deregistered_substitution_follows_the_unregistered_reading(session):
    create_registration(session, "N405BJ", status="deregistered")

    assert find_tail_numbers(session, "N4058J") == ["N4058J", "N405BJ"]


def test_two_substitutions_follow_the_unregistered_reading(session):
    create_registration(session, "N134SB")

    assert find_tail_numbers(session, "N13458") == ["N13458", "N134SB"]


def test_scores_are_summed_over_passes(session):
    assert find_tail_numbers(session, "N1349K", "N1349X", "N1349X") == ["N1349X"]


def test_at_most_three_candidates_are_returned(session):
    assert len(find_tail_numbers(session, "N1111A N3333A N4444A N9999A")) == 3


@pytest.mark.parametrize(
    ("text", "confidence", "expected_pass_count"),
    [
        pytest.param("N1349X", 0.9, 1, id="confident and registered"),
        pytest.param("N1349X", 0.89, 2, id="below the conclusive score"),
        pytest.param("N1349", 0.99, 2, id="shorter than six characters"),
        pytest.param("N1349K", 0.99, 3, id="deregistered"),
        pytest.param("N1349A", 0.99, 3, id="unregistered"),
        pytest.param("CESSNA", 0.99, 3, id="no tail number"),
    ],
)
def test_passes_stop_at_a_conclusive_reading(session, text, confidence, expected_pass_count):
    create_registration(session, "N1349X")
    create_registration(session, "N1349")
    create_registration(session, "N1349K", status="deregistered")
    passes = iter([[TextLine(text, confidence)]] * 3)

    find_candidates(session, passes)

    assert 3 - len(list(passes)) == expected_pass_count
