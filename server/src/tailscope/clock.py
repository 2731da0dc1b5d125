"""The time source. It is a service so that tests can set the time."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
