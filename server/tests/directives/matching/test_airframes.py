import pytest

from tailscope.directives.matching.index import DirectiveIndex
from tailscope.directives.matching.products import match_airframe
from tests.directives.matching.factories import (
    build_directive,
    build_model_index,
    get_bases_by_id,
    get_ids,
)

INDEX = build_model_index(
    {
        "Cessna Aircraft Company": ["172", "172R", "172RG", "172F (USAF T-41A)"],
        "Textron Aviation Inc.": ["D35", "95-B55"],
        "Piper Aircraft Inc.": ["PA-24", "PA-24-250", "PA-28-140", "PA-28-181", "PA-46-350P"],
        "The Boeing Company": [
            *("737-700 Series", "737-800 Series", "737-8", "737-900 Series", "737-900ER Series"),
            *("777-200 Series", "777F Series", "727-100 Series", "727-200 Series"),
        ],
        "Airbus SAS": ["A320-214", "A321-211", "A320 SERIES (ALL)"],
        "Airbus Helicopters": ["AS350B2"],
        "Deutsche Aircraft GmbH": ["328-100"],
        "Dassault Aviation": ["MYSTERE-FALCON 50"],
        "Schempp-Hirth Flugzeugbau": ["DISCUS-2A", "VENTUS-2A"],
        "Sikorsky Aircraft Corporation": ["S-55B"],
        "Dynac Aerospace Corporation": ["AERO COMMANDER 100"],
        "Gulfstream Aerospace LP": ["GULFSTREAM 100"],
        "Zenair Ltd.": ["2000"],
    }
)


@pytest.mark.parametrize(
    ("make", "model", "expected_models"),
    [
        ("CESSNA", "172", {"172"}),
        ("CESSNA", "172R", {"172R"}),
        ("TEXTRON AVIATION INC", "172R", {"172R"}),
        ("CESSNA", "T-41A", {"172F (USAF T-41A)"}),
        ("BEECH", "D35", {"D35"}),
        ("BEECH", "95-B55 (T42A)", {"95-B55"}),
        ("BEECH", "B-55", {"95-B55"}),
        ("NEW PIPER", "PA 46-350P", {"PA-46-350P"}),
        ("BOEING", "737-7H4", {"737-700 Series"}),
        ("BOEING", "737-823", {"737-800 Series"}),
        ("BOEING", "737-8", {"737-8"}),
        ("BOEING", "737-924ER", {"737-900ER Series"}),
        ("BOEING", "777-224ER", {"777-200 Series"}),
        ("BOEING", "777F28", {"777F Series"}),
        ("BOEING", "727-22", {"727-100 Series"}),
        ("AERO COMMANDER", "100", {"AERO COMMANDER 100"}),
        ("ISRAEL AIRCRAFT INDUSTRIES", "G100", {"GULFSTREAM 100"}),
        ("AMD / ZENAIR LTD", "2000", {"2000"}),
        ("AIRBUS", "A320-214", {"A320-214", "A320 SERIES (ALL)"}),
        ("AEROSPATIALE", "AS 350 B2 ECUREUIL", {"AS350B2"}),
        ("DASSAULT-BREGUET", "FALCON 50", {"MYSTERE-FALCON 50"}),
        ("SCHEMPP-HIRTH", "VENTUS 2A", {"VENTUS-2A"}),
    ],
)
def test_registry_spelling_finds_its_own_model_only(make, model, expected_models):
    match = match_airframe(INDEX, make, model)

    assert get_ids(match) == expected_models
    assert not match.is_approximate


@pytest.mark.parametrize(
    ("model", "expected_models"),
    [("PA-28", {"PA-28-140", "PA-28-181"}), ("PA-24-180", {"PA-24"})],
)
def test_unlisted_model_finds_the_closest_models_and_says_so(model, expected_models):
    match = match_airframe(INDEX, "PIPER", model)

    assert get_ids(match) == expected_models
    assert match.is_approximate


def test_series_name_finds_its_members():
    assert get_ids(match_airframe(INDEX, "AIRBUS", "A320-200")) == {"A320-214", "A320 SERIES (ALL)"}


@pytest.mark.parametrize("model", ["PA-28-140", "328-100"])
def test_distinctive_designator_needs_no_make(model):
    assert get_ids(match_airframe(INDEX, "JONES REBUILDERS", model)) == {model}


def test_short_numeric_designator_needs_the_make():
    assert get_ids(match_airframe(INDEX, "JONES REBUILDERS", "172")) == set()


def test_required_make_keeps_a_balloon_from_matching_a_helicopter():
    assert get_ids(match_airframe(INDEX, "RAVEN", "S-55B", is_make_required=True)) == set()


