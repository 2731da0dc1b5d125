"""Shares feed requests between clients, and keeps them within the provider's limits."""

import asyncio
import logging
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session, sessionmaker

from tailscope.clock import Clock
from tailscope.traffic.feed import MAX_POSITION_AGE, FeedError, Snapshot, TrafficFeed
from tailscope.traffic.geometry import Position, compute_distance_nm
from tailscope.traffic.schemas import FeedStatus
from tailscope.traffic.service import join_registrations

logger = logging.getLogger(__name__)

CELL_SIZE_DEG = 0.5
MAX_RANGE_NM = 55
# MAX_RANGE_NM plus a cell's half diagonal (at most 21.3 NM), so one request serves every range.
FEED_RADIUS_NM = 80
# Shorter than the app's 5 s poll, so that each poll can return new data.
CACHE_LIFETIME = timedelta(seconds=4)
# A cell leaves the queue when its clients have missed three polls.
QUEUE_TIMEOUT = timedelta(seconds=15)
# A poll that is this early for the next feed request waits for it, instead of missing it by 5 s.
MAX_WAIT_SECONDS = 0.5
BASE_STALE_SECONDS = 15
MAX_STALE_SECONDS = 30
MIN_BACKOFF_SECONDS = 5
MAX_BACKOFF_SECONDS = 60


@dataclass(frozen=True, kw_only=True)
class CacheEntry:
    snapshot: Snapshot
    fetched_at: datetime


@dataclass(frozen=True, kw_only=True)
class AreaTraffic:
    status: FeedStatus
    snapshot: Snapshot | None


def get_cell_center(position: Position) -> Position:
    def round_to_center(degrees: float, limit: int) -> float:
        center = (math.floor(degrees / CELL_SIZE_DEG) + 0.5) * CELL_SIZE_DEG
        return min(center, limit - CELL_SIZE_DEG / 2)

    return Position(round_to_center(position.lat, 90), round_to_center(position.lon, 180))


def compute_stale_after_seconds(feed: TrafficFeed) -> float:
    return min(BASE_STALE_SECONDS + feed.min_interval_seconds, MAX_STALE_SECONDS)


class TrafficCache:
    """Sends one feed request at a time. Grid cells that need data are served in queue order."""

    def __init__(
        self, feed: TrafficFeed, clock: Clock, session_factory: sessionmaker[Session]
    ) -> None:
        self._feed = feed
        self._clock = clock
        self._session_factory = session_factory
        self._lock = asyncio.Lock()
        self._entries: dict[Position, CacheEntry] = {}
        # The time of each waiting cell's latest client request, in order of the first request.
        self._queue: dict[Position, datetime] = {}
        self._next_request_at = clock()
        self._backoff_seconds = 0

    async def get_traffic(self, center: Position, range_nm: float) -> AreaTraffic:
        # A client that has data does not wait for another client's feed request.
        if not (self._lock.locked() and self._find_entry(center, range_nm)):
            async with self._lock:
                await self._refresh_area(center, range_nm)
        entry = self._find_entry(center, range_nm)
        snapshot = entry.snapshot if entry else None
        return AreaTraffic(status=self._get_status(snapshot), snapshot=snapshot)

    def _find_entry(self, center: Position, range_nm: float) -> CacheEntry | None:
        """Return the newest entry that covers the whole range, which can be an adjacent cell's."""
        now = self._clock()
        covering_entries = (
            entry
            for cell, entry in self._entries.items()
            if now - entry.snapshot.updated_at < MAX_POSITION_AGE
            and compute_distance_nm(cell, center) + range_nm <= FEED_RADIUS_NM
        )
        return max(covering_entries, key=lambda entry: entry.fetched_at, default=None)

    async def _refresh_area(self, center: Position, range_nm: float) -> None:
        now = self._clock()
        entry = self._find_entry(center, range_nm)
        if entry and now - entry.fetched_at < CACHE_LIFETIME:
            return
        self._evict_expired(now)
        self._queue[get_cell_center(center)] = now
        wait_seconds = (self._next_request_at - now).total_seconds()
        if wait_seconds <= MAX_WAIT_SECONDS:
            await asyncio.sleep(wait_seconds)
            cell = next(iter(self._queue))
            del self._queue[cell]
            await self._fetch_cell(cell)

    def _evict_expired(self, now: datetime) -> None:
        self._queue = {
            cell: requested_at
            for cell, requested_at in self._queue.items()
            if now - requested_at < QUEUE_TIMEOUT
        }
        self._entries = {
            cell: entry
            for cell, entry in self._entries.items()
            if now - entry.fetched_at < MAX_POSITION_AGE
        }

    async def _fetch_cell(self, cell: Position) -> None:
        self._next_request_at = self._clock() + timedelta(seconds=self._feed.min_interval_seconds)
        try:
            reply = await self._feed.fetch_traffic(cell, FEED_RADIUS_NM)
        except FeedError as error:
            self._backoff_seconds = min(
                max(2 * self._backoff_seconds, MIN_BACKOFF_SECONDS), MAX_BACKOFF_SECONDS
            )
            delay_seconds = max(error.retry_after_seconds, self._backoff_seconds)
            logger.warning("Traffic feed failed: %s. Backing off for %d s", error, delay_seconds)
        else:
            self._backoff_seconds = 0
            delay_seconds = reply.quota_delay_seconds
            snapshot = await asyncio.to_thread(self._join_registrations, reply.snapshot)
            self._entries[cell] = CacheEntry(snapshot=snapshot, fetched_at=self._clock())
        retry_time = self._clock() + timedelta(seconds=delay_seconds)
        self._next_request_at = max(self._next_request_at, retry_time)

    def _join_registrations(self, snapshot: Snapshot) -> Snapshot:
        with self._session_factory() as session:
            return join_registrations(session, snapshot)

    def _get_status(self, snapshot: Snapshot | None) -> FeedStatus:
        now = self._clock()
        has_failed = self._backoff_seconds > 0
        if snapshot is None:
            is_suspended = self._next_request_at - now > MAX_POSITION_AGE
            return "unavailable" if has_failed or is_suspended else "delayed"
        age_seconds = (now - snapshot.updated_at).total_seconds()
        is_stale = age_seconds >= compute_stale_after_seconds(self._feed)
        return "delayed" if has_failed or is_stale else "live"
