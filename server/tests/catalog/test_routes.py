from datetime import timedelta

import pytest

from tests.aircraft.factories import create_model, create_registration


@pytest.fixture(autouse=True)
def registrations(session):
    create_registration(session, "N12345")
    create_model(session, "Beech", "B200")
    homebuilt = create_model(session, "Van's", "RV-7", year_from=2002, year_to=2025)
    create_registration(session, "N7RV", model=homebuilt)
    session.commit()


def create_trial_headers(client, clock):
    expiry_seconds = int((clock() + timedelta(days=7)).timestamp())
    response = client.post("/entitlements", json={"receipt": f"fake:trial:{expiry_seconds}"})
    return {"X-Entitlement": response.json()["token"]}


class TestAircraftDetail:
    def test_acceptance_check_1_has_model_engine_and_weights(self, client):
        body = client.get("/aircraft/N12345").json()

        assert body["model"] == "172N"
        assert (body["engine"], body["horsepower"]) == ("Lycoming O-320-H2AD", 160)
        assert (body["emptyWeightLb"], body["grossWeightLb"]) == (1430, 2300)

    def test_production_years_replace_the_years_of_the_fleet(self, client):
        body = client.get("/aircraft/cessna-172n").json()

        assert (body["yearFrom"], body["yearTo"], body["yearBasis"]) == (1977, 1980, "production")

    def test_model_in_production_has_no_last_year(self, client, session):
        create_model(session, "Cirrus", "SR22", year_from=2002, year_to=2012)
        session.commit()

        body = client.get("/aircraft/cirrus-sr22").json()

        assert (body["yearFrom"], body["yearTo"]) == (2001, None)

    def test_model_outside_the_catalog_has_only_registry_facts(self, client):
        body = client.get("/aircraft/N7RV").json()

        assert (body["grossWeightLb"], body["tcdsId"], body["sources"]) == (None, None, [])
        assert (body["yearFrom"], body["yearBasis"]) == (2002, "registered_fleet")

    def test_amateur_built_replica_has_no_certified_figures(self, client, session):
        create_registration(session, "N1X", certification="amateur_built")
        session.commit()

        body = client.get("/aircraft/N1X").json()

        assert (body["horsepower"], body["grossWeightLb"], body["tcdsId"]) == (None, None, None)


def test_search_result_has_production_years_and_horsepower(client):
    model = client.get("/search", params={"q": "cessna 172n"}).json()["models"][0]

    assert (model["yearFrom"], model["yearTo"], model["horsepower"]) == (1977, 1980, 160)


class TestTypeData:
    def test_free_tier_is_refused(self, client):
        response = client.get("/aircraft/N12345/type-data")

        assert (response.status_code, response.json()["code"]) == (403, "paid_tier_required")

    def test_acceptance_check_12_trial_started_8_days_ago_is_refused(self, client, clock):
        headers = create_trial_headers(client, clock)
        assert client.get("/aircraft/N12345/type-data", headers=headers).status_code == 200

        clock.advance_time(days=8)
        response = client.get("/aircraft/N12345/type-data", headers=headers)

        assert (response.status_code, response.json()["code"]) == (403, "paid_tier_required")

    def test_names_the_sheet_and_a_later_revision(self, client, paid_headers):
        body = client.get("/aircraft/N12345/type-data", headers=paid_headers).json()

        assert (body["tcdsId"], body["revision"]) == ("3A12", 86)
        assert body["revisionDate"] == "2021-07-21"
        assert body["laterRevision"]["revision"] == 89

    def test_lists_each_weight_with_its_condition(self, client, paid_headers):
        body = client.get("/aircraft/cessna-172n/type-data", headers=paid_headers).json()

        assert [(item["weightLb"], item["condition"]) for item in body["weightLimits"]] == [
            (2300, "Normal category, landplane"),
            (2000, "Utility category, landplane"),
            (2220, "Normal category, seaplane"),
        ]

    @pytest.mark.parametrize("aircraft_id", ["N7RV", "beech-b200", "N99999"])
    def test_aircraft_without_a_sheet_is_not_found(self, client, paid_headers, aircraft_id):
        response = client.get(f"/aircraft/{aircraft_id}/type-data", headers=paid_headers)

        assert response.status_code == 404


class TestPerformance:
    def test_lists_the_tables_in_the_order_of_a_flight(self, client):
        tables = client.get("/aircraft/N12345/performance").json()["tables"]

        kinds = [table["kind"] for table in tables]
        assert kinds == ["takeoff", "climb", "climb", "cruise", "landing"]

    def test_model_without_tables_has_an_empty_list(self, client):
        assert client.get("/aircraft/N7RV/performance").json()["tables"] == []

    def test_sibling_variant_does_not_inherit_tables(self, client, session):
        create_model(session, "Cessna", "172P")
        session.commit()

        assert client.get("/aircraft/cessna-172p/performance").json()["tables"] == []
