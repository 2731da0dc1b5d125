"""Downloads the archive from the FAA."""

from http import HTTPStatus
from pathlib import Path

import httpx2
from rich.progress import Progress

from tailscope.datasets.importing import (
    DOWNLOAD_TIMEOUT_SECONDS,
    DataImportError,
    TransientDownloadError,
    is_transient_failure,
    retry_download,
)
from tailscope.settings import Settings

ZIP_SIGNATURE = b"PK\x03\x04"
# The archive has about 75 MB.
MAX_ARCHIVE_BYTES = 1024**3


def validate_status(response: httpx2.Response) -> None:
    message = f"{response.url} answered HTTP {response.status_code}."
    if is_transient_failure(response):
        raise TransientDownloadError(message)
    if response.status_code == HTTPStatus.FORBIDDEN:
        raise DataImportError(
            f"{message} The FAA refuses some User-Agent values: set TAILSCOPE_USER_AGENT, or "
            "download the archive in a browser and pass --archive."
        )
    if not response.is_success:
        raise DataImportError(message)


def save_response(response: httpx2.Response, path: Path, progress: Progress) -> None:
    total_bytes = int(response.headers.get("Content-Length", 0)) or None
    task = progress.add_task("Downloading the archive", total=total_bytes)
    with path.open("wb") as file:
        for chunk in response.iter_bytes():
            progress.advance(task, file.write(chunk))
            if file.tell() > MAX_ARCHIVE_BYTES:
                raise DataImportError(f"The download exceeds {MAX_ARCHIVE_BYTES:,} bytes.")


@retry_download
def download_archive(settings: Settings, path: Path, progress: Progress) -> None:
    url = settings.registry_url
    try:
        with httpx2.stream(
            "GET",
            url,
            headers={"User-Agent": settings.user_agent},
            timeout=DOWNLOAD_TIMEOUT_SECONDS,
            follow_redirects=True,
        ) as response:
            validate_status(response)
            save_response(response, path, progress)
    except httpx2.RequestError as error:
        raise TransientDownloadError(f"The download of {url} failed: {error}") from error
    with path.open("rb") as file:
        first_bytes = file.read(20)
    if not first_bytes.startswith(ZIP_SIGNATURE):
        raise DataImportError(f"{url} did not send a ZIP archive: it starts with {first_bytes!r}.")
