import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.directives.text import clean_text, extract_applicability, requires_recurring_action

PARAGRAPH = "Model 172N airplanes, all serial numbers."


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (r"First. \n\n\n\tSecond ((Page 12)) part.", "First.\n\nSecond part."),
        ("This sentence is \nwrapped.", "This sentence is wrapped."),
        ("172R 1 through 9\n172S 1 through 5", "172R 1 through 9\n172S 1 through 5"),
        ("_EMPTY_", None),
        ("This information is not available.", None),
    ],
)
def test_cleans_text(text, expected):
    assert clean_text(text) == expected


@given(st.lists(st.sampled_from(["word", "172N", "(a)", "\n", "\\n", "\\t", "\n\n", "x" * 60])))
def test_cleaning_keeps_every_word(parts):
    words = [part for part in parts if part.strip() and not part.startswith("\\")]

    assert (clean_text(" ".join(parts)) or "").split() == words


@pytest.mark.parametrize(
    "layout",
    [
        "(b) Affected ADs None. (c) Applicability {} (d) Subject Wings.",
        "(c) Applicability\n\n{}\n\n(d) Unsafe Condition\n\nCracks.",
        "Applicability\n\n(c) {}\n\nUnsafe Condition\n\n(d) Cracks.",
        "What Airplanes Are Affected by This AD?\n(c) {}\nWhat Is the Unsafe Condition?",
        "Docket 1. Applicability: {}\nNote 1: This AD applies to each airplane, however modified.",
        "Applicability: {}\n\nCompliance: Required as indicated.",
        "Applicability: {} Subject",
    ],
)
def test_extracts_applicability_from_each_layout(layout):
    assert extract_applicability(layout.format(PARAGRAPH)) == PARAGRAPH


def test_extracts_applicability_from_an_old_header():
    text = f"80-06-03 CESSNA: Applies to {PARAGRAPH}\n\nReplace the clamp."

    assert extract_applicability(text) == f"Applies to {PARAGRAPH}"


def test_old_header_keeps_a_second_paragraph_of_serials():
    applicability = "Applies to Model 35, S/N D-1.\n\nModel 36, S/N E-1."

    assert extract_applicability(f"{applicability}\n\nReplace the clamp.") == applicability


def test_standard_note_is_not_the_applicability():
    assert (
        extract_applicability("Note 1: This AD applies to each airplane, however modified.") is None
    )


def test_marks_a_paragraph_that_is_cut_off():
    assert extract_applicability("Applicability: Model 172N with") == "Model 172N with…"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Inspect, and thereafter at intervals\nnot to exceed 100 hours.", True),
        ("Replace the filter every 500 hours.", True),
        ("Repetitively inspect the rails.", True),
        ("This AD requires repetitive inspections.", True),
        ("Inspect within 100 hours.", False),
        ("This action ends the repetitive inspections of AD 90-01-01.", False),
    ],
)
def test_recurring_needs_an_explicit_repetition(text, expected):
    assert requires_recurring_action(text) is expected
