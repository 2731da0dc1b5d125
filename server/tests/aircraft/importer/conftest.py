import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tailscope.aircraft.models import Registration
from tailscope.cli import cli
from tests.aircraft.archive_builder import write_archive


@pytest.fixture
def environment(data_directory):
    return {
        "TAILSCOPE_DATA_DIRECTORY": str(data_directory),
        "TAILSCOPE_REGISTRY_MIN_ROW_COUNT": "1",
    }


@pytest.fixture
def run_command(environment):
    return lambda *arguments: CliRunner().invoke(
        cli, ["import-registry", *map(str, arguments)], env=environment, catch_exceptions=False
    )


@pytest.fixture
def archive_path(tmp_path):
    return tmp_path / "ReleasableAircraft.zip"


@pytest.fixture
def import_files(run_command, archive_path):
    return lambda files: run_command("--archive", write_archive(archive_path, files))


@pytest.fixture
def list_tail_numbers(session):
    return lambda: session.scalars(select(Registration.tail_number).order_by("tail_number")).all()
