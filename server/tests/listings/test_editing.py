from uuid import uuid4

import pytest

from tailscope.listings import service
from tests.listings.factories import create_listing


def test_published_listing_is_listed_without_an_account(client, seller):
    listing = seller.publish_listing()

    (item,) = client.get("/listings").json()["items"]
    assert (item["id"], item["title"]) == (listing["id"], "1978 Cessna 172N")
    assert client.get(item["thumbnailUrl"]).headers["content-type"] == "image/jpeg"


def test_acceptance_check_9_publishing_without_a_photo_is_blocked(seller):
    listing_id = seller.create_draft()

    response = seller.patch_listing(listing_id, state="active")

    assert (response.status_code, response.json()["message"]) == (422, "Add at least one photo")
    assert seller.get_listing(listing_id)["state"] == "draft"


def test_repeated_publish_creates_one_listing_with_one_photo(client, seller):
    listing_id, photo_id = str(uuid4()), str(uuid4())

    for _ in range(2):
        seller.post_listing(id=listing_id).raise_for_status()
        seller.upload_photo(listing_id, photo_id=photo_id).raise_for_status()
        seller.patch_listing(listing_id, photoIds=[photo_id], state="active").raise_for_status()

    listings = client.get("/me/listings", headers=seller.headers).json()
    assert [(item["state"], item["photoCount"]) for item in listings] == [("active", 1)]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("year", 1903, 1903),
        ("year", 2028, 2028),
        ("priceUsd", 1, 1),
        ("priceUsd", 100_000_000, 100_000_000),
        ("totalTimeHr", 0, 0),
        ("engineTimeHr", None, None),
        pytest.param("description", "x" * 20, "x" * 20, id="shortest-description"),
        pytest.param("description", "🛩" * 5000, "🛩" * 5000, id="longest-description"),
        ("location", "  Bend,\n OR ", "Bend, OR"),
        ("tailNumber", " n-172 ab", "N172AB"),
        ("tailNumber", " ", None),
    ],
)
def test_valid_value_is_stored(seller, field, value, expected):
    created = seller.post_listing(**{field: value})
    updated = seller.patch_listing(seller.create_draft(), **{field: value})

    assert created.json()[field] == updated.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_text"),
    [
        ("year", 1902, "from 1903"),
        ("year", 2029, "1903 to 2028"),
        ("year", 10**30, "1903 to 2028"),
        ("priceUsd", 0, "$1 to $100,000,000"),
        ("priceUsd", 100_000_001, "$1 to $100,000,000"),
        ("priceUsd", 10.5, "whole dollars"),
        ("totalTimeHr", -1, "hours from 0"),
        ("engineTimeHr", "nan", "hours from 0"),
        pytest.param("description", "x" * 19 + " ", "20 to 5,000", id="short-description"),
        pytest.param("description", "x" * 5001, "20 to 5,000", id="long-description"),
        ("make", " ", "Enter a make"),
        pytest.param("model", "x" * 81, "up to 80", id="long-model"),
        ("tailNumber", "G-ABCD", "US tail number"),
    ],
)
def test_invalid_value_is_refused_at_its_field(seller, field, value, expected_text):
    created = seller.post_listing(**{field: value})
    updated = seller.patch_listing(seller.create_draft(), **{field: value})

    assert created.status_code == updated.status_code == 422
    assert expected_text in created.json()["fieldErrors"][field]
    assert expected_text in updated.json()["fieldErrors"][field]


def test_update_leaves_other_fields_unchanged(seller):
    listing = seller.publish_listing()

    seller.patch_listing(listing["id"], priceUsd=90_000, make=None)

    assert seller.get_listing(listing["id"]) == listing | {"priceUsd": 90_000}


@pytest.mark.parametrize(
    ("state", "requested_state", "expected_status", "expected_state"),
    [
        ("draft", "active", 200, "active"),
        ("draft", "sold", 422, "draft"),
        ("active", "sold", 200, "sold"),
        ("active", "draft", 200, "draft"),
        ("active", "hidden", 422, "active"),
        ("sold", "active", 200, "active"),
        ("hidden", "active", 403, "hidden"),
        ("hidden", "draft", 403, "hidden"),
        ("removed", "active", 403, "removed"),
    ],
)
def test_state_transition(session, seller, state, requested_state, expected_status, expected_state):
    listing = create_listing(session, state=state)

    assert seller.patch_listing(listing.id, state=requested_state).status_code == expected_status
    assert seller.get_listing(listing.id)["state"] == expected_state


def test_republishing_keeps_the_publication_time(seller, clock):
    listing = seller.publish_listing()
    seller.patch_listing(listing["id"], state="draft")
    clock.advance_time(days=1)

    republished = seller.patch_listing(listing["id"], state="active").json()

    assert republished["publishedAt"] == listing["publishedAt"]


def test_listing_count_per_seller_is_limited(client, seller, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTINGS_PER_SELLER", 2)

    assert [seller.post_listing().status_code for _ in range(3)] == [201, 201, 403]
    assert len(client.get("/me/listings", headers=seller.headers).json()) == 2
