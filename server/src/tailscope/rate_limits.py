"""Moving-window rate limits, counted in the memory of the server process."""

import math
import time
from dataclasses import dataclass

from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from tailscope.errors import RateLimitedError


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    rate: RateLimitItem
    message: str


class RateLimiter:
    def __init__(self) -> None:
        self._limiter = MovingWindowRateLimiter(MemoryStorage())

    def enforce_limit(self, limit: RateLimit, key: str) -> None:
        """Count one request for `key`, or raise RateLimitedError if it exceeds `limit`."""
        if self._limiter.hit(limit.rate, limit.name, key):
            return
        reset_time = self._limiter.get_window_stats(limit.rate, limit.name, key).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        raise RateLimitedError(limit.message, retry_after_seconds=retry_after_seconds)
