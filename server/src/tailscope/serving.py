"""The implementation of `tailscope serve`."""

import gc
import logging
import sqlite3
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

import uvicorn
from fastapi import FastAPI

from tailscope.app import create_app
from tailscope.console import exit_with_error, prepare_database, report_storage_errors
from tailscope.indexes import maintain_indexes
from tailscope.logs import configure_logging
from tailscope.mail import list_smtp_errors
from tailscope.messages.websocket import MAX_FRAME_BYTES
from tailscope.scan.ocr import load_engine
from tailscope.scheduler import create_scheduler
from tailscope.services import create_production_services
from tailscope.settings import ServerSettings

logger = logging.getLogger(__name__)

LOCK_FILE_NAME = "serve.lock"
# Longer than a reverse proxy keeps an idle connection, so that it never reuses a closing one.
KEEP_ALIVE_TIMEOUT_SECONDS = 180
# The SQLite driver releases the GIL for each row, and then waits up to this long for a busy thread.
# At Python's default of 5 ms, reading a few thousand rows under load takes seconds.
GIL_SWITCH_INTERVAL_SECONDS = 0.0005


@contextmanager
def lock_data_directory(data_directory: Path) -> Iterator[None]:
    """Exit if another server has the lock.

    A second server would repeat the daily imports and the traffic requests, count the rate limits
    separately, and deliver no live messages to the first one's clients.
    """
    with report_storage_errors(f"Cannot use the data directory {data_directory}"):
        data_directory.mkdir(parents=True, exist_ok=True)
        # SQLite's file lock works on every platform and ends with the process, even a killed one.
        connection = sqlite3.connect(data_directory / LOCK_FILE_NAME, timeout=0)
    with closing(connection):
        try:
            connection.execute("BEGIN EXCLUSIVE")
        except sqlite3.OperationalError:
            exit_with_error(f"Another `tailscope serve` is using {data_directory}. Stop it first.")
        yield


def preload_scanner() -> None:
    try:
        load_engine()
    except ImportError as error:
        logger.error("Scans will fail. On Linux, install libGL and GLib. The cause: %s", error)


def serve_app(app: FastAPI, *, host: str, port: int) -> None:
    """The port opens once the indexes are built, so any reply to /health means ready."""
    sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
    with maintain_indexes(app.state.session_factory):
        # Otherwise each full collection traverses the indexes, and stalls every request meanwhile.
        gc.freeze()
        logger.info("Serving on %s port %d", host, port)
        uvicorn.run(
            app,
            host=host,
            port=port,
            # Overrides WEB_CONCURRENCY, which hosting platforms set.
            workers=1,
            # At the info level uvicorn logs query strings.
            log_level="warning",
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
            ws_max_size=MAX_FRAME_BYTES,
        )


def run_serve_command(settings: ServerSettings, *, host: str, port: int) -> None:
    if smtp_errors := list_smtp_errors(settings):
        exit_with_error("\n".join(smtp_errors))
    configure_logging()
    with lock_data_directory(settings.data_directory):
        if settings.smtp_host is None:
            logger.warning("TAILSCOPE_SMTP_HOST is not set, so nobody can sign in")
        prepare_database(settings)
        preload_scanner()
        app = create_app(settings, create_production_services(settings))
        scheduler = create_scheduler(settings)
        scheduler.start()
        try:
            serve_app(app, host=host, port=port)
        finally:
            scheduler.shutdown(wait=False)
