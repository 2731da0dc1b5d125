"""The cache together with the real feed client, against a mock provider."""

import asyncio

import httpx2
import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import SecretStr
from sqlalchemy.orm import sessionmaker

from tailscope.traffic.cache import FEED_RADIUS_NM, MAX_RANGE_NM, TrafficCache, get_cell_center
from tailscope.traffic.geometry import Position, compute_distance_nm

SAN_FRANCISCO = Position(37.62, -122.38)
NEW_YORK = Position(40.64, -73.78)


@pytest.fixture
def create_cache(settings, clock, engine, traffic_provider):
    def create_cache(**setting_overrides):
        feed = traffic_provider.create_feed(settings, **setting_overrides)
        return TrafficCache(feed, clock, sessionmaker(engine))

    return create_cache


@pytest.fixture
def cache(create_cache):
    return create_cache()


def get_traffic(cache, center=SAN_FRANCISCO, range_nm=10):
    return asyncio.run(cache.get_traffic(center, range_nm))


def list_request_times(cache, provider, duration_seconds):
    """Poll every second, and return the seconds at which the provider received a request."""
    request_times = []
    for second in range(duration_seconds + 1):
        get_traffic(cache)
        if len(provider.requests) > len(request_times):
            request_times.append(second)
        provider.clock.advance_time(seconds=1)
    return request_times


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_cell_covers_the_longest_range_of_each_position_in_it(lat, lon):
    position = Position(lat, lon)

    assert compute_distance_nm(get_cell_center(position), position) + MAX_RANGE_NM < FEED_RADIUS_NM


def test_provider_receives_the_cell_instead_of_the_position(cache, traffic_provider):
    get_traffic(cache)

    assert traffic_provider.requests[0].url.path == "/v2/point/37.75/-122.25/80"


def test_request_has_the_product_user_agent(cache, traffic_provider):
    get_traffic(cache)

    assert traffic_provider.requests[0].headers["user-agent"].startswith("Tailscope/")


def test_request_has_the_configured_key(create_cache, traffic_provider):
    cache = create_cache(traffic_feed_key=SecretStr("test-key"), traffic_feed_key_header="api-auth")

    get_traffic(cache)

    assert traffic_provider.requests[0].headers["api-auth"] == "test-key"


def test_concurrent_clients_in_adjacent_cells_share_one_request(create_cache, traffic_provider):
    cache = create_cache(traffic_min_interval_seconds=0)
    centers = [Position(37.45 + index / 1000, -122.38) for index in range(200)]

    async def poll_concurrently():
        return await asyncio.gather(*(cache.get_traffic(center, 25) for center in centers))

    results = asyncio.run(poll_concurrently())

    assert {traffic.status for traffic in results} == {"live"}
    assert len(traffic_provider.requests) == 1


def test_requests_keep_the_minimum_interval(cache, traffic_provider):
    assert list_request_times(cache, traffic_provider, 30) == [0, 10, 20, 30]


def test_poll_just_before_the_interval_ends_waits_for_new_data(cache, clock, traffic_provider):
    get_traffic(cache)
    clock.advance_time(seconds=9.99)

    get_traffic(cache)

    assert len(traffic_provider.requests) == 2


def test_area_waiting_for_its_first_request_is_delayed(cache):
    get_traffic(cache, SAN_FRANCISCO)

    traffic = get_traffic(cache, NEW_YORK)

    assert (traffic.status, traffic.snapshot) == ("delayed", None)


def test_waiting_area_is_served_before_another_is_refreshed(cache, clock):
    get_traffic(cache, SAN_FRANCISCO)
    get_traffic(cache, NEW_YORK)
    clock.advance_time(seconds=10)

    get_traffic(cache, SAN_FRANCISCO)

    assert get_traffic(cache, NEW_YORK).status == "live"


@pytest.mark.parametrize(
    ("status_code", "headers", "expected_delay_seconds"),
    [
        (429, {"Retry-After": "30"}, 30),
        (429, {"Retry-After": "Sat, 09 Jan 2027 12:00:45 GMT"}, 45),
        (429, {"Retry-After": "soon"}, 60),
        (429, {"x-ratelimit-remaining": "0", "x-ratelimit-reset": "200"}, 200),
        (503, {"Retry-After": "120"}, 120),
        (403, {}, 900),
    ],
)
def test_refusal_delays_the_next_request(
    cache, traffic_provider, status_code, headers, expected_delay_seconds
):
    traffic_provider.failure = httpx2.Response(status_code, headers=headers)

    request_times = list_request_times(cache, traffic_provider, expected_delay_seconds)

    assert request_times == [0, expected_delay_seconds]


@pytest.mark.parametrize(
    ("remaining_count", "expected_delay_seconds"), [(400, 10), (30, 20), (5, 30), (0, 600)]
)
def test_quota_headers_pace_the_requests(
    cache, traffic_provider, remaining_count, expected_delay_seconds
):
    traffic_provider.headers = {
        "x-ratelimit-limit": "500, 500;w=86400",
        "x-ratelimit-remaining": str(remaining_count),
        "x-ratelimit-reset": "600",
    }

    request_times = list_request_times(cache, traffic_provider, expected_delay_seconds)

    assert request_times == [0, expected_delay_seconds]


def test_exhausted_quota_is_unavailable_once_the_data_expires(cache, clock, traffic_provider):
    traffic_provider.headers = {"x-ratelimit-remaining": "0", "x-ratelimit-reset": "3600"}
    get_traffic(cache)
    clock.advance_time(seconds=60)

    assert get_traffic(cache).status == "unavailable"


def test_repeated_failures_back_off(cache, traffic_provider):
    traffic_provider.failure = httpx2.Response(500)

    assert list_request_times(cache, traffic_provider, 200) == [0, 10, 20, 40, 80, 140, 200]


@pytest.mark.parametrize(
    "failure",
    [
        httpx2.Response(429, headers={"Retry-After": "30"}),
        httpx2.Response(403, json={"error": "Access requires approval."}),
        httpx2.Response(200, text="maintenance"),
        httpx2.ConnectError("connection refused"),
        TimeoutError(),
    ],
)
def test_failure_without_cached_data_is_unavailable(cache, traffic_provider, failure):
    traffic_provider.failure = failure

    assert get_traffic(cache).status == "unavailable"


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(10, "delayed"), (59, "delayed"), (60, "unavailable")]
)
def test_failure_serves_cached_data_until_it_expires(
    cache, clock, traffic_provider, age_seconds, expected
):
    get_traffic(cache)
    traffic_provider.failure = httpx2.Response(500)
    clock.advance_time(seconds=age_seconds)

    assert get_traffic(cache).status == expected


def test_feed_is_live_again_after_a_failure(cache, clock, traffic_provider):
    traffic_provider.failure = httpx2.Response(500)
    get_traffic(cache)
    traffic_provider.failure = None
    clock.advance_time(seconds=10)

    assert get_traffic(cache).status == "live"


def test_failure_log_has_no_position(cache, traffic_provider, caplog):
    traffic_provider.failure = httpx2.ConnectError("https://feed.test/v2/point/37.75/-122.25/80")

    get_traffic(cache)

    assert "ConnectError" in caplog.text
    assert "37.75" not in caplog.text
