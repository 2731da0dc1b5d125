"""Limits how many requests have a database session at once. The others wait in arrival order.

A route holds SQLite's write lock until FastAPI has validated its response, which takes one of the
40 pooled threads. If writers that wait for the lock had every thread, all of them would time out.
The two limits therefore add up to fewer than 40.
"""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from typing import cast

from fastapi import Request

# Reads are CPU-bound. More threads only compete for the GIL, also with the holder of the lock.
MAX_READ_SESSION_COUNT = 2
# These requests also wait for the mail server, the scanner or the image encoder.
MAX_WRITE_SESSION_COUNT = 24


class SessionLimiter:
    def __init__(self) -> None:
        self._read_semaphore = Semaphore(MAX_READ_SESSION_COUNT)
        self._write_semaphore = Semaphore(MAX_WRITE_SESSION_COUNT)

    def get_semaphore(self, method: str) -> Semaphore:
        return self._read_semaphore if method == "GET" else self._write_semaphore


async def acquire_session_slot(request: Request) -> AsyncIterator[None]:
    limiter = cast(SessionLimiter, request.app.state.session_limiter)
    async with limiter.get_semaphore(request.method):
        yield