def test_former_holder_in_one_title_finds_every_directive_of_the_model():
    index = DirectiveIndex(
        [
            build_directive("old", "Heritage Holdings", "90", title="MONOCOUPE Model 90"),
            build_directive("new", "Heritage Holdings", "90", title="Heritage Holdings Airplanes"),
        ]
    )

    assert get_ids(match_airframe(index, "MONOCOUPE", "90")) == {"old", "new"}


class TestSharedDesignator:
    @staticmethod
    def build_index(*directives):
        return DirectiveIndex(
            [
                build_directive("cessna", "Cessna Aircraft Company", "206", "U206G"),
                build_directive("bell", "Bell Textron Canada Limited", "206", "206B"),
                *directives,
            ]
        )

    def test_each_manufacturer_gets_its_own(self):
        index = self.build_index()

        assert get_ids(match_airframe(index, "CESSNA", "206")) == {"cessna"}
        assert get_ids(match_airframe(index, "BELL", "206")) == {"bell"}

    def test_other_listed_models_attribute_a_directive_without_a_make(self):
        index = self.build_index(build_directive("no-make", None, "206", "U206G"))

        assert "no-make" in get_ids(match_airframe(index, "CESSNA", "206"))
        assert "no-make" not in get_ids(match_airframe(index, "BELL", "206"))

    @pytest.mark.parametrize("make", ["CESSNA", "BELL"])
    def test_unknown_certificate_holder_hides_nothing(self, make):
        index = self.build_index(build_directive("new-holder", "Future Holdings LLC", "206"))

        assert "new-holder" in get_ids(match_airframe(index, make, "206"))

    def test_directive_without_models_goes_to_every_model_of_its_make(self):
        index = self.build_index(build_directive("no-models", "Cessna Aircraft Company"))

        assert get_bases_by_id(match_airframe(index, "CESSNA", "150")) == {"no-models": "make"}
        assert get_ids(match_airframe(index, "BELL", "206")) == {"bell"}


def test_long_designator_under_two_holders_is_one_product():
    index = DirectiveIndex(
        [
            build_directive("old", "Bombardier Inc.", "DHC-8-102"),
            build_directive("new", "De Havilland Aircraft of Canada Limited", "DHC-8-102"),
        ]
    )

    assert get_ids(match_airframe(index, "DEHAVILLAND", "DHC-8-102")) == {"old", "new"}


@pytest.mark.parametrize(
    ("make", "model", "expected_bases"),
    [("BEECH", "C90A", {"id": "text"}), ("BEECH", "E90", {}), ("PIPER", "C90A", {})],
)
def test_model_that_only_the_text_names_is_matched(make, model, expected_bases):
    applicability = "Models B90 and C90A (serial numbers LJ-1 through LJ-E90)."
    directive = build_directive("id", "Textron Aviation Inc.", "B90", applicability=applicability)

    match = match_airframe(DirectiveIndex([directive]), make, model)

    assert get_bases_by_id(match) == expected_bases


@pytest.mark.parametrize(
    ("texts", "expected_ids"),
    [
        ({"applicability": "Model A320-214 and -271N airplanes."}, {"id"}),
        ({"applicability": "Model A320–214, –232, and – 271N airplanes."}, {"id"}),
        ({"title": "Airbus Model A320-271N Airplanes"}, {"id"}),
        ({"applicability": "Model A321-211 and -271N airplanes."}, set()),
        ({"applicability": "All airplanes, except Model A320-251N and -271N."}, set()),
    ],
)
def test_title_or_abbreviated_list_can_name_an_unlisted_model(texts, expected_ids):
    index = DirectiveIndex([build_directive("id", "Airbus SAS", "A320-214", **texts)])

    assert get_ids(match_airframe(index, "AIRBUS", "A320-271N")) == expected_ids


def test_distinctive_designator_in_an_appliance_directive_needs_no_make():
    index = DirectiveIndex([build_directive("id", "L'Hotellier", "IS-29D2", kind="appliance")])

    assert get_ids(match_airframe(index, "ICA BRASOV", "IS-29D2")) == {"id"}


def test_name_in_an_appliance_directive_does_not_hide_the_base_model():
    index = DirectiveIndex(
        [
            build_directive("airframe", "Piper Aircraft Inc.", "PA-31"),
            build_directive("heater", "Janitrol", "PA-31", "PA-31-310", kind="appliance"),
        ]
    )

    assert get_ids(match_airframe(index, "PIPER", "PA-31-310")) == {"airframe", "heater"}


def test_military_model_gets_the_directives_of_every_surplus_certificate_holder():
    index = DirectiveIndex(
        [
            build_directive("bell", "Bell Textron Canada Limited", "206A-1 (OH-58A)"),
            build_directive("surplus", "Arrow Falcon Exporters, Inc.", "OH-58A"),
        ]
    )

    assert get_ids(match_airframe(index, "BELL", "OH-58A")) == {"bell", "surplus"}
