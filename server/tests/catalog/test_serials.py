import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.catalog.serials import includes_serial


@pytest.mark.parametrize(
    ("serial", "expected"),
    [
        ("E-184", False),
        ("E-185", True),
        ("E-1370", True),
        ("E-1371", False),
        ("E-1946", True),
        ("E-2110", False),
        ("E-2111", True),
        ("E-9999", True),
        ("E-3630", False),
    ],
)
def test_list_has_ranges_single_serials_and_exceptions(serial, expected):
    serials = "E-185 through E-1370, E-1946, E-2111 and up, except E-3630"

    assert includes_serial(serials, serial) is expected


@pytest.mark.parametrize("serial", ["17268662", "172-68662", "172 68662"])
def test_separators_are_ignored(serial):
    assert includes_serial("17267585 through 17269309", serial)


@given(st.text(st.characters(exclude_characters="0123456789"), max_size=30))
def test_serial_without_digits_is_in_no_range(serial):
    assert not includes_serial("1 and up", serial)


@given(st.integers(1, 10**9), st.integers(1, 10**9), st.integers(1, 10**9))
def test_ranges_compare_numerically(first, last, number):
    is_included = includes_serial(f"TH-{first} through TH-{last}", f"th{number}")

    assert is_included is (first <= number <= last)
