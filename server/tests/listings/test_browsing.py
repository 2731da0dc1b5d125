from datetime import timedelta

import pytest

from tests.aircraft.factories import create_model
from tests.listings.factories import create_listing


@pytest.fixture
def listings(session, clock):
    """Four active listings, newest first, and two that are not for sale."""
    create_model(session, "Cessna", "172N", family="Cessna 172", marketing_name="Skyhawk")
    create_model(session, "Cessna", "172S", family="Cessna 172")
    create_model(session, "Piper", "PA-28-181", family="Piper PA-28")
    create_listing(session, state="sold")
    create_listing(session, state="draft")
    rows = [
        ("Cessna", "172N", 1978, 98_000),
        ("Cessna", "172S", 2004, 210_000),
        ("Piper", "PA-28-181", 1981, 89_000),
        ("Homebuilt", "Special", 1995, 30_000),
    ]
    return [
        create_listing(
            session,
            make=make,
            model=model,
            year=year,
            price_usd=price_usd,
            published_at=clock() - timedelta(microseconds=index),
        )
        for index, (make, model, year, price_usd) in enumerate(rows)
    ]


def get_page(client, **params):
    return client.get("/listings", params=params).raise_for_status().json()


@pytest.mark.parametrize(
    ("params", "expected_years"),
    [
        ({}, [1978, 2004, 1981, 1995]),
        ({"make": " ", "model": ""}, [1978, 2004, 1981, 1995]),
        ({"sort": "price_ascending"}, [1995, 1981, 1978, 2004]),
        ({"sort": "price_descending"}, [2004, 1978, 1981, 1995]),
        ({"make": " CESSNA "}, [1978, 2004]),
        ({"make": "Cessna", "model": "172n"}, [1978]),
        ({"model": "172"}, [1978, 2004]),
        ({"model": "pa28 181"}, [1981]),
        ({"make": "homebuilt", "model": "special"}, [1995]),
        ({"make": "Piper Aircraft Inc"}, [1981]),
        ({"make": "%"}, []),
        ({"minPriceUsd": 89_000, "maxPriceUsd": 98_000}, [1978, 1981]),
        ({"minYear": 1981, "maxYear": 1995}, [1981, 1995]),
    ],
)
def test_filters_and_sorting(client, listings, params, expected_years):
    page = get_page(client, **params)

    assert [item["year"] for item in page["items"]] == expected_years
    assert page["totalCount"] == len(expected_years)


@pytest.mark.parametrize("sort", ["newest", "price_ascending", "price_descending"])
def test_pages_cover_equal_sort_values_once(client, session, listings, sort):
    for _ in range(4):
        create_listing(session)

    pages = [get_page(client, sort=sort, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_page(client, sort=sort, limit=2, cursor=cursor))

    assert len(pages) == 4
    assert [item for page in pages for item in page["items"]] == get_page(client, sort=sort)[
        "items"
    ]


def test_changes_before_the_cursor_do_not_shift_the_next_page(client, session, listings):
    cursor = get_page(client, limit=2)["nextCursor"]
    session.delete(listings[1])
    create_listing(session)
    create_listing(session)

    assert [item["year"] for item in get_page(client, cursor=cursor)["items"]] == [1981, 1995]


@pytest.mark.parametrize(
    "params", [{"cursor": "x"}, {"limit": 101}, {"minPriceUsd": 10**30}, {"sort": "oldest"}]
)
def test_invalid_parameter_is_named(client, params):
    assert client.get("/listings", params=params).json()["fieldErrors"].keys() == params.keys()


def test_facets_count_active_listings(client, listings):
    facets = client.get("/listings/facets").json()

    assert [(facet["make"], facet["listingCount"]) for facet in facets["makes"]] == [
        ("Cessna", 2),
        ("Homebuilt", 1),
        ("Piper", 1),
    ]
    assert [
        (item["model"], item["isFamily"], item["listingCount"]) for item in facets["models"]
    ] == [
        ("172", True, 2),
        ("172N", False, 1),
        ("172S", False, 1),
        ("Special", False, 1),
        ("PA-28-181", False, 1),
    ]


def test_only_a_model_facet_has_a_marketing_name(client, listings):
    facets = client.get("/listings/facets").json()

    cessna_facets = [facets["makes"][0], *facets["models"][:2]]
    assert [facet["marketingName"] for facet in cessna_facets] == [None, None, "Skyhawk"]


def test_summaries_omit_listings_that_are_not_public(client, session):
    ids = [
        create_listing(session, state=state).id for state in ("active", "sold", "draft", "hidden")
    ]

    summaries = client.get("/listings/summaries", params={"ids": ids}).json()

    assert sorted(summary["state"] for summary in summaries) == ["active", "sold"]
