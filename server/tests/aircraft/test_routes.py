from datetime import timedelta

import pytest

from tests.aircraft.factories import create_engine, create_model, create_registration


@pytest.mark.parametrize("aircraft_id", ["N12345", "n-12345", "12345"])
def test_tail_number_returns_the_registration_and_its_model(client, session, aircraft_id):
    create_registration(session, engine=create_engine(session, name="Lycoming O-320 series"))
    session.commit()

    body = client.get(f"/aircraft/{aircraft_id}").json()

    assert (body["id"], body["modelId"]) == ("N12345", "cessna-172n")
    assert (body["make"], body["model"]) == ("Cessna", "172N")
    assert body["registryEngine"]["name"] == "Lycoming O-320 series"
    assert body["registration"]["serialNumber"] == "17270569"
    assert body["registration"]["modeSCode"] == "A061D9"
    assert body["dataset"]["state"] == "current"


def test_model_id_returns_the_model_without_a_registration(client, session):
    create_registration(session)
    session.commit()

    body = client.get("/aircraft/cessna-172n").json()

    assert (body["id"], body["registration"]) == ("cessna-172n", None)


def test_certification_of_the_registration_overrides_the_model(client, session):
    model = create_model(session, "Van's", "RV-12", certification="light_sport")
    create_registration(session, model=model, certification="amateur_built")
    session.commit()

    assert client.get("/aircraft/N12345").json()["certification"] == "amateur_built"


def test_unknown_tail_number_is_named_in_the_error(client):
    response = client.get("/aircraft/n999zz")

    assert response.status_code == 404
    assert response.json()["message"] == "N999ZZ is not in our copy of the FAA registry."


@pytest.mark.parametrize(("aircraft_id", "status_code"), [("cessna-999", 404), ("x" * 101, 422)])
def test_invalid_id_is_refused(client, aircraft_id, status_code):
    assert client.get(f"/aircraft/{aircraft_id}").status_code == status_code


@pytest.mark.parametrize(
    ("status", "days_since_expiration", "expected"),
    [("valid", 0, "valid"), ("valid", 1, "past_expiration"), ("revoked", 1, "revoked")],
)
def test_status_reflects_the_expiration_date(
    client, session, clock, status, days_since_expiration, expected
):
    expiration_date = clock().date() - timedelta(days=days_since_expiration)
    create_registration(session, status=status, expiration_date=expiration_date)
    session.commit()

    assert client.get("/aircraft/N12345").json()["registration"]["status"] == expected
