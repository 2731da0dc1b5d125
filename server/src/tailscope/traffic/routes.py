from typing import Annotated, cast

from fastapi import APIRouter, Depends, Query, Request
from limits import RateLimitItemPerMinute

from tailscope.dependencies import AppRateLimiter, AppServices, ClientAddress
from tailscope.rate_limits import RateLimit
from tailscope.traffic.airports import find_airports
from tailscope.traffic.cache import MAX_RANGE_NM, TrafficCache, compute_stale_after_seconds
from tailscope.traffic.geometry import Position
from tailscope.traffic.schemas import AirportList, TrafficResponse
from tailscope.traffic.service import list_targets_in_range

DEFAULT_RANGE_NM = 10
MAX_QUERY_LENGTH = 100
# One scope polls 12 times a minute, so this allows 250 phones behind one address.
POLLS_PER_CLIENT = RateLimit(
    name="traffic_polls_per_client",
    rate=RateLimitItemPerMinute(3000),
    message="Too many traffic requests from this network. Try again in a minute.",
)

router = APIRouter(tags=["traffic"])


async def get_traffic_cache(request: Request) -> TrafficCache:
    return cast(TrafficCache, request.app.state.traffic_cache)


@router.get("/traffic")
async def get_traffic(
    cache: Annotated[TrafficCache, Depends(get_traffic_cache)],
    services: AppServices,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
    nm: Annotated[float, Query(gt=0, le=MAX_RANGE_NM)] = DEFAULT_RANGE_NM,
) -> TrafficResponse:
    rate_limiter.enforce_limit(POLLS_PER_CLIENT, client_address)
    center = Position(lat, lon)
    traffic = await cache.get_traffic(center, nm)
    snapshot = traffic.snapshot
    now = services.clock()
    return TrafficResponse(
        feed_status=traffic.status,
        server_time=now,
        updated_at=snapshot.updated_at if snapshot else None,
        stale_after_seconds=compute_stale_after_seconds(services.traffic_feed),
        attribution=services.traffic_feed.attribution,
        is_simulated=services.traffic_feed.is_simulated,
        targets=list_targets_in_range(snapshot, center, nm, now) if snapshot else [],
    )


@router.get("/airports")
def search_airports(q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]) -> AirportList:
    return AirportList(items=find_airports(q))
