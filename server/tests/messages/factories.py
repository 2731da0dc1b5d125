from contextlib import contextmanager
from uuid import uuid4

BUYER_EMAIL = "buyer@example.com"
FIRST_TEXT = "Is it still available?"


class MessagingClient:
    """Sends one signed-in user's requests."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers
        self.token = headers["Authorization"].removeprefix("Bearer ")

    def send_request(self, method, path, body=None):
        return self.client.request(method, path, json=body, headers=self.headers)

    def open_thread(self, listing):
        return self.send_request("POST", "/threads", {"listingId": listing.id})

    def start_thread(self, listing, text=FIRST_TEXT):
        thread_id = self.open_thread(listing).json()["id"]
        self.send_message(thread_id, text).raise_for_status()
        return thread_id

    def send_message(self, thread_id, text="Hello", client_id=None):
        body = {"clientId": str(client_id or uuid4()), "text": text}
        return self.send_request("POST", f"/threads/{thread_id}/messages", body)

    def mark_read(self, thread_id, message_id):
        body = {"messageId": message_id}
        return self.send_request("PUT", f"/threads/{thread_id}/read-position", body)

    def block_user(self, thread_id):
        return self.send_request("PUT", f"/threads/{thread_id}/block")

    def unblock_user(self, thread_id):
        return self.send_request("DELETE", f"/threads/{thread_id}/block")

    def report_thread(self, thread_id, reason="scam"):
        return self.send_request("POST", f"/threads/{thread_id}/reports", {"reason": reason})

    def get_thread(self, thread_id):
        return self.send_request("GET", f"/threads/{thread_id}").json()

    def list_threads(self):
        return self.send_request("GET", "/threads").json()["items"]

    def list_texts(self, thread_id):
        """Oldest first."""
        page = self.send_request("GET", f"/threads/{thread_id}/messages").json()
        return [message["text"] for message in reversed(page["items"])]

    def get_unread_count(self):
        return self.send_request("GET", "/threads/unread-count").json()["unreadCount"]

    @contextmanager
    def open_socket(self):
        with self.client.websocket_connect("/threads/events") as socket:
            socket.send_text(self.token)
            assert socket.receive_json() == {"type": "ready"}
            yield socket
