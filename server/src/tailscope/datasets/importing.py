"""The error type, retry policy and command frame that the importers share."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

import httpx2
from rich.progress import Progress
from sqlalchemy.orm import Session
from tenacity import retry, retry_if_exception_type, stop_after_attempt, wait_exponential

from tailscope.console import exit_with_error, prepare_database, report_storage_errors
from tailscope.database import create_database_engine, truncate_reference_wal
from tailscope.settings import Settings

# The importers write to the same file, so one can wait for the other's whole transaction.
IMPORT_BUSY_TIMEOUT_SECONDS = 600
DOWNLOAD_TIMEOUT_SECONDS = 300


class DataImportError(Exception):
    """The source is unusable. The message names the cause for the operator."""


class TransientDownloadError(DataImportError):
    """A timeout, a connection failure, or status 429 or 5xx. retry_download retries it."""


def is_transient_failure(response: httpx2.Response) -> bool:
    return response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS


retry_download = retry(
    retry=retry_if_exception_type(TransientDownloadError),
    stop=stop_after_attempt(4),
    wait=wait_exponential(multiplier=2),
    reraise=True,
)


@contextmanager
def open_import(settings: Settings) -> Iterator[tuple[Session, Progress]]:
    """Commit when the block ends. On DataImportError, roll back and exit with its message.

    The transaction starts at the first write, so download before writing.
    """
    prepare_database(settings)
    engine = create_database_engine(
        settings.data_directory, busy_timeout_seconds=IMPORT_BUSY_TIMEOUT_SECONDS
    )
    try:
        with (
            report_storage_errors("Import failed"),
            Progress() as progress,
            Session(engine) as session,
            session.begin(),
        ):
            yield session, progress
    except DataImportError as error:
        exit_with_error(f"Import failed: {error}\nThe previous data remains in service.")
    finally:
        truncate_reference_wal(engine)
        engine.dispose()
