"""Downloads reply pages from the DRS API into a directory."""

from datetime import UTC, datetime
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
from tailscope.directives.drs.documents import DOCUMENT_TYPES, DocumentType
from tailscope.directives.drs.pages import get_page_name, parse_page
from tailscope.settings import Settings


def create_client(settings: Settings) -> httpx2.Client:
    if settings.drs_api_key is None:
        raise DataImportError(
            "TAILSCOPE_DRS_API_KEY is not set. Set it, or read saved pages with --directory."
        )
    return httpx2.Client(
        base_url=settings.drs_url,
        headers={
            "x-api-key": settings.drs_api_key.get_secret_value().strip(),
            "User-Agent": settings.user_agent,
        },
        timeout=DOWNLOAD_TIMEOUT_SECONDS,
    )


@retry_download
def fetch_page(
    client: httpx2.Client, document_type: DocumentType, offset: int, modified_after: datetime | None
) -> bytes:
    # Most documents share one modification time, so only the offset can serve as the page cursor.
    parameters = {"offset": str(offset), "docLastModifiedDateSortOrder": "DESC"}
    if modified_after is not None:
        # DRS answers any other form with status 200 and no documents.
        timestamp = modified_after.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.000Z")
        parameters["docLastModifiedDate"] = timestamp

    request_name = f"The DRS request for {document_type} at offset {offset}"
    try:
        response = client.get(document_type, params=parameters)
    except httpx2.RequestError as error:
        raise TransientDownloadError(f"{request_name} failed: {type(error).__name__}.") from error

    failure = f"{request_name} returned status {response.status_code}."
    if is_transient_failure(response):
        raise TransientDownloadError(failure)
    if response.status_code == HTTPStatus.FORBIDDEN:
        raise DataImportError(f"{failure} Check TAILSCOPE_DRS_API_KEY: keys expire after a year.")
    if response.status_code != HTTPStatus.OK:
        raise DataImportError(f"{failure} {response.text:.200}")
    return response.content


def download_pages(
    settings: Settings,
    output_directory: Path,
    progress: Progress,
    *,
    modified_after: datetime | None,
) -> None:
    """Save every page of both document types. `modified_after=None` selects all documents."""
    with create_client(settings) as client:
        for document_type in DOCUMENT_TYPES:
            task_id = progress.add_task(f"Downloading {document_type}", total=None)
            offset = 0
            while True:
                content = fetch_page(client, document_type, offset, modified_after)
                summary = parse_page(content, document_type, offset).summary
                (output_directory / get_page_name(document_type, offset)).write_bytes(content)
                offset += summary.count
                progress.update(task_id, completed=offset, total=summary.total_count)
                if not summary.has_more_items:
                    break
