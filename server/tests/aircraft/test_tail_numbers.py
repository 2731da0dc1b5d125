import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.aircraft.tail_numbers import (
    is_valid_tail_number,
    normalize_tail_number,
    parse_tail_number,
)

# The app's tests run the same cases.
CASES_PATH = Path(__file__).parents[3] / "test/fixtures/tailNumbers.json"


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_bytes()), ids=lambda case: case["text"])
def test_rules_match_the_shared_cases(case):
    assert normalize_tail_number(case["text"]) == case["normalized"]
    assert is_valid_tail_number(case["normalized"]) is case["isValid"]
    assert parse_tail_number(case["text"]) == case["parsed"]


@given(
    st.from_regex(r"N[1-9][0-9]{0,2}[A-HJ-NP-Z]{0,2}", fullmatch=True),
    st.sampled_from(["", " ", "-", "—"]),
)
def test_case_and_separators_never_change_the_parsed_tail_number(tail_number, separator):
    assert parse_tail_number(separator.join(tail_number.lower())) == tail_number
