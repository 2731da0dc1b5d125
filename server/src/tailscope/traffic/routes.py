from typing import Annotated, cast

from fastapi import APIRouter, Depends, Query, Request
from limits import RateLimitItemPerMinute

from tailscope.dependencies import (
    AppRateLimiter,
    AppServices,
    ClientAddress,
    CurrentTime,
    DatabaseSession,
)
from tailscope.rate_limits import RateLimit
from tailscope.traffic.airports import find_airports
from tailscope.traffic.cache import (
    MAX_RANGE_NM,
    AreaTraffic,
    TrafficCache,
    compute_stale_after_seconds,
)
from tailscope.traffic.geometry import Position
from tailscope.traffic.schemas import AirportList, TrafficResponse
from tailscope.traffic.service import list_targets

DEFAULT_RANGE_NM = 10
MAX_QUERY_LENGTH = 100
# One scope polls 12 times a minute, so this allows 250 phones behind one address.
TRAFFIC_RATE_LIMIT = RateLimit(
    name="traffic",
    rate=RateLimitItemPerMinute(3000),
    message="Too many traffic requests from this network. Try again in a minute.",
)

router = APIRouter(tags=["traffic"])


async def get_center(
    lat: Annotated[float, Query(ge=-90, le=90)], lon: Annotated[float, Query(ge=-180, le=180)]
) -> Position:
    return Position(lat, lon)


async def get_range_nm(
    nm: Annotated[float, Query(gt=0, le=MAX_RANGE_NM)] = DEFAULT_RANGE_NM,
) -> float:
    return nm


Center = Annotated[Position, Depends(get_center)]
RangeNm = Annotated[float, Depends(get_range_nm)]


async def load_area_traffic(
    request: Request,
    center: Center,
    range_nm: RangeNm,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> AreaTraffic:
    """A coroutine, so that clients waiting for the feed do not occupy the thread pool."""
    rate_limiter.enforce_limit(TRAFFIC_RATE_LIMIT, client_address)
    return await cast(TrafficCache, request.app.state.traffic_cache).get_traffic(center, range_nm)


@router.get("/traffic")
def get_traffic(
    center: Center,
    range_nm: RangeNm,
    traffic: Annotated[AreaTraffic, Depends(load_area_traffic)],
    services: AppServices,
    session: DatabaseSession,
    now: CurrentTime,
) -> TrafficResponse:
    feed = services.traffic_feed
    snapshot = traffic.snapshot
    targets = []
    if snapshot:
        targets = list_targets(session, snapshot, center=center, range_nm=range_nm, now=now)
    return TrafficResponse(
        feed_status=traffic.status,
        server_time=now,
        updated_at=snapshot.updated_at if snapshot else None,
        stale_after_seconds=compute_stale_after_seconds(feed),
        attribution=feed.attribution,
        is_simulated=feed.is_simulated,
        targets=targets,
    )


@router.get("/airports")
def search_airports(q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]) -> AirportList:
    return AirportList(items=find_airports(q))
