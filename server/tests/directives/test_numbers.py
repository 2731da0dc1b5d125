import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.directives.numbers import (
    DirectiveNumber,
    get_sort_key,
    normalize_number,
    parse_number,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2011-10-09", "2011-10-09"),
        (" ad 2011–10–09 ", "2011-10-09"),
        ("AD#2011.10.09", "2011-10-09"),
        ("A.D. No. 2011 10 9", "2011-10-09"),
        ("20111009", "2011-10-09"),
        ("11-10-09", "2011-10-09"),
        ("1993-05-06", "93-05-06"),
        ("93-5-6", "93-05-06"),
        ("930506", "93-05-06"),
        ("201801", "2020-18-01"),
        ("2025-05-14R1", "2025-05-14 R1"),
        ("87-20-03, rev. 2", "87-20-03 R2"),
        ("95-19-04\tR1  RES", "95-19-04 R1 RES"),
        ("t95-01-51", "T95-01-51"),
        ("EAD 2026-18-51", "2026-18-51"),
    ],
)
def test_normalizes_each_spelling(text, expected):
    assert normalize_number(text) == expected


@pytest.mark.parametrize("text", ["", "172", "2011-10", "seat rails", "39-16690", "PA-28-181"])
def test_other_text_is_not_a_whole_number(text):
    assert parse_number(text) is None


def test_sorts_across_centuries_and_revisions():
    numbers = ["41-47-01", "99-27-14", "99-27-14 R1", "2000-01-01", "2026-15-12"]

    sort_keys = [get_sort_key(number) for number in numbers]

    assert sort_keys == sorted(set(sort_keys))


@given(
    st.builds(
        DirectiveNumber,
        prefix=st.sampled_from(["", "T"]),
        year=st.integers(1941, 2039),
        period=st.integers(1, 52),
        sequence=st.integers(1, 99),
        suffixes=st.sampled_from([(), ("R2",), ("R1", "WD"), ("R1", "RES"), ("PL",), ("C1",)]),
    )
)
def test_parses_its_own_spelling(number):
    assert parse_number(str(number)) == number
