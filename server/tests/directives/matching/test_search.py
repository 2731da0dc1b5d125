import pytest

from tailscope.directives.matching.search import find_directive_ids, suggest_makes, suggest_models
from tests.directives.factories import add_directive

TEXTRON = ["Textron Aviation Inc."]


@pytest.fixture(autouse=True)
def add_directives(session):
    add_directive(session, "2001-01-01", id="cessna", models=["172N", "172RG"])
    add_directive(session, "2002-01-01", id="textron", makes=TEXTRON, models=["172N"])
    add_directive(session, "2003-01-01", id="beech", makes=TEXTRON, models=["A36"], title="Beech")
    add_directive(
        session,
        "2004-01-01",
        id="switch",
        kinds=["appliance"],
        makes=["ACS Products Company"],
        models=["Ignition Switches", "172RG"],
    )


@pytest.mark.parametrize(
    ("kind", "make", "model", "expected_ids"),
    [
        ("aircraft", "cessna", "172 n", {"cessna", "textron"}),
        ("aircraft", "", "172RG", {"cessna", "switch"}),
        ("aircraft", "Raytheon", "", {"beech"}),
        ("aircraft", "", "", {"cessna", "textron", "beech"}),
        ("appliance", "acs", "ignition switch", {"switch"}),
        ("appliance", "Cessna", "172RG", {"switch"}),
        ("engine", "", "172N", set()),
    ],
)
def test_typed_make_and_model_find_directives(session, kind, make, model, expected_ids):
    assert find_directive_ids(session, kind=kind, make=make, model=model) == expected_ids


def test_former_name_suggests_the_present_make(session):
    assert suggest_makes(session, kind="aircraft", text="rayth") == ["Beech"]


def test_model_suggestions_belong_to_the_make(session):
    assert suggest_models(session, kind="aircraft", make="Cessna", text="") == ["172N", "172RG"]
