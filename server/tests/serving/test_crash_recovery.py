from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event

import httpx2
import pytest

from tailscope.clock import get_system_time
from tests.listings.factories import SellerClient

PUBLISHER_COUNT = 6
PUBLICATIONS_BEFORE_KILL = 12


class Publisher:
    """Records each step of publishing that the server has acknowledged."""

    def __init__(self, seller):
        self.seller = seller
        self.created_ids, self.photo_urls, self.published_ids = [], [], []
        self.kill_event = Event()

    def publish_until_disconnected(self):
        with suppress(httpx2.TransportError):
            while True:
                listing_id = self.seller.create_draft()
                self.created_ids.append(listing_id)
                self.photo_urls.append(self.seller.upload_photo(listing_id).json()["url"])
                self.seller.patch_listing(listing_id, state="active").raise_for_status()
                self.published_ids.append(listing_id)
                if len(self.published_ids) >= PUBLICATIONS_BEFORE_KILL:
                    self.kill_event.set()


@pytest.fixture
def headers(clock, sign_in):
    clock.now = get_system_time()
    return sign_in()


def test_kill_during_publishing_loses_nothing_acknowledged(run_server, settings, headers):
    with run_server(settings) as server, ThreadPoolExecutor(PUBLISHER_COUNT) as executor:
        publisher = Publisher(SellerClient(server.client, headers))
        for _ in range(PUBLISHER_COUNT):
            executor.submit(publisher.publish_until_disconnected)
        publisher.kill_event.wait(timeout=60)
        server.process.kill()

    with run_server(settings) as server:
        server.client.headers.update(headers)
        listings = server.client.get("/me/listings").json()
        # Also covers photos that were committed but not yet acknowledged.
        thumbnail_urls = filter(None, (listing["thumbnailUrl"] for listing in listings))
        photo_statuses = {
            server.client.get(url).status_code for url in [*publisher.photo_urls, *thumbnail_urls]
        }

    states_by_id = {listing["id"]: listing["state"] for listing in listings}
    assert states_by_id.keys() >= set(publisher.created_ids)
    assert {states_by_id[listing_id] for listing_id in publisher.published_ids} == {"active"}
    assert photo_statuses == {200}
