import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.aircraft.tail_numbers import is_valid_tail_number
from tailscope.scan.ocr import TextLine
from tailscope.scan.readings import score_readings

tail_numbers = st.from_regex(r"N[1-9][0-9]{1,2}([0-9]{1,2}|[A-HJ-NP-Z]{1,2})", fullmatch=True)


def get_best_reading(text, confidence=0.9):
    scores = score_readings([TextLine(text, confidence)])
    return max(scores, key=lambda reading: (scores[reading], len(reading)), default=None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("n172sp", "N172SP"),
        ("·N28201=", "N28201"),
        ("Skyhawk N12345 Experimental", "N12345"),
        ("N-12345", "N12345"),
        ("N 123 AB", "N123AB"),
        ("NI67JA", "N167JA"),
        ("N15DAB", "N150AB"),
        ("NSOOSW", "N500SW"),
        ("N702$S", "N702SS"),
        ("W15044", "N15044"),
        ("IN9398U", "N9398U"),
        ("NC16020", "N16020"),
        ("NX211", "N211"),
    ],
)
def test_text_is_corrected_to_a_tail_number(text, expected):
    assert get_best_reading(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        *["", "N", "N1", "NO STEP", "NOSE", "NASA", "NAVY", "NISSAN", "AIR", "12345"],
        *["A320", "A321LR", "AS350B", "M20J", "AN225", "FALCON900", "CITATION500"],
        *["A321NX", "A109SP", "A33020", "FALCO N 900EX", "A M E R I C A N 737", "N1SSAN"],
        *["G-DYLN", "B-5999", "HB-1234", "JA123A", "HK4512", "VN-8424", "NZ7571"],
        *["GATE N12", "1200 N 25TH ST", "N 25TH AVE", "N47°26.5'", "S/N 12345", "P/N 65123-4"],
        *["7ABC123", "ABN 1234", "N-AB 123", "KN12ABC", "08.07.2014 20:04"],
    ],
)
def test_other_markings_give_no_reading(text):
    assert get_best_reading(text) is None


@pytest.mark.parametrize("text", ["H800XP", "K350ER", "UN85123", "SN12345", "N123ABC", "W12345"])
def test_clearly_read_text_is_not_repaired(text):
    assert get_best_reading(text, confidence=0.98) is None


def test_a_number_painted_twice_counts_once_in_a_pass():
    scores = score_readings([TextLine("N1349X", 0.6), TextLine("N1349X", 0.7)])

    assert scores == {"N1349X": 0.7}


@given(tail_numbers)
def test_an_exact_reading_has_the_highest_score(tail_number):
    assert get_best_reading(tail_number) == tail_number


@given(st.text() | st.text("NAWIO$BDSZ012578 -", max_size=12))
def test_every_reading_is_a_valid_tail_number(text):
    scores = score_readings([TextLine(text, 1)])

    assert all(is_valid_tail_number(reading) and 0 < scores[reading] <= 1 for reading in scores)
