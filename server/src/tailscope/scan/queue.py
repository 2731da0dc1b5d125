"""Bounds the memory and the threads that scans use."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore, Lock

from tailscope.errors import UnavailableError

# Includes the running scan. Each one occupies one of the 40 threads that all routes share.
MAX_PENDING_SCAN_COUNT = 8


class ScannerBusyError(UnavailableError):
    code = "scanner_busy"


class ScanQueue:
    def __init__(self, capacity: int = MAX_PENDING_SCAN_COUNT) -> None:
        self._slots = BoundedSemaphore(capacity)
        self._engine_lock = Lock()

    @contextmanager
    def lock_engine(self) -> Iterator[None]:
        """Block until no other scan runs. Raise ScannerBusyError at once if the queue is full."""
        if not self._slots.acquire(blocking=False):
            raise ScannerBusyError("A lot of people are scanning right now. Try again in a moment.")
        try:
            with self._engine_lock:
                yield
        finally:
            self._slots.release()
