import pytest

from tailscope.directives.matching.categories import group_by_category
from tailscope.directives.matching.index import DirectiveIndex
from tests.directives.matching.factories import build_directive


def get_category_ids(*arguments, **overrides):
    groups = group_by_category(DirectiveIndex([build_directive("id", *arguments, **overrides)]))
    return {category_id for category_id, directives in groups.items() if directives}


@pytest.mark.parametrize(
    ("model", "expected_id"),
    [
        ("IGNITION SWITCHES", "ignition-switches"),
        ("PAPER INDUCTION AIR FILTERS", "air-filters"),
        ("SEAT BELT ASSEMBLIES", "seat-belts"),
        ("CONE AND SEAL ASSEMBLIES", "other"),
    ],
)
def test_every_appliance_directive_has_a_category(model, expected_id):
    assert get_category_ids("Acme", model, kind="appliance") == {expected_id}


def test_superseded_directive_has_no_category():
    assert get_category_ids("Acme", "MAGNETOS", kind="appliance", is_current=False) == set()


def test_aircraft_directive_for_one_manufacturer_has_no_category():
    assert get_category_ids("Piper Aircraft Inc.", "PA-22", subject="Safety Belt") == set()


def test_aircraft_directive_for_several_manufacturers_has_a_category():
    makes = ["Piper Aircraft Inc.", "Mooney International"]

    assert get_category_ids(makes, "PA-24", "M20J", subject="Autopilot System") == {"autopilots"}


def test_aircraft_directive_that_lists_equipment_has_a_category():
    title = "Airworthiness Directives; All Hot Air Balloons"

    assert get_category_ids("Kubicek", "KUBICEK BURNERS", title=title) == {"balloon"}


def test_engine_directive_with_a_list_of_examples_has_a_category():
    category_ids = get_category_ids(
        "Lycoming Engines",
        "O-320-E2D",
        kind="engine",
        subject="Oil Filter",
        applicability="Acme oil filters installed on, but not limited to, these engines.",
    )

    assert category_ids == {"oil-system"}


def test_accessory_directive_for_many_piston_engines_has_a_category():
    category_ids = get_category_ids(
        "Continental Motors",
        *(f"IO-520-{letter}" for letter in "ABCDEFGHJKLMNPQRSTUV"),
        kind="engine",
        subject="Ignition System",
        applicability="Engines with an S-1200 magneto installed.",
    )

    assert category_ids == {"magnetos"}
