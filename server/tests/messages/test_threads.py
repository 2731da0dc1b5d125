from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from tailscope.messages import inbox
from tailscope.messages.models import Message, Thread, ThreadAbuseReport, UserBlock
from tests.listings.factories import create_listing
from tests.messages.factories import FIRST_TEXT


def test_concurrent_openings_give_one_thread(buyer, listing):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(buyer.open_thread, [listing] * 6))

    assert len({response.json()["id"] for response in responses}) == 1


def test_each_listing_and_buyer_has_its_own_thread(session, buyer, third_user, seller, listing):
    buyer.start_thread(listing)
    buyer.start_thread(create_listing(session))
    third_user.start_thread(listing)

    assert len(seller.list_threads()) == 3


def test_seller_does_not_see_an_empty_thread(buyer, seller, listing):
    thread_id = buyer.open_thread(listing).json()["id"]

    assert seller.list_threads() == []
    assert seller.send_message(thread_id).status_code == 404


def test_seller_cannot_contact_their_own_listing(seller, listing):
    assert seller.open_thread(listing).status_code == 403


@pytest.mark.parametrize(
    ("state", "expected_status"), [("sold", 403), ("draft", 404), ("hidden", 404), ("removed", 404)]
)
def test_new_thread_requires_an_active_listing(session, buyer, state, expected_status):
    assert buyer.open_thread(create_listing(session, state=state)).status_code == expected_status


def test_first_message_requires_an_active_listing(session, buyer, listing):
    thread_id = buyer.open_thread(listing).json()["id"]
    listing.state = "hidden"
    session.commit()

    assert buyer.send_message(thread_id).status_code == 403


def test_thread_continues_after_the_sale(buyer, seller, listing, thread_id):
    seller.send_request("PATCH", f"/listings/{listing.id}", {"state": "sold"})

    assert buyer.open_thread(listing).json()["listing"]["state"] == "sold"
    assert buyer.send_message(thread_id).status_code == 201


def test_summary_describes_the_other_user_and_the_listing(seller, listing, thread_id):
    [thread] = seller.list_threads()

    assert thread["viewerRole"] == "seller"
    assert thread["otherUser"]["displayName"] == "Buyer"
    assert thread["listingTitle"] == "1978 Cessna 172N"
    assert thread["listing"]["priceUsd"] == 98_000
    assert thread["lastMessage"]["text"] == FIRST_TEXT
    assert thread["lastMessage"]["listingId"] == listing.id


def test_inbox_pages_by_latest_message(monkeypatch, session, clock, buyer, seller):
    monkeypatch.setattr(inbox, "THREAD_PAGE_SIZE", 2)
    thread_ids = []
    for _ in range(3):
        thread_ids.append(buyer.start_thread(create_listing(session)))
        clock.advance_time(minutes=1)
    seller.send_message(thread_ids[0])

    first_page = buyer.send_request("GET", "/threads").json()
    last_page = buyer.send_request("GET", f"/threads?offset={first_page['nextOffset']}").json()

    assert [thread["id"] for thread in first_page["items"]] == [thread_ids[0], thread_ids[2]]
    assert [thread["id"] for thread in last_page["items"]] == [thread_ids[1]]
    assert last_page["nextOffset"] is None


def test_unpublished_listing_and_its_edits_are_visible_to_the_seller_only(
    buyer, seller, listing, thread_id
):
    seller.send_request("PATCH", f"/listings/{listing.id}", {"state": "draft", "year": 1980})

    assert seller.get_thread(thread_id)["listingTitle"] == "1980 Cessna 172N"
    assert buyer.get_thread(thread_id)["listingTitle"] == "1978 Cessna 172N"
    assert buyer.get_thread(thread_id)["listing"] is None


def test_thread_outlives_its_listing(buyer, seller, listing, thread_id):
    seller.send_request("DELETE", f"/listings/{listing.id}")

    seller.send_message(thread_id, "It sold.")

    thread = buyer.get_thread(thread_id)
    assert (thread["listing"], thread["listingTitle"]) == (None, "1978 Cessna 172N")
    assert buyer.list_texts(thread_id) == [FIRST_TEXT, "It sold."]


@pytest.mark.parametrize("role", ["buyer", "seller"])
def test_account_deletion_removes_the_thread_and_its_rows(
    request, session, buyer, seller, thread_id, role
):
    seller.send_message(thread_id).raise_for_status()
    buyer.report_thread(thread_id).raise_for_status()
    buyer.block_user(thread_id).raise_for_status()

    request.getfixturevalue(role).send_request("DELETE", "/me")

    for table in (Thread, Message, UserBlock, ThreadAbuseReport):
        assert session.scalars(select(table)).all() == []


def test_account_deletion_keeps_other_buyers_threads(buyer, third_user, seller, listing, thread_id):
    other_thread_id = third_user.start_thread(listing)

    buyer.send_request("DELETE", "/me")

    assert [thread["id"] for thread in seller.list_threads()] == [other_thread_id]


def test_opening_threads_is_rate_limited_per_user(buyer, third_user, listing):
    statuses = [buyer.open_thread(listing).status_code for _ in range(201)]

    assert statuses == [200] * 200 + [429]
    assert third_user.open_thread(listing).status_code == 200
