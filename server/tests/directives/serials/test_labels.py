import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.directives.serials import match_serial

LISTED_MODELS = ["172M", "172N", "172S", "SR20", "SR22", "A36", "58", "PA-24", "PA-28-180", "35A"]


def get_label(text, model, serial):
    return match_serial(text, listed_models=LISTED_MODELS, model_names=[model], serial=serial)


@pytest.mark.parametrize(
    ("wording", "inside", "outside"),
    [
        ("serial numbers 100 through 200", ["100", "200", "0150"], ["99", "201"]),
        ("Serial Nos. 100 to 200, Inclusive", ["100", "200"], ["99", "201"]),
        ("(S/N's 100 thru 200)", ["200"], ["201"]),
        ("manufacturer serial numbers (MSNs) 7, 9, and 20 through 30", ["7", "25"], ["8", "31"]),
        ("serial numbers 100 and subsequent", ["100", "9000"], ["99"]),
        ("S/N 100 and below", ["1", "100"], ["101"]),
        ("up to and including serial number 100", ["100"], ["101"]),
        ("all serial numbers up to 100", ["100"], ["101"]),
        ("serial numbers prior to 100", ["99"], ["100"]),
        ("serial numbers 1 through 90, except 7 and 20 thru 29", ["8", "30"], ["7", "25", "91"]),
        ("serial numbers 1 through 9 (except S/N 7), and 20 through 29", ["25"], ["7", "15"]),
        ("all serial numbers except 7", ["8"], ["7"]),
    ],
)
def test_reads_each_wording_of_a_serial_list(wording, inside, outside):
    text = f"Applies to Model SR20 airplanes, {wording}, certificated in any category."

    labels = {serial: get_label(text, "SR20", serial) for serial in inside + outside}

    assert labels == dict.fromkeys(inside, "in_range") | dict.fromkeys(outside, "out_of_range")


@pytest.mark.parametrize(
    ("text", "model", "inside", "outside"),
    [
        ("Model SR20, S/N 1 through 50; Model SR22, S/N 1 through 90.", "SR20", "50", "70"),
        ("Models 172M and 172N (S/N 17260000 thru 17269000).", "172M", "172-60000", "17269001"),
        ("Model 172 series, S/N 17260000 through 17269000.", "172N", "17269000", "17269001"),
        ("Model PA-28 aircraft, S/N 28-1 to 28- 868.", "PA-28-180", "28-868", "28-7205119"),
        ("Model 35 airplanes, S/N 35-001 through -646.", "35A", "646", "647"),
        ("Model A36 (T-99), S/N E–10 through E–20.", "A36", "E20", "E-21"),
        ("Model 172S, S/N l72S11074 through 172S11193.", "172S", "172S11074", "172S11073"),
        ("Model Serial Nos.\nA36 E-1 through E-9.\n58 TH-1 through TH-30.", "A36", "E-9", "E-20"),
        ("MODELSERIAL NUMBERS A36E-1 thru E-9 58TH-1 thru TH-30", "A36", "E-9", "E-20"),
    ],
)
def test_uses_the_list_of_the_aircraft_model(text, model, inside, outside):
    assert get_label(text, model, inside) == "in_range"
    assert get_label(text, model, outside) == "out_of_range"


@pytest.mark.parametrize(
    "text",
    [
        "Model SR20 airplanes, all serial numbers.",
        "All Model SR20 airplanes, certificated in any category.",
        "Model SR20 airplanes with lever part number 19181-001.",
        "Model SR22, S/N 1 through 9, and Model SR20 (all S/N).",
        "Model Serial Numbers\nSR22 1 through 9.\nSR20 All.",
    ],
)
def test_recognizes_all_serials_without_a_serial(text):
    assert get_label(text, "SR20", None) == "all_serials"


