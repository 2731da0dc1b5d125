import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tailscope.messages import service
from tests.listings.factories import create_listing
from tests.messages.factories import FIRST_TEXT


def test_concurrent_retries_store_one_message(buyer, thread_id):
    client_id = uuid4()

    with ThreadPoolExecutor() as executor:
        responses = list(
            executor.map(lambda _: buyer.send_message(thread_id, "Again", client_id), range(6))
        )

    assert len({response.json()["id"] for response in responses}) == 1
    assert buyer.list_texts(thread_id) == [FIRST_TEXT, "Again"]


def test_client_ids_are_separate_per_sender(buyer, seller, thread_id):
    client_id = uuid4()

    buyer.send_message(thread_id, "Question", client_id)
    seller.send_message(thread_id, "Answer", client_id)

    assert buyer.list_texts(thread_id) == [FIRST_TEXT, "Question", "Answer"]


@pytest.mark.parametrize(
    "text",
    ["<b>'; DROP TABLE messages; --", "Line one\n\nLine two", "🛩" * 4000],
    ids=["markup", "lines", "longest"],
)
def test_text_is_trimmed_and_otherwise_unchanged(buyer, seller, thread_id, text):
    buyer.send_message(thread_id, f"  {text}\n")

    assert seller.list_texts(thread_id)[-1] == text


@pytest.mark.parametrize(
    "text", ["", " \n\t", "x" * 4001, "\ud83d"], ids=["empty", "blank", "long", "surrogate"]
)
def test_invalid_text_is_refused_at_its_field(client, buyer, thread_id, text):
    response = client.post(
        f"/threads/{thread_id}/messages",
        content=json.dumps({"clientId": str(uuid4()), "text": text}),
        headers=buyer.headers | {"Content-Type": "application/json"},
    )

    assert response.json()["fieldErrors"] == {"text": "Write a message of 1 to 4,000 characters."}


@pytest.mark.parametrize("value", [-1, 2**63])
def test_integer_out_of_range_is_refused(buyer, thread_id, value):
    responses = [
        buyer.send_request("GET", f"/threads?offset={value}"),
        buyer.send_request("GET", f"/threads/{thread_id}/messages?cursor={value}"),
        buyer.mark_read(thread_id, value),
    ]

    assert [response.status_code for response in responses] == [422] * 3


def test_new_message_does_not_shift_the_next_page(monkeypatch, buyer, thread_id):
    monkeypatch.setattr(service, "MESSAGE_PAGE_SIZE", 2)
    path = f"/threads/{thread_id}/messages"
    for text in ["2", "3", "4"]:
        buyer.send_message(thread_id, text)

    first_page = buyer.send_request("GET", path).json()
    buyer.send_message(thread_id, "5")
    last_page = buyer.send_request("GET", f"{path}?cursor={first_page['nextCursor']}").json()

    messages = first_page["items"] + last_page["items"]
    assert [message["text"] for message in messages] == ["4", "3", "2", FIRST_TEXT]
    assert last_page["nextCursor"] is None


def test_unread_counts_cover_incoming_messages_only(buyer, third_user, seller, listing, thread_id):
    buyer.send_message(thread_id)
    third_user.start_thread(listing)

    assert seller.get_thread(thread_id)["unreadCount"] == 2
    assert (seller.get_unread_count(), buyer.get_unread_count()) == (3, 0)


def test_reading_leaves_later_messages_and_other_threads_unread(buyer, third_user, seller, listing):
    other_thread_id = third_user.start_thread(listing)
    thread_id = buyer.start_thread(listing)
    seen_id = buyer.send_message(thread_id).json()["id"]
    buyer.send_message(thread_id)

    seller.mark_read(thread_id, seen_id)

    unread_counts = {thread["id"]: thread["unreadCount"] for thread in seller.list_threads()}
    assert unread_counts == {thread_id: 1, other_thread_id: 1}


def test_sender_cannot_mark_a_message_read_for_its_recipient(buyer, seller, thread_id):
    buyer.mark_read(thread_id, 1000)

    assert seller.get_unread_count() == 1


def test_messages_are_rate_limited(seller, thread_id):
    statuses = [seller.send_message(thread_id).status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]


def test_thread_starts_are_rate_limited_without_stopping_replies(session, buyer):
    thread_ids = [buyer.open_thread(create_listing(session)).json()["id"] for _ in range(31)]

    statuses = [buyer.send_message(thread_id).status_code for thread_id in thread_ids]

    assert statuses == [201] * 30 + [429]
    assert buyer.send_message(thread_ids[0]).status_code == 201
