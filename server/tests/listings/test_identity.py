import pytest

from tests.aircraft.factories import create_model, create_registration


@pytest.fixture
def registry(session):
    skyhawk = create_model(session, "Cessna", "172N", family="Cessna 172", marketing_name="Skyhawk")
    create_model(session, "Cessna", "172S", family="Cessna 172", marketing_name="Skyhawk")
    create_model(session, "Piper", "PA-28-181")
    create_registration(session, "N12345", model=skyhawk)
    create_registration(session, "N54321", model=skyhawk, year=None)
    session.commit()


@pytest.mark.parametrize(
    ("make", "model", "expected_model_id", "expected_title"),
    [
        ("CESSNA", "172 n", "cessna-172n", "1978 Cessna 172N Skyhawk"),
        ("cessna", "172N Skyhawk", "cessna-172n", "1978 Cessna 172N Skyhawk"),
        ("piper", "pa28-181", "piper-pa28181", "1978 Piper PA-28-181"),
        ("Homebuilt", "Special", None, "1978 Homebuilt Special"),
    ],
)
def test_make_and_model_are_resolved(
    registry, seller, make, model, expected_model_id, expected_title
):
    listing = seller.post_listing(make=make, model=model).json()

    assert (listing["modelId"], listing["title"]) == (expected_model_id, expected_title)


@pytest.mark.parametrize("model", ["172", "Skyhawk"])
def test_tail_number_selects_the_variant(registry, seller, model):
    assert seller.post_listing(model=model, tailNumber="N12345").json()["modelId"] == "cessna-172n"


@pytest.mark.parametrize(
    ("overrides", "expected_fields", "expected_aircraft_id"),
    [
        ({}, [], "N12345"),
        ({"year": 1980}, ["year"], "N12345"),
        ({"model": "172S"}, ["model"], "cessna-172s"),
        ({"make": "Homebuilt", "model": "Special", "year": 1980}, ["model", "year"], None),
        ({"tailNumber": "N54321"}, [], "N54321"),
    ],
)
def test_listing_is_compared_with_the_registry(
    registry, seller, overrides, expected_fields, expected_aircraft_id
):
    listing = seller.post_listing(**{"tailNumber": "N12345"} | overrides).json()

    assert listing["registryCheck"]["mismatchedFields"] == expected_fields
    assert listing["aircraftId"] == expected_aircraft_id


def test_unregistered_tail_number_links_to_the_model(registry, seller):
    listing = seller.post_listing(tailNumber="N999").json()

    assert listing["registryCheck"]["registration"] is None
    assert listing["aircraftId"] == "cessna-172n"


def test_nothing_is_compared_before_the_registry_is_loaded(seller):
    assert seller.post_listing(tailNumber="N12345").json()["registryCheck"] is None
