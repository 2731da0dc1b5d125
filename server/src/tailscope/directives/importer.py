"""Imports directives from the DRS API or from saved reply pages, in the caller's transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from rich.progress import Progress
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from tailscope.datasets.importing import DataImportError
from tailscope.datasets.models import Dataset
from tailscope.datasets.service import lock_datasets, record_import
from tailscope.directives.drs.documents import (
    DOCUMENT_TYPES,
    FINAL_RULES,
    NOTE_NUMBER,
    convert_document,
)
from tailscope.directives.drs.download import download_pages
from tailscope.directives.drs.pages import read_pages
from tailscope.directives.keyword_index import rebuild_keyword_index
from tailscope.directives.models import Directive
from tailscope.directives.supersedure import resolve_supersedure
from tailscope.settings import Settings

# Covers documents that DRS modified while the previous import was reading its pages.
INCREMENTAL_OVERLAP = timedelta(hours=1)


@dataclass
class DocumentListing:
    """What the pages of one import contained."""

    ids: list[str] = field(default_factory=list)
    # Of final rules only: a later emergency directive does not make the final rules more recent.
    modification_times: list[datetime] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class ImportResult:
    read_count: int
    row_count: int


def upsert_directives(session: Session, rows: Sequence[dict[str, Any]]) -> None:
    if not rows:
        return
    statement = insert(Directive)
    new_values = {name: statement.excluded[name] for name in rows[0]}
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=[Directive.id], set_=new_values), rows
    )


def rebuild_derived_data(session: Session) -> None:
    resolve_supersedure(session)
    rebuild_keyword_index(session)


def upsert_pages(session: Session, directory: Path, progress: Progress) -> DocumentListing:
    listing = DocumentListing()
    for document_type in DOCUMENT_TYPES:
        for page in read_pages(directory, document_type, progress):
            documents = [document for document in page if document.number != NOTE_NUMBER]
            upsert_directives(session, [convert_document(document) for document in documents])
            listing.ids += [document.guid for document in documents]
            if document_type == FINAL_RULES:
                listing.modification_times += [
                    document.modified_at for document in documents if document.modified_at
                ]
    return listing


def delete_unlisted_directives(session: Session, listed_ids: set[str]) -> None:
    for directive_id in set(session.scalars(select(Directive.id))) - listed_ids:
        session.execute(delete(Directive).where(Directive.id == directive_id))


def import_pages(
    session: Session,
    directory: Path,
    progress: Progress,
    *,
    min_row_count: int,
    now: datetime,
    previous_cursor: datetime | None = None,
    is_download: bool = False,
) -> ImportResult:
    """Import a full listing, or the changes since `previous_cursor`."""
    lock_datasets(session)
    previous_dataset = session.get(Dataset, "directives")
    if previous_dataset is not None and previous_dataset.is_sample:
        session.execute(delete(Directive))

    listing = upsert_pages(session, directory, progress)
    listed_ids = set(listing.ids)
    # A repeated document can mean that the order shifted between pages and skipped another one.
    # Such a listing deletes nothing and does not advance the cursor, so the next run repeats it.
    is_listing_stable = len(listed_ids) == len(listing.ids)
    if previous_cursor is None:
        if len(listed_ids) < min_row_count:
            raise DataImportError(
                f"The source has {len(listed_ids)} directives, expected at least {min_row_count} "
                "(TAILSCOPE_DIRECTIVES_MIN_ROW_COUNT)."
            )
        if is_listing_stable:
            delete_unlisted_directives(session, listed_ids)

    # A time in the future would make later incremental imports skip every change before it.
    past_times = [
        time for time in [*listing.modification_times, previous_cursor] if time and time <= now
    ]
    if not past_times:
        raise DataImportError(
            f"No final rule has a docLastModifiedDate before {now:%Y-%m-%d %H:%M}."
        )
    last_modified_at = max(past_times)

    task_id = progress.add_task("Indexing", total=None)
    rebuild_derived_data(session)
    progress.update(task_id, completed=1, total=1)

    row_count = session.scalars(select(func.count()).select_from(Directive)).one()
    record_import(
        session,
        "directives",
        source_date=last_modified_at.date(),
        row_count=row_count,
        now=now,
        # Saved pages can hold excerpts, so the first download after them is a full one.
        sync_cursor=last_modified_at if is_download and is_listing_stable else previous_cursor,
    )
    return ImportResult(read_count=len(listed_ids), row_count=row_count)


def get_sync_cursor(session: Session, now: datetime) -> datetime | None:
    """Return the time after which to request changes, or None if a full import is due."""
    dataset = session.get(Dataset, "directives")
    # DRS's date filter omits deleted and undated documents, so each month's first run is full.
    if dataset is None or f"{dataset.imported_at:%Y-%m}" != f"{now:%Y-%m}":
        return None
    return dataset.sync_cursor


def import_directives(
    session: Session,
    settings: Settings,
    progress: Progress,
    *,
    directory: Path | None,
    now: datetime,
) -> ImportResult:
    """Import the saved pages in `directory`, or download from DRS if it is None."""
    min_row_count = settings.directives_min_row_count
    if directory is not None:
        return import_pages(session, directory, progress, min_row_count=min_row_count, now=now)

    cursor = get_sync_cursor(session, now)
    with TemporaryDirectory(prefix="tailscope-directives-") as download_directory:
        modified_after = cursor - INCREMENTAL_OVERLAP if cursor else None
        download_pages(settings, Path(download_directory), progress, modified_after=modified_after)
        return import_pages(
            session,
            Path(download_directory),
            progress,
            min_row_count=min_row_count,
            now=now,
            previous_cursor=cursor,
            is_download=True,
        )
