import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.directives.matching.index import DirectiveIndex
from tailscope.directives.matching.products import match_chosen_engine, match_engine
from tests.directives.matching.factories import (
    build_directive,
    build_model_index,
    get_bases_by_id,
    get_ids,
)

INDEX = build_model_index(
    {
        "Lycoming Engines": [
            *("O-320-E2D", "O-320-H2AD", "IO-320-B1A", "O-360-A4M", "VO-360-A1A", "IO-360-L2A"),
            *("O-540-A1A", "O-540-A4D5"),
        ],
        "Continental Motors": ["IO-360-ES", "A-65-8", "TSIO-520-M", "GTSIO-520-M"],
        "Pratt & Whitney Canada Corp.": ["PT6A-28", "PT6A-114A", "PT6B-37A"],
        "Pratt & Whitney Division": ["MILITARY R-985 SERIES", "WASP JR. SB-3"],
        "Rolls-Royce plc": ["RB211-TRENT 892-17", "RB211-535E4-37"],
        "Honeywell International Inc.": ["TPE331-5", "TPE331-6", "TPE331-10"],
    },
    kind="engine",
)


@pytest.mark.parametrize(
    ("make", "model", "expected_models"),
    [
        ("Lycoming", "0-320 SERIES", {"O-320-E2D", "O-320-H2AD"}),
        ("Lycoming", "O&VO-360 SER", {"O-360-A4M", "VO-360-A1A"}),
        ("Lycoming", "I0360 SER A&C", {"IO-360-L2A"}),
        ("Lycoming", "YIO-360-M1B", {"IO-360-L2A"}),
        ("Continental", "IO-360 SER", {"IO-360-ES"}),
        ("Continental", "A&C65 SERIES", {"A-65-8"}),
        ("Continental", "TSIO-520 SER", {"TSIO-520-M"}),
        ("Pratt & Whitney", "PT6A SER", {"PT6A-28", "PT6A-114A"}),
        ("Pratt & Whitney Canada", "PT6A-28", {"PT6A-28"}),
        ("Pratt & Whitney", "R-985-AN-14B", {"MILITARY R-985 SERIES", "WASP JR. SB-3"}),
        ("Rolls-Royce", "TRENT 892-17", {"RB211-TRENT 892-17"}),
        ("Rolls-Royce", "TRENT 800", {"RB211-TRENT 892-17"}),
        ("Garrett", "TPE331-6-251M", {"TPE331-6"}),
        ("AiResearch", "TPE331-5&6SER", {"TPE331-5", "TPE331-6"}),
    ],
)
def test_registry_spelling_finds_its_own_engines_only(make, model, expected_models):
    assert get_ids(match_engine(INDEX, make, model)) == expected_models


def test_turbine_of_a_maker_of_piston_engines_keeps_its_base_model():
    index = build_model_index({"Rolls-Royce Corporation": ["AE 3007C", "AE 3007C2"]}, kind="engine")

    assert get_ids(match_engine(index, "Rolls-Royce", "AE 3007C2")) == {"AE 3007C", "AE 3007C2"}


def test_engine_registered_under_the_wrong_make_is_matched():
    makes = ["Continental Motors", "Lycoming Engines"]
    index = DirectiveIndex(
        [
            build_directive("own", "Lycoming Engines", "IO-540-K1A5", kind="engine"),
            build_directive("joint", makes, "IO-540", kind="engine"),
        ]
    )

    assert get_ids(match_engine(index, "Continental", "IO-540 SER")) == {"own", "joint"}


def test_exact_piston_engine_keeps_the_directives_of_its_series():
    assert get_bases_by_id(match_engine(INDEX, "Lycoming", "O-540-A4D5")) == {
        "O-540-A4D5": "model",
        "O-540-A1A": "series",
    }


@pytest.mark.parametrize(
    ("model", "expected_bases"),
    [
        ("PT6A-28", {"PT6A-28": "model", "PT6A-114A": "series"}),
        ("PT6A-140", {"PT6A-28": "series", "PT6A-114A": "series"}),
        ("PT6B-37A", {"PT6B-37A": "model"}),
    ],
)
def test_chosen_engine_keeps_the_registry_series_only_if_it_belongs_to_it(model, expected_bases):
    make = "Pratt & Whitney Canada"
    registry_match = match_engine(INDEX, make, "PT6A SERIES")

    match = match_chosen_engine(INDEX, make, model, registry_match=registry_match)

    assert get_bases_by_id(match) == expected_bases


@given(st.text(alphabet="IO0&/-() 3625ASER", max_size=16))
def test_choosing_the_registry_engine_again_hides_nothing(model):
    registry_match = match_engine(INDEX, "Lycoming", model)

    match = match_chosen_engine(INDEX, "Lycoming", model, registry_match=registry_match)

    assert get_ids(match) == get_ids(registry_match)


@pytest.mark.parametrize(
    ("applicability", "expected_bases"),
    [
        ("All PT6A series engines.", {"id": "text"}),
        ("Model PT6A–140 engines.", {"id": "text"}),
        ("Model PT6A–28 engines.", {}),
    ],
)
def test_text_can_name_a_turbine_that_the_model_list_omits(applicability, expected_bases):
    make = "Pratt & Whitney Canada"
    directive = build_directive("id", make, "PT6A-28", kind="engine", applicability=applicability)

    match = match_engine(DirectiveIndex([directive]), make, "PT6A-140")

    assert get_bases_by_id(match) == expected_bases
