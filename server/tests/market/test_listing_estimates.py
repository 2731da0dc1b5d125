from datetime import timedelta

import pytest

from tests.aircraft.factories import create_registration
from tests.listings.factories import SELLER_EMAIL, SellerClient, create_listing

pytestmark = pytest.mark.usefixtures("comparables")


def list_estimates(client, listing):
    """Return the listing's estimate from each route that has one."""
    page_items = client.get("/listings").json()["items"]
    return [
        client.get(f"/listings/{listing.id}/market-value").json()["estimate"],
        client.get(f"/listings/{listing.id}").json()["marketEstimate"],
        next(item["marketEstimate"] for item in page_items if item["id"] == listing.id),
    ]


def get_medians_and_counts(client, listing):
    estimates = list_estimates(client, listing)
    return {(estimate["medianUsd"], estimate["comparableCount"]) for estimate in estimates}


def test_acceptance_check_10_three_comparables_give_their_median(client, session):
    listing = create_listing(session, price_usd=94_000)

    assert get_medians_and_counts(client, listing) == {(100_000, 3)}


@pytest.mark.parametrize("year", [1978, 1999])
@pytest.mark.parametrize("offset_days", [-1, 1])
def test_another_listing_of_the_same_aircraft_is_excluded(
    client, session, clock, year, offset_days
):
    listing = create_listing(session, tail_number="N1")
    published_at = clock.now + timedelta(days=offset_days)
    create_listing(
        session, tail_number="N1", year=year, price_usd=70_000, published_at=published_at
    )

    assert get_medians_and_counts(client, listing) == {(100_000, 3)}


def test_a_model_identified_by_its_tail_number_is_compared_with_that_model(client, session):
    create_registration(session, "N12345")
    listing = create_listing(session, model="Skyhawk", tail_number="N12345")

    assert get_medians_and_counts(client, listing) == {(100_000, 3)}


def test_a_listing_with_two_others_has_no_estimate(client, comparables):
    assert list_estimates(client, comparables[0]) == [None, None, None]


def test_a_price_below_the_comparable_range_is_not_compared(client, session):
    listing = create_listing(session, price_usd=1)

    assert client.get(f"/listings/{listing.id}").json()["marketEstimate"] is None


def test_a_price_change_updates_the_other_listings(client, session, sign_in, comparables):
    listing = create_listing(session)
    list_estimates(client, listing)

    SellerClient(client, sign_in(SELLER_EMAIL)).patch_listing(comparables[1].id, priceUsd=110_000)

    assert get_medians_and_counts(client, listing) == {(110_000, 3)}


def test_only_the_seller_can_value_a_draft(client, session, sign_in):
    path = f"/listings/{create_listing(session, state='draft').id}/market-value"

    assert client.get(path, headers=sign_in("buyer@example.com")).status_code == 404
    assert client.get(path, headers=sign_in(SELLER_EMAIL)).status_code == 200
