import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.directives.matching.designators import (
    is_in_series,
    parse_alternate_designators,
    parse_designator,
)


@pytest.mark.parametrize(
    ("model", "expected_key"),
    [
        ("pa 46–350p", "PA46350P"),
        ("A320 MODEL -214", "A320214"),
        ("737-700 Series", "737700"),
        ("172F (USAF T-41A)", "172F"),
        ("(NAVY) HOS-1", "HOS1"),
        ("DHC-2 MK.III", "DHC23"),
        ("EC135 P2+", "EC135P2+"),
        ("MTV-9-( )", "MTV9"),
    ],
)
def test_key_omits_punctuation_filler_words_and_parentheses(model, expected_key):
    assert parse_designator(model).key == expected_key


def test_prefixes_do_not_divide_a_number():
    assert parse_designator("PA-28R-200").prefixes == {"PA28", "PA28R"}


def test_alternate_designators_come_from_nested_parentheses():
    designators = parse_alternate_designators("J3C-65 (ARMY L-4; L-4B (NAVY NE-1), -2)")

    assert [designator.key for designator in designators] == ["L4", "L4B", "NE1"]


@pytest.mark.parametrize(
    ("model", "series", "expected"),
    [
        ("A320-214", "A320 SERIES (ALL)", True),
        ("A321-211", "A320 SERIES (ALL)", False),
        ("DHC-8-102", "DHC-8-100 SERIES", True),
        ("DHC-8-202", "DHC-8-100 SERIES", False),
        ("767-300 SERIES", "767 SERIES", True),
        ("737-900ER SERIES", "737-900 SERIES", False),
        ("737-8", "737-800 SERIES", False),
        ("737-8200", "737-800 SERIES", False),
    ],
)
def test_series_membership(model, series, expected):
    assert is_in_series(parse_designator(model), parse_designator(series)) is expected


@given(st.lists(st.sampled_from(["PA", "28", "R", "200", "T"]), min_size=1), st.data())
def test_case_and_separators_do_not_change_the_key(tokens, data):
    separators = st.sampled_from(["", " ", "-", "–", "/", "."])
    model = "".join(token.lower() + data.draw(separators) for token in tokens)

    assert parse_designator(model).key == "".join(tokens)
