"""Builds the in-memory indexes before a request needs them."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from threading import Event, Thread

from sqlalchemy.orm import Session, sessionmaker

from tailscope.aircraft.search.service import model_index_cache
from tailscope.directives.matching.loading import get_directives_by_category, get_index
from tailscope.directives.research.caches import fill_caches_once
from tailscope.directives.search import index_cache
from tailscope.directives.service import graph_cache
from tailscope.traffic.airports import load_airport_index

logger = logging.getLogger(__name__)

# Imports run in other processes, so the server polls for their results.
POLL_INTERVAL_SECONDS = 1

INDEX_GETTERS: list[Callable[[Session], object]] = [
    model_index_cache.get_value,
    get_index,
    index_cache.get_value,
    graph_cache.get_value,
    get_directives_by_category,
    fill_caches_once,
]


def build_outdated_indexes(session_factory: sessionmaker[Session]) -> None:
    with session_factory() as session:
        for get_value in INDEX_GETTERS:
            get_value(session)


def poll_for_imports(session_factory: sessionmaker[Session], stop_event: Event) -> None:
    while not stop_event.wait(POLL_INTERVAL_SECONDS):
        try:
            build_outdated_indexes(session_factory)
        except Exception:
            logger.exception("Rebuilding the in-memory indexes failed")


@contextmanager
def maintain_indexes(session_factory: sessionmaker[Session]) -> Iterator[None]:
    """Build every index on entry, and again in a background thread after each import."""
    load_airport_index()
    build_outdated_indexes(session_factory)
    stop_event = Event()
    thread = Thread(target=poll_for_imports, args=[session_factory, stop_event])
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()
