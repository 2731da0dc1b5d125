from typer.testing import CliRunner

from tailscope.cli import cli
from tailscope.database import REFERENCE_DATABASE_NAME, USER_DATABASE_NAME


def test_migrate_creates_both_database_files(tmp_path):
    data_directory = tmp_path / "new directory"

    CliRunner().invoke(cli, ["migrate"], env={"TAILSCOPE_DATA_DIRECTORY": str(data_directory)})

    file_names = {path.name for path in data_directory.iterdir()}
    assert file_names == {USER_DATABASE_NAME, REFERENCE_DATABASE_NAME}


def test_serve_refuses_to_start_without_a_secret_key():
    result = CliRunner().invoke(cli, ["serve"])

    assert result.exit_code == 1
    assert "TAILSCOPE_SECRET_KEY" in result.stderr


def test_settings_error_omits_the_secret():
    result = CliRunner().invoke(cli, ["serve"], env={"TAILSCOPE_SECRET_KEY": "short-secret"})

    assert "at least 32" in result.stderr
    assert "short-secret" not in result.output
