import os
import subprocess
import sys
from contextlib import suppress

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from rich.progress import Progress
from sqlalchemy import text

from tailscope.aircraft.importer.archive import get_release_date, open_archive, read_records
from tailscope.datasets.importing import DataImportError
from tests.aircraft.archive_builder import build_files, write_archive
from tests.aircraft.factories import create_registration
from tests.commands import build_environment

# Writes every row, and then waits inside the transaction until it is killed.
PAUSED_IMPORT_SCRIPT = """
import sys
from pathlib import Path
from tailscope.aircraft.importer.service import import_registry
from tailscope.clock import get_system_time
from tailscope.datasets.importing import open_import
from tailscope.settings import Settings

with open_import(Settings()) as (session, progress):
    path = Path(sys.argv[1])
    import_registry(session, Settings(), progress, archive_path=path, now=get_system_time())
    print("written", flush=True)
    sys.stdin.read()
"""


@pytest.fixture(autouse=True)
def previous_registration(session):
    create_registration(session, "N12345")
    session.commit()


@pytest.fixture
def paused_import(archive_path, import_settings):
    # Enough rows to overflow SQLite's page cache, so that uncommitted pages reach the disk.
    rows = [{"N-NUMBER": str(number)} for number in range(20_000, 50_000)]
    write_archive(archive_path, build_files(current=rows))
    with subprocess.Popen(
        [sys.executable, "-c", PAUSED_IMPORT_SCRIPT, archive_path],
        env=os.environ | build_environment(**import_settings),
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        assert process.stdout.readline() == "written\n"
        yield process
        process.kill()


@pytest.mark.parametrize(
    ("file_name", "damage_file", "expected"),
    [
        ("MASTER.txt", lambda data: data[:-100], "Line 2 of MASTER.txt has 480 characters"),
        ("DEREG.txt", lambda data: data[:-100], "expected 723. The file is truncated"),
        ("MASTER.txt", lambda data: data.replace(b"YEAR MFR", b"YEAR"), "['YEAR MFR']"),
        ("ENGINE.txt", lambda data: data.replace(b"MFR,MODEL", b"MODEL,MFR"), "another order"),
        ("MASTER.txt", lambda data: data.splitlines()[1], "does not start with its header"),
        ("MASTER.txt", lambda data: data.splitlines()[0], "has 0 records, expected at least 1"),
        ("MASTER.txt", lambda data: data.replace(b"\n", b""), "has 0 records"),
        ("ACFTREF.txt", lambda data: data.splitlines()[0], "ACFTREF.txt is incomplete"),
        ("ENGINE.txt", lambda data: data.splitlines()[0], "ENGINE.txt is incomplete"),
        ("MASTER.txt", lambda data: data.replace(b"734AB", b"0TEST"), "'0TEST' is not a valid"),
        ("MASTER.txt", lambda data: data.decode().encode("utf-16"), "MASTER.txt is not UTF-8"),
    ],
)
def test_damaged_file_is_named_and_keeps_the_previous_data(
    import_files, list_tail_numbers, file_name, damage_file, expected
):
    files = build_files()

    result = import_files(files | {file_name: damage_file(files[file_name])})

    assert result.exit_code == 1
    assert expected in result.stderr
    assert list_tail_numbers() == ["N12345"]


def test_missing_file_is_named(import_files):
    files = build_files()
    del files["DEREG.txt"]

    assert "does not contain DEREG.txt" in import_files(files).stderr


def test_truncated_archive_keeps_the_previous_data(run_import, archive_path, list_tail_numbers):
    archive_path.write_bytes(write_archive(archive_path, build_files()).read_bytes()[:-200])

    result = run_import("--archive", archive_path)

    assert "ReleasableAircraft.zip is not a complete ZIP archive" in result.stderr
    assert list_tail_numbers() == ["N12345"]


def read_all_records(path):
    with open_archive(path) as archive:
        get_release_date(archive)
        records = read_records(archive, Progress(disable=True), min_row_count=1)
        return [*records.models, *records.engines, *records.deregistered, *records.current]


@settings(max_examples=300, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_corrupted_byte_is_reported_or_changes_no_record(archive_path, data):
    expected = read_all_records(write_archive(archive_path, build_files()))
    content = bytearray(archive_path.read_bytes())
    content[data.draw(st.integers(0, len(content) - 1))] ^= data.draw(st.integers(1, 255))
    archive_path.write_bytes(content)

    with suppress(DataImportError):
        assert read_all_records(archive_path) == expected


@pytest.mark.usefixtures("paused_import")
def test_reads_and_user_writes_succeed_during_an_import(client, sign_in):
    assert client.get("/aircraft/N12345").status_code == 200
    assert client.get("/aircraft/N20000").status_code == 404
    assert client.get("/me", headers=sign_in("pilot@example.com")).status_code == 200


def test_killed_import_keeps_the_previous_data_and_can_be_repeated(
    paused_import, import_files, list_tail_numbers
):
    paused_import.kill()
    paused_import.wait()

    assert list_tail_numbers() == ["N12345"]
    assert import_files(build_files()).exit_code == 0


def test_failed_import_keeps_the_indexes(import_files, session):
    index_query = text("SELECT name FROM reference.sqlite_master WHERE type = 'index'")
    expected = session.scalars(index_query).all()
    files = build_files()

    import_files(files | {"MASTER.txt": files["MASTER.txt"][:-100]})

    assert session.scalars(index_query).all() == expected
