import pytest

from tailscope.messages import websocket


def receive_close_code(socket):
    frame = socket.receive()
    assert frame["type"] == "websocket.close"
    return frame["code"]


def test_message_reaches_every_socket_of_both_participants(buyer, seller, thread_id):
    with (
        seller.open_socket() as phone,
        seller.open_socket() as tablet,
        buyer.open_socket() as buyer_socket,
    ):
        message = buyer.send_message(thread_id).json()

        events = [socket.receive_json() for socket in (phone, tablet, buyer_socket)]

    assert events == [{"type": "message", "message": message}] * 3


def test_another_user_receives_only_their_own_events(buyer, third_user, listing, thread_id):
    with third_user.open_socket() as socket:
        buyer.send_message(thread_id, "Private")
        third_user.start_thread(listing, "Own")

        assert socket.receive_json()["message"]["text"] == "Own"


def test_reading_notifies_the_readers_devices(seller, thread_id):
    with seller.open_socket() as socket:
        seller.mark_read(thread_id, 1)

        assert socket.receive_json() == {"type": "change"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/threads/{thread_id}/block"),
        ("DELETE", "/threads/{thread_id}/block"),
        ("PATCH", "/listings/{listing_id}"),
        ("DELETE", "/listings/{listing_id}"),
        ("DELETE", "/me"),
    ],
)
def test_change_notifies_the_other_participant(buyer, seller, listing, thread_id, method, path):
    with buyer.open_socket() as socket:
        seller.send_request(method, path.format(thread_id=thread_id, listing_id=listing.id), {})

        assert socket.receive_json() == {"type": "change"}


@pytest.mark.parametrize("frame", [{"text": "invalid"}, {"text": "é"}, {"bytes": b"\xff"}])
def test_invalid_token_closes_the_socket(client, frame):
    with client.websocket_connect("/threads/events") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(socket) == 4401


def test_socket_without_a_token_frame_times_out(monkeypatch, client, buyer):
    monkeypatch.setattr(websocket, "TOKEN_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect(f"/threads/events?token={buyer.token}") as socket:
        assert receive_close_code(socket) == 4401


def test_no_message_is_delivered_after_sign_out(buyer, seller, thread_id):
    with seller.open_socket() as socket:
        seller.send_request("DELETE", "/auth/session")
        buyer.send_message(thread_id)

        assert receive_close_code(socket) == 4401


def test_account_deletion_closes_the_socket(buyer):
    with buyer.open_socket() as socket:
        buyer.send_request("DELETE", "/me")

        assert receive_close_code(socket) == 4401


def test_idle_socket_gets_heartbeats_until_its_session_expires(monkeypatch, clock, buyer):
    monkeypatch.setattr(websocket, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with buyer.open_socket() as socket:
        assert socket.receive_json() == {"type": "heartbeat"}
        clock.advance_time(days=181)

        frames = (socket.receive() for _ in range(500))
        assert next(frame["code"] for frame in frames if "code" in frame) == 4401


def test_socket_past_the_limit_is_refused(monkeypatch, client, buyer):
    monkeypatch.setattr(websocket, "MAX_SOCKETS_PER_USER", 1)

    with buyer.open_socket(), client.websocket_connect("/threads/events") as socket:
        socket.send_text(buyer.token)

        assert receive_close_code(socket) == 4429


def test_disconnection_ends_the_subscription(app, seller, listing):
    broker = app.state.event_broker
    with seller.open_socket():
        assert broker.count_subscriptions(listing.seller_id) == 1

    assert broker.count_subscriptions(listing.seller_id) == 0
