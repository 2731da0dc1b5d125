from typing import get_args

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tailscope.aircraft.models import RegistrationStatus
from tailscope.clock import get_system_time
from tests.aircraft.factories import create_model, create_registration


def search_aircraft(client, query, **parameters):
    return client.get("/search", params={"q": query, **parameters}).raise_for_status().json()


def list_model_ids(client, query):
    return [model["id"] for model in search_aircraft(client, query)["models"]]


def list_tail_numbers(body):
    return [registration["tailNumber"] for registration in body["registrations"]]


@pytest.mark.usefixtures("sample_registry")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("c172", "cessna-172n"),
        ("cessna172m", "cessna-172m"),
        ("172 s cessna", "cessna-172s"),
        ("15Om", "cessna-150m"),
        ("pa 28–181", "piper-pa28181"),
        ("SR 22", "cirrus-sr22"),
        ("cherokee 140", "piper-pa28140"),
        ("archer 2", "piper-pa28181"),
        ("kingair", "beech-b200"),
        ("beechcraft a36", "beech-a36"),
        ("textron 172s", "cessna-172s"),
        ("van’s rv7", "vans-rv7"),
        ("B738", "boeing-737800"),
        ("737-823", "boeing-737800"),
        ("1975 skyhawk", "cessna-172m"),
        ("’75 skyhawk", "cessna-172m"),
        ("piper cherokee archer ii", "piper-pa28181"),
        ("cessna 182p for sale", "cessna-182p"),
        ("bona", "beech-a36"),
        ("cesna 152", "cessna-152"),
        ("monoey", "mooney-m20j"),
        ("cirrus sr20 g6", "cirrus-sr20"),
    ],
)
def test_typed_model_ranks_first(client, query, expected):
    assert list_model_ids(client, query)[0] == expected


@pytest.mark.usefixtures("sample_registry")
@pytest.mark.parametrize(
    "query", ["piper skyhawk", "172 piper", "cessna 173", "%%", "c", " ", "N17", "78 ce"]
)
def test_query_matches_no_model(client, query):
    assert list_model_ids(client, query) == []


def test_models_rank_by_fleet_size(client, session):
    for model, registration_count in [("172M", 30), ("172N", 10), ("172S", 20)]:
        create_model(session, "Cessna", model, registration_count=registration_count)
    session.commit()

    assert list_model_ids(client, "172") == ["cessna-172m", "cessna-172s", "cessna-172n"]


@pytest.mark.parametrize(
    "query", ["N105AB", "n-105 ab", "105ab", "N1O5AB", " N–105AB ", "N105AB. "]
)
def test_typed_tail_number_is_found(client, session, query):
    create_registration(session, "N105AB")
    session.commit()

    assert list_tail_numbers(search_aircraft(client, query)) == ["N105AB"]


def test_one_off_homebuilt_is_found_only_by_its_tail_number(client, session):
    model = create_model(session, "Homebuilt", "Special", registration_count=1)
    create_registration(session, "N105AB", model=model)
    session.commit()

    assert search_aircraft(client, "N105AB")["registrations"][0]["model"]["id"] == model.id
    assert list_model_ids(client, "special") == []


def test_exact_tail_number_is_first_and_other_deregistered_aircraft_are_last(client, session):
    for tail_number in ("N17", "N170"):
        create_registration(session, tail_number, status="deregistered")
    for tail_number in ("N17A", "N18"):
        create_registration(session, tail_number)
    session.commit()

    assert list_tail_numbers(search_aircraft(client, "N17")) == ["N17", "N17A", "N170"]


@pytest.mark.usefixtures("sample_registry")
def test_counts_include_the_results_past_the_limit(client):
    body = search_aircraft(client, "172", limit=2)

    assert (len(body["models"]), body["modelCount"]) == (2, 3)
    assert (len(body["registrations"]), body["registrationCount"]) == (2, 4)


@pytest.mark.parametrize("parameters", [{"q": "x" * 101}, {"limit": 0}, {"limit": 501}])
def test_parameter_past_its_limit_is_refused(client, parameters):
    response = client.get("/search", params={"q": "172"} | parameters)

    assert (response.status_code, response.json()["fieldErrors"].keys()) == (422, parameters.keys())


def test_empty_database_is_reported_as_not_loaded(client):
    assert search_aircraft(client, "172")["dataset"]["state"] == "not_loaded"


@pytest.mark.usefixtures("sample_registry")
@settings(suppress_health_check=list(HealthCheck))
@given(query=st.text(max_size=100) | st.text("cesna 1720N-", max_size=100))
def test_any_text_is_answered(client, query):
    body = search_aircraft(client, query, limit=500)

    assert len(body["models"]) == body["modelCount"]


def test_popular_models_are_the_largest_fleet_of_each_family(client, session):
    create_model(session, "Cessna", "172M", family="Cessna 172", registration_count=30)
    create_model(session, "Cessna", "172N", family="Cessna 172", registration_count=20)
    create_model(session, "Cirrus", "SR22", registration_count=40)
    session.commit()

    models = client.get("/models/popular").json()["models"]

    assert [model["id"] for model in models] == ["cirrus-sr22", "cessna-172m"]


@pytest.mark.usefixtures("sample_registry")
def test_samples_include_every_documented_status(client, clock):
    clock.now = get_system_time()

    statuses = {
        registration["status"]
        for digit in range(1, 10)
        for registration in search_aircraft(client, f"N{digit}", limit=100)["registrations"]
    }

    assert statuses == set(get_args(RegistrationStatus)) - {"unknown"}