@pytest.mark.parametrize(
    "text",
    [
        None,
        # Truncated, or without its table.
        "Model SR20 airplanes, serial numbers 1 through 9, 12…",
        "Model SR20 airplanes, serial numbers 1 through 9",
        "Model SR20 airplanes, serial numbers 1 through 9 and",
        "The following airplanes, certificated in any category:",
        "The following airplanes, certificated in any category:\n\n7",
        "Model SR20 airplanes shown in Table 1.",
        # Listed elsewhere, or by another number.
        "Model SR20 airplanes, as identified in Service Bulletin 12.",
        "Model SR20, S/N 1 through 9, and serial numbers given in the bulletin.",
        "Model SR20 airplanes, line numbers 1 through 9.",
        "Model SR20 airplanes manufactured before 2005.",
        "Switches installed in, but not limited to, Model SR20, S/N 1 through 9.",
        # A part's or an engine's serial.
        "Model SR20 airplanes that have elevators with serial numbers 1 through 9.",
        "Model SR20 airplanes with engine serial numbers 1 through 9.",
        "Model SR20 airplanes with engine serial numbers 400 through 600.",
        "Model SR20 propellers, serial numbers 1 through 9.",
        "Model SR20 airplanes with pump P/N 12-3, serial numbers 1 through 9.",
        "Model SR20 airplanes with a Model 77 heater, serial numbers 1 through 9.",
        # Aircraft outside the list are affected too.
        "Model SR20, S/N 1 through 9, and any airplane with kit 12.",
        "Model SR20, S/N 1 through 9, or equipped with kit 12.",
        "Model SR20, S/N 1 through 9 and all later production.",
        "Model SR20, S/N 1 through current production.",
        "Model SR20, S/N 1 et seq.",
        "Model SR20, S/N 1 through 9. Airplanes with a replacement wing are affected.",
        "Model SR20, S/N 1 through 9; and Model SR20 airplanes with kit 12.",
        "Model SR20 airplanes with kit 12; and Model SR22, S/N 1 through 9.",
        "Model SR20 airplanes with serial numbers 1 through 9 or a replacement wing.",
        "Model SR20, S/N 1 to 9; Model SR22, S/N 7 and above model aircraft which have kit 12.",
        # A list of aircraft that are not affected.
        "This AD does not apply to Model SR20, S/N 1 through 9.",
        "All Cirrus airplanes except Model SR20, S/N 1 through 9.",
        "Model SR20 airplanes, except serial numbers 1 through 9.",
        "Model SR20 airplanes. Serial numbers 1 through 9 are not affected.",
        # A conditional or ambiguous exception.
        "Model SR20, S/N 1 through 900, except 500 if it has kit 12.",
        "Model SR20, S/N 1 through 9 except 5, 400 through 600.",
        # A misprint, or an ambiguous notation.
        "Model SR20, S/N 1 through 9 and 600 through 400.",
        "Model SR20, S/N 1 through 9 and 400-600.",
        "Model SR20, S/N 1 through 9 and 400 - 600.",
        "Serial numbers 400 through 600 of Model SR20, serial numbers 1 through 9 of Model SR22.",
    ],
)
def test_doubt_gives_unknown(text):
    assert get_label(text, "SR20", "500") == "unknown"


def test_serials_of_an_excepted_model_are_not_the_listed_model_s():
    text = "PA-24 airplanes, except PA-24-260 aircraft serial numbers 24-4804 and subsequent."

    assert get_label(text, "PA-24", "24-3182") == "unknown"


def test_serial_in_another_model_s_range_is_unknown():
    text = "Model 172M, S/N 17266940 thru 17267584; Model 172N, S/N 17267585 thru 17274009."

    assert get_label(text, "172M", "17270000") == "unknown"


@pytest.mark.parametrize("serial", [None, "", "NONE", "70569", "1727056", "172705690", "F1727056"])
def test_missing_or_incomparable_serial_is_unknown(serial):
    assert get_label("Model 172N, S/N 17267585 through 17274009.", "172N", serial) == "unknown"


@given(
    bounds=st.lists(st.integers(100, 9999), min_size=2, max_size=8, unique=True).map(sorted),
    counter=st.integers(100, 9999),
    keyword=st.sampled_from(["serial numbers", "S/N", "Serial Nos.", "S/Ns"]),
    range_word=st.sampled_from(["through", "thru", "to"]),
    separator=st.sampled_from(["-", "", "- ", "–"]),
)
def test_label_agrees_with_the_ranges_that_the_text_was_written_from(
    bounds, counter, keyword, range_word, separator
):
    ranges = list(zip(bounds[::2], bounds[1::2], strict=False))
    items = [f"E{separator}{low} {range_word} E{separator}{high}" for low, high in ranges]
    text = f"Model A36 airplanes, {keyword} {', and '.join(items)}."

    is_inside = any(low <= counter <= high for low, high in ranges)
    assert get_label(text, "A36", f"E-{counter}") == ("in_range" if is_inside else "out_of_range")


FRAGMENTS = (
    "Model SR20 58 series S/N all through to except and up below 1 500 -7 A-9 ² 1,500 ( ) , ."
)


@given(
    fragments=st.lists(st.sampled_from(FRAGMENTS.split()) | st.text(max_size=3), max_size=20),
    serial=st.text("019A-. ²", max_size=8),
)
def test_any_text_and_serial_give_a_label(fragments, serial):
    label = get_label(f"Model SR20 S/N {' '.join(fragments)}.", "SR20", serial)

    assert label in {"all_serials", "in_range", "out_of_range", "unknown"}


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Models 172M through 172S airplanes modified by STC SA3-13.", "all_serials"),
        ("Model 172N airplanes 10 through 58.", "unknown"),
        ("Model 172N airplanes with a tank manufactured by the Javelin Company.", "all_serials"),
        ("Model 172N airplanes manufactured by Cessna before May 1978.", "unknown"),
    ],
)
def test_model_range_or_maker_is_no_serial_restriction(text, expected_label):
    assert get_label(text, "172N", "17270000") == expected_label
