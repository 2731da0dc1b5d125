"""Streams records out of ReleasableAircraft.zip and rejects a damaged archive."""

import io
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from operator import itemgetter
from pathlib import Path, PurePosixPath
from typing import BinaryIO, cast
from zipfile import BadZipFile, ZipFile, ZipInfo

from rich.progress import Progress

from tailscope.aircraft.importer.layouts import (
    DEREGISTERED_LAYOUT,
    ENGINE_LAYOUT,
    MASTER_LAYOUT,
    MODEL_LAYOUT,
    FileLayout,
)
from tailscope.aircraft.importer.records import (
    EngineRecord,
    ModelRecord,
    RegistryRecords,
)
from tailscope.datasets.importing import DataImportError

READ_BUFFER_BYTES = 64 * 1024


@contextmanager
def open_archive(path: Path) -> Iterator[ZipFile]:
    try:
        with ZipFile(path) as archive:
            yield archive
    except (BadZipFile, EOFError, NotImplementedError, zlib.error) as error:
        raise DataImportError(f"{path.name} is not a complete ZIP archive: {error}") from error


def get_member(archive: ZipFile, file_name: str) -> ZipInfo:
    # An archive that was unpacked and compressed again has its files in a directory.
    for member in archive.infolist():
        if PurePosixPath(member.filename).name.lower() == file_name.lower():
            return member
    raise DataImportError(f"The archive does not contain {file_name}.")


def get_release_date(archive: ZipFile) -> date:
    return date(*get_member(archive, MASTER_LAYOUT.file_name).date_time[:3])


def validate_header(header: str, layout: FileLayout) -> None:
    # In a file without line feeds, `header` continues with every record.
    actual = [name.strip() for name in header.partition("\r")[0].strip("\ufeff, \n").split(",")]
    expected = list(layout.widths_by_column)
    if actual == expected:
        return
    missing = [name for name in expected if name not in actual]
    if len(missing) == len(expected):
        # The first line may be a record, whose owner's name must not reach a log.
        raise DataImportError(f"{layout.file_name} does not start with its header line.")
    unexpected = [name for name in actual if name not in expected]
    difference = f"missing columns {missing}, unexpected columns {unexpected}"
    raise DataImportError(
        f"The header of {layout.file_name} has changed: "
        f"{difference if missing or unexpected else 'its columns are in another order'}."
    )


def read_rows(
    archive: ZipFile, layout: FileLayout, progress: Progress, *, min_row_count: int = 0
) -> Iterator[tuple[str, ...]]:
    """Yield each line's selected fields, padded. Fields can contain commas, so lines are sliced."""
    member = get_member(archive, layout.file_name)
    select_fields = itemgetter(*layout.list_slices())
    expected_length = layout.line_length
    row_count = 0
    description = f"Reading {layout.file_name}"
    with archive.open(member) as file:
        tracked_file = progress.wrap_file(
            cast(BinaryIO, file), member.file_size, description=description
        )
        # Decoding line by line takes half the time of a TextIOWrapper.
        lines = map(
            bytes.decode, io.BufferedReader(cast(io.RawIOBase, tracked_file), READ_BUFFER_BYTES)
        )
        try:
            validate_header(next(lines, ""), layout)
            for line_number, line in enumerate(lines, start=2):
                actual_length = len(line.rstrip())
                if actual_length == expected_length:
                    row_count += 1
                    yield select_fields(line)
                elif actual_length > 0:
                    raise DataImportError(
                        f"Line {line_number} of {layout.file_name} has {actual_length} characters, "
                        f"expected {expected_length}. The file is truncated or its layout has "
                        "changed."
                    )
        except UnicodeDecodeError as error:
            raise DataImportError(f"{layout.file_name} is not UTF-8: {error.reason}.") from error
    if row_count < min_row_count:
        raise DataImportError(
            f"{layout.file_name} has {row_count:,} records, expected at least {min_row_count:,} "
            "(see TAILSCOPE_REGISTRY_MIN_ROW_COUNT)."
        )


def read_records(archive: ZipFile, progress: Progress, *, min_row_count: int) -> RegistryRecords:
    """Return lazy records. A fault in a file is raised while its records are consumed."""
    current_rows = read_rows(archive, MASTER_LAYOUT, progress, min_row_count=min_row_count)
    # DEREG.txt is longer than MASTER.txt, but the FAA may purge old records from it.
    deregistered_rows = read_rows(
        archive, DEREGISTERED_LAYOUT, progress, min_row_count=min_row_count // 2
    )
    model_rows = read_rows(archive, MODEL_LAYOUT, progress)
    engine_rows = read_rows(archive, ENGINE_LAYOUT, progress)
    return RegistryRecords(
        models=(ModelRecord._make(map(str.strip, row)) for row in model_rows),
        engines=(EngineRecord._make(map(str.strip, row)) for row in engine_rows),
        deregistered=deregistered_rows,
        current=current_rows,
    )
