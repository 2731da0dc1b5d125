import pytest

from tests.aircraft.factories import create_engine, create_model, create_registration
from tests.directives.factories import add_directive

PRODUCTS = ["airframe", "engine", "propeller", "appliance"]


@pytest.fixture
def get_directives(client, paid_headers):
    def send_request(aircraft_id="N12345", *, headers=paid_headers, **params):
        response = client.get(f"/aircraft/{aircraft_id}/directives", params=params, headers=headers)
        return response.raise_for_status().json()

    return send_request


def list_numbers(body, product):
    return [item["number"] for item in body["items"] if item["product"] == product]


@pytest.mark.usefixtures("skyhawk")
class TestItems:
    def test_tail_number_lists_airframe_engine_and_listed_appliances(self, get_directives):
        body = get_directives()

        assert [list_numbers(body, product) for product in PRODUCTS] == [
            ["79-08-03", "2001-23-03"],
            ["96-09-10", "80-14-07"],
            [],
            ["96-09-06"],
        ]

    def test_directive_outside_the_serial_range_is_last_and_visible(self, get_directives):
        labels = [item["serialMatch"] for item in get_directives(headers={})["items"]]

        assert labels == ["all_serials", "out_of_range"]

    def test_airframe_serial_does_not_label_an_engine_directive(self, session, get_directives):
        applicability = "O-320-H2AD engines, serial numbers 101 through 5707."
        add_directive(
            session,
            "2020-01-01",
            kinds=["engine"],
            makes=["Lycoming Engines"],
            models=["O-320-H2AD", "172N"],
            applicability=applicability,
        )

        (item,) = [item for item in get_directives()["items"] if item["number"] == "2020-01-01"]

        assert (item["product"], item["serialMatch"]) == ("engine", "unknown")

    def test_aircraft_directive_that_lists_the_engine_is_under_engine(
        self, session, get_directives
    ):
        add_directive(session, "2020-01-01", makes=["Lycoming Engines"], models=["O-320-H2AD"])

        assert "2020-01-01" in list_numbers(get_directives(), "engine")

    def test_superseded_directive_is_omitted(self, session, get_directives):
        add_directive(session, "87-20-03", is_historical=True)

        assert "87-20-03" not in list_numbers(get_directives(), "airframe")

    def test_free_tier_gets_the_airframe_and_locked_counts(self, get_directives):
        body = get_directives(headers={}, categoryIds=["ignition-switches"])

        assert {item["product"] for item in body["items"]} == {"airframe"}
        assert [(body[name]["isLocked"], body[name]["directiveCount"]) for name in PRODUCTS] == [
            (False, 2),
            (True, 2),
            (True, 0),
            (True, 2),
        ]


@pytest.mark.usefixtures("skyhawk")
class TestEquipment:
    def test_registry_series_is_marked(self, get_directives):
        engine = get_directives()["engine"]

        assert (engine["source"], engine["isSeries"]) == ("registry", True)

    def test_exact_engine_sorts_the_series_and_hides_none(self, get_directives):
        body = get_directives(engineMake="Lycoming", engineModel="O-320-H2AD")

        assert list_numbers(body, "engine") == ["80-14-07", "96-09-10"]

    def test_different_engine_replaces_the_registry_engine(self, get_directives):
        body = get_directives(engineMake="Lycoming", engineModel="O-360-A4M")

        assert list_numbers(body, "engine") == ["97-15-11"]

    def test_chosen_propeller_adds_its_directives(self, get_directives):
        body = get_directives(propellerMake="McCauley", propellerModel="1C160/DTM7557")

        assert list_numbers(body, "propeller") == ["82-27-01"]

    def test_sr20_owner_who_chooses_ignition_switches_gets_93_05_06(self, session, get_directives):
        create_registration(session, "N20SR", model=create_model(session, "Cirrus", "SR20"))
        session.commit()

        body = get_directives("N20SR", categoryIds=["ignition-switches"])

        assert list_numbers(body, "appliance") == ["93-05-06"]

    def test_directive_in_a_category_and_on_the_model_list_appears_once(self, get_directives):
        assert list_numbers(get_directives(categoryIds=["air-filters"]), "appliance") == [
            "96-09-06"
        ]

    @pytest.mark.parametrize("params", [{"categoryIds": "unknown"}, {"engineModel": "O" * 81}])
    def test_invalid_equipment_is_refused(self, client, params):
        response = client.get("/aircraft/N12345/directives", params=params)

        assert response.status_code == 422
        assert response.json()["fieldErrors"].keys() == params.keys()


class TestStates:
    def test_missing_dataset_is_not_reported_as_no_match(self, session, get_directives):
        create_registration(session)
        session.commit()

        body = get_directives()

        assert {body[product]["state"] for product in PRODUCTS} == {"not_loaded"}

    @pytest.mark.usefixtures("skyhawk")
    @pytest.mark.parametrize(
        ("columns", "expected_states"),
        [
            ({}, ["no_match", "not_identified", "not_identified"]),
            ({"engine_type": "turbofan"}, ["no_match", "not_identified", "not_installed"]),
            (
                {"aircraft_type": "glider", "engine_type": None, "engine_count": None},
                ["no_match", "not_installed", "not_installed"],
            ),
            (
                {"engine_type": None, "engine_count": None},
                ["no_match", "not_identified", "not_identified"],
            ),
        ],
    )
    def test_states_of_an_unlisted_aircraft(
        self, session, get_directives, columns, expected_states
    ):
        create_registration(session, "N7", model=create_model(session, "Acme", "X-1", **columns))
        session.commit()

        body = get_directives("N7")

        assert [body[product]["state"] for product in PRODUCTS[:3]] == expected_states

    @pytest.mark.usefixtures("skyhawk")
    def test_homebuilt_is_marked_and_gets_its_engine_directives(self, session, get_directives):
        model = create_model(session, "Van's", "RV-7", certification="amateur_built")
        create_registration(session, "N7", model=model, engine=create_engine(session))
        session.commit()

        body = get_directives("N7")

        assert body["aircraft"]["certification"] == "amateur_built"
        assert list_numbers(body, "engine") == ["96-09-10", "80-14-07"]

    @pytest.mark.usefixtures("skyhawk")
    def test_model_id_uses_the_typical_engine_and_no_serial(self, session, get_directives):
        model = create_model(session, engine_code=create_engine(session).code)
        session.commit()

        body = get_directives(model.id)

        assert body["engine"]["source"] == "typical"
        assert "out_of_range" not in {item["serialMatch"] for item in body["items"]}

    def test_unknown_tail_number_is_not_found(self, client):
        assert client.get("/aircraft/N999ZZ/directives").status_code == 404
