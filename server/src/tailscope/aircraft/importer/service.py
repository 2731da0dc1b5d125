"""Replaces the registry tables inside the caller's transaction."""

import gc
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from itertools import islice
from pathlib import Path
from tempfile import TemporaryDirectory

from rich.progress import Progress
from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from tailscope.aircraft.importer.archive import get_release_date, open_archive, read_records
from tailscope.aircraft.importer.download import download_archive
from tailscope.aircraft.importer.fleets import FleetIndex
from tailscope.aircraft.importer.identification import UNKNOWN_MODEL
from tailscope.aircraft.importer.layouts import ENGINE_LAYOUT, MODEL_LAYOUT, FileLayout
from tailscope.aircraft.importer.model_rows import (
    Row,
    build_code_rows,
    build_engine_rows,
    build_model_rows,
)
from tailscope.aircraft.importer.records import RegistryRecords
from tailscope.aircraft.importer.registration_rows import (
    RegistrationConverter,
    insert_registrations,
    merge_records,
)
from tailscope.aircraft.models import AircraftModel, Engine, ModelCode, Registration
from tailscope.database import Base
from tailscope.datasets.importing import DataImportError
from tailscope.datasets.service import record_import
from tailscope.settings import Settings

BATCH_SIZE = 500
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

    fleet_index = FleetIndex(records.models)
    converter = RegistrationConverter(fleet_index, engine_rows)
    registrations = merge_records(records.current, records.deregistered)
    insert_registrations(session, map(converter.convert_record, registrations))

    fleets = fleet_index.list_fleets()
    record_count = sum(fleet.record_count for fleet in fleets)
    unknown_model_count = sum(
        fleet.record_count for fleet in fleets if fleet.variant == UNKNOWN_MODEL.variant
    )
    validate_code_coverage(MODEL_LAYOUT, unknown_model_count, record_count=record_count)
    validate_code_coverage(ENGINE_LAYOUT, converter.unknown_engine_count, record_count=record_count)

    insert_rows(session, ModelCode, build_code_rows(fleet_index))
    insert_rows(session, AircraftModel, build_model_rows(fleets))
    return sum(fleet.registration_count for fleet in fleets)


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """An import makes millions of tuples and few cycles, so collections only cost it a second."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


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
        with open_archive(archive_path) as archive, pause_garbage_collection():
            source_date = get_release_date(archive)
            records = read_records(archive, progress, min_row_count=settings.registry_min_row_count)
            row_count = replace_registry(session, records)
    record_import(session, "registry", source_date=source_date, row_count=row_count, now=now)
    return row_count
