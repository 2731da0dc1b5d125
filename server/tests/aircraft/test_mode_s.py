import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.aircraft.mode_s import FIRST_ADDRESS, LAST_ADDRESS, decode_mode_s, encode_mode_s
from tailscope.aircraft.service import list_registrations_by_mode_s
from tailscope.aircraft.tail_numbers import is_valid_tail_number
from tests.aircraft.factories import create_registration


@pytest.mark.parametrize(
    ("tail_number", "code"),
    [("N1", "A00001"), ("N12345", "A061D9"), ("N138GL", "A0998A"), ("N99999", "ADF7C7")],
)
def test_conversion_matches_the_faa_assignment(tail_number, code):
    assert encode_mode_s(tail_number) == code
    assert decode_mode_s(code.lower()) == tail_number


@pytest.mark.parametrize("code", ["A00000", "ADF7C8", "46788F", "~A061D9", "", "ZZZZZZ"])
def test_code_outside_the_us_civil_block_has_no_tail_number(code):
    assert decode_mode_s(code) is None


@given(st.integers(FIRST_ADDRESS, LAST_ADDRESS))
def test_every_address_round_trips_through_a_valid_tail_number(address):
    tail_number = decode_mode_s(f"{address:06X}")

    assert is_valid_tail_number(tail_number)
    assert int(encode_mode_s(tail_number), 16) == address


def test_lookup_omits_deregistered_and_foreign_aircraft(session):
    create_registration(session, "N12345")
    create_registration(session, "N138GL", status="deregistered")

    registrations = list_registrations_by_mode_s(session, ["a061d9", "a0998a", "46788f"])

    assert [registration.tail_number for registration in registrations] == ["N12345"]
