from functools import partial

import pytest

from tests.aircraft.factories import create_model, create_registration


@pytest.fixture
def registry(session):
    create_variant = partial(
        create_model,
        session,
        "Cessna",
        family="Cessna 172",
        marketing_name="Skyhawk",
        registration_count=100,
    )
    create_variant("172", year_from=1955, year_to=1959)
    skyhawk = create_variant("172N", year_from=1976, year_to=1980)
    create_variant("172S", year_from=1998, year_to=2026)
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


@pytest.mark.parametrize("model", ["172", "Skyhawk", "172 Skyhawk", "C172", "Skyhawk II"])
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


@pytest.mark.parametrize(("year", "expected_aircraft_id"), [(1957, "cessna-172"), (1978, None)])
def test_family_name_links_to_the_first_model_only_in_its_years(
    registry, seller, year, expected_aircraft_id
):
    listing = seller.post_listing(model="172 Skyhawk", year=year).json()

    assert listing["aircraftId"] == expected_aircraft_id


@pytest.mark.parametrize(("tail_number", "expected_aircraft_id"), [("N18", "N18"), (None, None)])
def test_informal_registry_name_is_not_taken_as_the_variant(
    registry, session, seller, tail_number, expected_aircraft_id
):
    create_cub = partial(create_model, session, "Piper", family="Piper PA-18")
    create_cub("PA-18 Super Cub", registration_count=1)
    variant = create_cub("PA-18-150", marketing_name="Super Cub", registration_count=2000)
    create_registration(session, "N18", model=variant)
    session.commit()

    response = seller.post_listing(make="Piper", model="PA-18 Super Cub", tailNumber=tail_number)

    assert response.json()["aircraftId"] == expected_aircraft_id


def test_unregistered_tail_number_links_to_the_model(registry, seller):
    listing = seller.post_listing(tailNumber="N999").json()

    assert listing["registryCheck"]["registration"] is None
    assert listing["aircraftId"] == "cessna-172n"


def test_nothing_is_compared_before_the_registry_is_loaded(seller):
    assert seller.post_listing(tailNumber="N12345").json()["registryCheck"] is None
