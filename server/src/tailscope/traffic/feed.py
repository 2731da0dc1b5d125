"""The interface of a traffic feed."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from tailscope.traffic.geometry import Position
from tailscope.traffic.schemas import TrafficTarget

MAX_POSITION_AGE = timedelta(seconds=60)


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    updated_at: datetime
    targets: list[TrafficTarget]


@dataclass(frozen=True, kw_only=True)
class FeedReply:
    snapshot: Snapshot
    quota_delay_seconds: float = 0
    """The delay before the next request that the provider's quota requires."""


class FeedError(Exception):
    """A failed request. The message is logged, so it must not contain the URL or a position."""

    def __init__(self, message: str, *, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class TrafficFeed(Protocol):
    attribution: str
    is_simulated: bool
    min_interval_seconds: float

    async def fetch_traffic(self, center: Position, radius_nm: int) -> FeedReply:
        """Return the traffic within `radius_nm` of `center`, or raise FeedError."""
