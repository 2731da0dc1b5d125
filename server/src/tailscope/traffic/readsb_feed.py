"""The HTTP client for a readsb-format feed."""

import asyncio
from contextlib import suppress
from datetime import datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from urllib.parse import urlsplit

import httpx2

from tailscope.clock import Clock
from tailscope.settings import ServerSettings
from tailscope.traffic.feed import FeedError, FeedReply
from tailscope.traffic.geometry import Position
from tailscope.traffic.readsb_format import parse_snapshot

DEFAULT_FEED_URL = "https://api.adsb.lol/v2/point/{lat}/{lon}/{radius_nm}"
# Shorter than the app's 10 s timeout, so that the app receives the feed status.
TIMEOUT_SECONDS = 6
RATE_LIMIT_DELAY_SECONDS = 60
# Providers block an address that keeps repeating a rejected request.
REJECTION_DELAY_SECONDS = 15 * 60
MAX_DELAY_SECONDS = 24 * 60 * 60
LOW_QUOTA_REQUEST_COUNT = 100
# The app extrapolates for 30 s. A longer interval would spend the quota on unusable data.
MAX_PACING_DELAY_SECONDS = 30


class ReadsbFeed:
    is_simulated = False

    def __init__(
        self,
        settings: ServerSettings,
        clock: Clock,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._url_template = settings.traffic_feed_url or DEFAULT_FEED_URL
        self._clock = clock
        self._transport = transport
        self._headers = {"User-Agent": settings.user_agent}
        if api_key := settings.traffic_feed_key:
            self._headers[settings.traffic_feed_key_header] = api_key.get_secret_value()
        self.attribution = settings.traffic_feed_attribution or get_attribution(self._url_template)
        self.min_interval_seconds = settings.traffic_min_interval_seconds

    async def fetch_traffic(self, center: Position, radius_nm: int) -> FeedReply:
        url = self._url_template.format(lat=center.lat, lon=center.lon, radius_nm=radius_nm)
        try:
            async with (
                asyncio.timeout(TIMEOUT_SECONDS),
                httpx2.AsyncClient(transport=self._transport, timeout=None) as client,
            ):
                response = await client.get(url, headers=self._headers)
        except (httpx2.HTTPError, TimeoutError) as error:
            raise FeedError(type(error).__name__) from error

        received_at = self._clock()
        if not response.is_success:
            raise FeedError(
                f"expected status 200, got {response.status_code}",
                retry_after_seconds=compute_retry_delay_seconds(response, received_at),
            )
        return FeedReply(
            snapshot=parse_snapshot(response.content, received_at),
            quota_delay_seconds=compute_quota_delay_seconds(response.headers),
        )


def get_attribution(url_template: str) -> str:
    """Other hosts are not named, because the host can be the operator's private receiver."""
    is_adsb_lol = (urlsplit(url_template).hostname or "").endswith(".adsb.lol")
    return "adsb.lol contributors (ODbL)" if is_adsb_lol else "ADS-B feed"


def compute_retry_delay_seconds(response: httpx2.Response, now: datetime) -> float:
    requested_delay_seconds = max(
        parse_retry_after_seconds(response.headers.get("retry-after", ""), now),
        compute_quota_delay_seconds(response.headers),
    )
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return requested_delay_seconds or RATE_LIMIT_DELAY_SECONDS
    if response.is_server_error:
        return requested_delay_seconds
    return max(requested_delay_seconds, REJECTION_DELAY_SECONDS)


def parse_retry_after_seconds(value: str, now: datetime) -> float:
    """RFC 9110 section 10.2.3: a number of seconds or an HTTP date. Any other value gives 0."""
    delay_seconds = parse_header_number(value) or 0
    with suppress(ValueError):
        delay_seconds = parsedate_to_datetime(value).timestamp() - now.timestamp()
    return min(delay_seconds, MAX_DELAY_SECONDS)


def compute_quota_delay_seconds(headers: httpx2.Headers) -> float:
    remaining_count = parse_header_number(headers.get("x-ratelimit-remaining", ""))
    reset_seconds = parse_header_number(headers.get("x-ratelimit-reset", ""))
    if reset_seconds is None or remaining_count is None:
        return 0
    if remaining_count == 0:
        return min(reset_seconds, MAX_DELAY_SECONDS)
    if remaining_count <= LOW_QUOTA_REQUEST_COUNT:
        return min(reset_seconds / remaining_count, MAX_PACING_DELAY_SECONDS)
    return 0


def parse_header_number(value: str) -> float | None:
    return float(value) if value.isdecimal() else None
