from uuid import uuid4

import pytest

from tailscope.listings.models import Listing
from tailscope.listings.routes import router
from tests.images import encode_blank_image
from tests.listings.factories import SELLER_EMAIL, build_listing_body, create_listing

LISTING_ID = "00000000-0000-4000-8000-000000000001"
REPORT_ROUTE = ("POST", "/listings/{listing_id}/reports")
SELLER_REQUESTS = {
    ("POST", "/listings"): {"json": build_listing_body(id=LISTING_ID, priceUsd=1)},
    ("PATCH", "/listings/{listing_id}"): {"json": {"state": "draft", "photoIds": []}},
    ("DELETE", "/listings/{listing_id}"): {},
    ("PUT", "/listings/{listing_id}/photos/{photo_id}"): {"files": {"image": encode_blank_image()}},
}


def send_seller_request(client, method, path, headers):
    url = path.format(listing_id=LISTING_ID, photo_id=uuid4())
    return client.request(method, url, headers=headers, **SELLER_REQUESTS[method, path])


def test_every_write_route_has_an_access_test():
    write_routes = {
        (method, route.path)
        for route in router.routes
        for method in route.methods - {"GET", "HEAD"}
    }

    assert write_routes == {*SELLER_REQUESTS, REPORT_ROUTE}


def test_acceptance_check_11_another_user_cannot_edit_a_listing(client, session, sign_in):
    url = f"/listings/{create_listing(session).id}"

    response = client.patch(url, json={"priceUsd": 1}, headers=sign_in("other@example.com"))

    assert response.status_code == 403
    assert client.get(url).json()["priceUsd"] == 98_000


@pytest.mark.parametrize(("method", "path"), list(SELLER_REQUESTS))
@pytest.mark.parametrize("state", ["active", "draft"])
def test_another_users_write_is_refused(client, session, sign_in, seller, method, path, state):
    create_listing(session, id=LISTING_ID, state=state)
    expected = seller.get_listing(LISTING_ID)

    response = send_seller_request(client, method, path, sign_in("other@example.com"))

    assert response.status_code == 403
    assert seller.get_listing(LISTING_ID) == expected


@pytest.mark.parametrize(("method", "path"), list(SELLER_REQUESTS))
def test_write_requires_sign_in(client, session, method, path):
    create_listing(session, id=LISTING_ID)

    assert send_seller_request(client, method, path, {}).status_code == 401


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [("active", 200), ("sold", 200), ("draft", 404), ("hidden", 404), ("removed", 404)],
)
def test_visibility_of_a_listing_and_its_photos(
    client, session, sign_in, seller, state, expected_status
):
    listing = seller.publish_listing()
    session.get(Listing, listing["id"]).state = state
    session.commit()
    other_headers = sign_in("other@example.com")

    for url in [f"/listings/{listing['id']}", listing["photos"][0]["url"], listing["thumbnailUrl"]]:
        assert client.get(url).status_code == expected_status
        assert client.get(url, headers=other_headers).status_code == expected_status
        assert client.get(url, headers=seller.headers).status_code == 200


def test_malformed_id_is_not_found(client):
    assert client.get("/listings/00000000-00").status_code == 404


def test_own_listings_exclude_other_sellers(client, session, seller):
    own_listing = create_listing(session, state="draft")
    create_listing(session, "other@example.com")

    listings = client.get("/me/listings", headers=seller.headers).json()

    assert [listing["id"] for listing in listings] == [own_listing.id]


@pytest.mark.parametrize(
    "url", ["/listings", f"/listings/{LISTING_ID}", f"/listings/summaries?ids={LISTING_ID}"]
)
def test_seller_email_is_not_exposed(client, session, url):
    create_listing(session, id=LISTING_ID)

    body = client.get(url).text

    assert LISTING_ID in body
    assert SELLER_EMAIL not in body
