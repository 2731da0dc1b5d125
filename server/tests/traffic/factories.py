"""Builders of readsb records, and a provider that answers the real feed client in process."""

import asyncio
import json

import httpx2

from tailscope.traffic.readsb_feed import ReadsbFeed

CENTER_LAT, CENTER_LON = 37.62, -122.38
FEED_URL = "https://feed.test/v2/point/{lat}/{lon}/{radius_nm}"


def build_record(**overrides):
    """An override of None omits the key, as readsb does for an unknown value."""
    record = {
        "hex": "a061d9",
        "flight": "N12345  ",
        "t": "C172",
        "category": "A1",
        "lat": CENTER_LAT,
        "lon": CENTER_LON,
        "alt_baro": 2500,
        "gs": 96.4,
        "track": 118.5,
        "baro_rate": 512,
        "seen": 0.1,
        "seen_pos": 1,
    } | overrides
    return {key: value for key, value in record.items() if value is not None}


def build_body(records, now):
    return json.dumps({"ac": records, "msg": "No error", "now": now.timestamp() * 1000}).encode()


class MockProvider:
    def __init__(self, clock):
        self.clock = clock
        self.records = [build_record()]
        self.headers = {}
        # A response to return, or an exception to raise, instead of the records.
        self.failure = None
        self.requests = []

    def create_feed(self, settings, **overrides):
        feed_settings = settings.model_copy(update={"traffic_feed_url": FEED_URL} | overrides)
        return ReadsbFeed(feed_settings, self.clock, httpx2.MockTransport(self.handle_request))

    async def handle_request(self, request):
        self.requests.append(request)
        # Yields to the event loop, as a network request does.
        await asyncio.sleep(0)
        if isinstance(self.failure, Exception):
            raise self.failure
        content = build_body(self.records, self.clock())
        return self.failure or httpx2.Response(200, content=content, headers=self.headers)
