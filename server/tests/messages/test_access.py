from uuid import uuid4

import pytest

from tests.messages.factories import FIRST_TEXT

THREAD_REQUESTS = [
    ("GET", "/threads/{thread_id}", None),
    ("GET", "/threads/{thread_id}/messages", None),
    ("POST", "/threads/{thread_id}/messages", {"clientId": str(uuid4()), "text": "Hello"}),
    ("PUT", "/threads/{thread_id}/read-position", {"messageId": 1}),
    ("PUT", "/threads/{thread_id}/block", None),
    ("DELETE", "/threads/{thread_id}/block", None),
    ("POST", "/threads/{thread_id}/reports", {"reason": "scam"}),
]
INBOX_REQUESTS = [
    ("GET", "/threads", None),
    ("POST", "/threads", {"listingId": str(uuid4())}),
    ("GET", "/threads/unread-count", None),
]


def test_request_tables_cover_every_route(app):
    routes = {
        (method.upper(), path)
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path.startswith("/threads")
    }

    assert routes == {(method, path) for method, path, _ in THREAD_REQUESTS + INBOX_REQUESTS}


@pytest.mark.parametrize(("method", "path", "body"), THREAD_REQUESTS)
def test_another_user_is_refused_and_changes_nothing(
    seller, third_user, thread_id, method, path, body
):
    expected_thread = seller.get_thread(thread_id)

    response = third_user.send_request(method, path.format(thread_id=thread_id), body)

    assert response.status_code == 404
    assert seller.get_thread(thread_id) == expected_thread


def test_another_user_who_opens_the_listing_gets_an_empty_thread(third_user, listing, thread_id):
    thread = third_user.open_thread(listing).json()

    assert thread["id"] != thread_id
    assert third_user.list_texts(thread["id"]) == []


def test_another_users_inbox_is_empty(third_user, thread_id):
    assert (third_user.list_threads(), third_user.get_unread_count()) == ([], 0)


@pytest.mark.parametrize(("method", "path", "body"), THREAD_REQUESTS + INBOX_REQUESTS)
def test_route_requires_sign_in(client, method, path, body):
    assert client.request(method, path.format(thread_id=uuid4()), json=body).status_code == 401


@pytest.mark.parametrize("path", ["/threads", "/threads/{id}", "/threads/{id}/messages"])
def test_responses_hold_no_email_address(buyer, seller, thread_id, path):
    for participant in (buyer, seller):
        body = participant.send_request("GET", path.format(id=thread_id)).text

        assert FIRST_TEXT in body
        assert "@" not in body
