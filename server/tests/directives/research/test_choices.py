import pytest

from tests.directives.factories import add_directive

pytestmark = pytest.mark.usefixtures("skyhawk")


def list_choices(client, path, text=""):
    choices = client.get(path, params={"q": text}).raise_for_status().json()
    return [(choice["make"], choice["model"], choice["isListed"]) for choice in choices]


@pytest.mark.parametrize(
    ("text", "expected_models"),
    [
        ("", ["O-320-E2D", "O-320-H2AD"]),
        ("lyc", ["O-320-E2D", "O-320-H2AD", "O-360-A4M"]),
        (" lycoming 0 360 a4m ", ["O-360-A4M"]),
    ],
)
def test_engine_choices(client, text, expected_models):
    choices = list_choices(client, "/aircraft/N12345/engines", text)

    assert choices == [("Lycoming", model, True) for model in expected_models]


def test_unlisted_propeller_is_offered_as_typed_with_the_make_of_its_family(client):
    choices = list_choices(client, "/propellers", "1c160/dtm7557")

    assert choices == [("McCauley", "1C160/DTM7557", False)]


def test_categories_have_directive_counts(client):
    categories = client.get("/equipment-categories").json()

    counts = {item["id"]: item["directiveCount"] for item in categories if item["directiveCount"]}
    assert counts == {"ignition-switches": 1, "air-filters": 1}


@pytest.mark.parametrize(
    ("model", "expected_make"), [("1A90", "McCauley"), ("HA-A2V20", "Hartzell"), ("X900", "")]
)
def test_model_under_several_makes_gets_its_make_from_the_designator(
    session, client, model, expected_make
):
    makes = ["Hartzell Propeller", "McCauley Propeller"]
    add_directive(session, "2005-14-11", kinds=["propeller"], makes=makes, models=[model])

    assert list_choices(client, "/propellers", model) == [(expected_make, model, True)]
