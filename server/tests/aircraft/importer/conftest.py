import pytest
from sqlalchemy import select

from tailscope.aircraft.models import Registration
from tests.aircraft.archive_builder import write_archive
from tests.commands import run_command


@pytest.fixture
def import_settings(data_directory):
    return {"data_directory": data_directory, "registry_min_row_count": 1}


@pytest.fixture
def run_import(import_settings):
    return lambda *arguments: run_command("import-registry", *arguments, **import_settings)


@pytest.fixture
def archive_path(tmp_path):
    return tmp_path / "ReleasableAircraft.zip"


@pytest.fixture
def import_files(run_import, archive_path):
    return lambda files: run_import("--archive", write_archive(archive_path, files))


@pytest.fixture
def list_tail_numbers(session):
    return lambda: session.scalars(select(Registration.tail_number).order_by("tail_number")).all()
