"""Replaces the registry tables inside the caller's transaction."""

import sys
from collections.abc import Iterable
from datetime import datetime
from itertools import islice
from pathlib import Path
from tempfile import TemporaryDirectory

from rich.progress import Progress
from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from tailscope.aircraft.importer.archive import get_release_date, open_archive, read_records
from tailscope.aircraft.importer.download import download_archive
from tailscope.aircraft.importer.identification import UNKNOWN_MODEL
from tailscope.aircraft.importer.layouts import ENGINE_LAYOUT, MODEL_LAYOUT, FileLayout
from tailscope.aircraft.importer.model_rows import (
    Row,
    build_code_rows,
    build_engine_rows,
    build_model_rows,
)
from tailscope.aircraft.importer.records import ModelRecord, RegistryRecords
from tailscope.aircraft.importer.registration_rows import (
    BATCH_SIZE,
    RegistrationWriter,
    merge_records,
)
from tailscope.aircraft.models import AircraftModel, Engine, ModelCode, Registration
from tailscope.database import Base
from tailscope.datasets.importing import DataImportError
from tailscope.datasets.service import record_import
from tailscope.settings import Settings

# In a complete archive, fewer than 0.01% of the records have a code that is not defined.
MAX_UNKNOWN_CODE_SHARE = 0.001


def insert_rows(session: Session, table: type[Base], rows: Iterable[Row]) -> None:
    iterator = iter(rows)
    while batch := list(islice(iterator, BATCH_SIZE)):
        session.connection().execute(insert(table), batch)


def validate_code_coverage(layout: FileLayout, unknown_count: int, *, record_count: int) -> None:
    if unknown_count > record_count * MAX_UNKNOWN_CODE_SHARE:
        raise DataImportError(
            f"{layout.file_name} is incomplete: it lacks the codes of {unknown_count:,} of "
            f"{record_count:,} records."
        )


def replace_registry(session: Session, records: RegistryRecords) -> int:
    """Replace every registry row with `records`, and return the count of registered aircraft."""
    for table in (Registration, AircraftModel, ModelCode, Engine):
        session.execute(delete(table))

    engine_rows = {row["code"]: row for row in build_engine_rows(records.engines)}
    insert_rows(session, Engine, engine_rows.values())
    # Most of the 94,000 records' values repeat, so interning them halves their memory.
    models = {
        record.code: ModelRecord(record.code, record.make, *map(sys.intern, record[2:]))
        for record in records.models
    }

    writer = RegistrationWriter(models, engine_rows)
    writer.insert_records(session, merge_records(records.deregistered, records.current))
    variant_counts = writer.count_variants()
    for layout, unknown_count in (
        (MODEL_LAYOUT, variant_counts[UNKNOWN_MODEL.variant]),
        (ENGINE_LAYOUT, writer.unknown_engine_count),
    ):
        validate_code_coverage(layout, unknown_count, record_count=variant_counts.total())

    insert_rows(session, ModelCode, build_code_rows(session, models))
    models.clear()  # Frees 30 MB for the next step.
    insert_rows(session, AircraftModel, build_model_rows(session, variant_counts))
    return session.scalar(select(func.sum(AircraftModel.registration_count))) or 0


def import_registry(
    session: Session,
    settings: Settings,
    progress: Progress,
    *,
    archive_path: Path | None,
    now: datetime,
) -> int:
    """Import `archive_path`, or a download if it is None, and return the registration count."""
    with TemporaryDirectory() as download_directory:
        if archive_path is None:
            archive_path = Path(download_directory) / "ReleasableAircraft.zip"
            download_archive(settings, archive_path, progress)
        with open_archive(archive_path) as archive:
            source_date = get_release_date(archive)
            records = read_records(archive, progress, min_row_count=settings.registry_min_row_count)
            row_count = replace_registry(session, records)
    record_import(session, "registry", source_date=source_date, row_count=row_count, now=now)
    return row_count
