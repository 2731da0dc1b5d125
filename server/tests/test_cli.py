from sqlalchemy import text

from tailscope.database import REFERENCE_DATABASE_NAME, USER_DATABASE_NAME
from tests.commands import run_command


def run_migrate_command(data_directory):
    return run_command("migrate", data_directory=data_directory)


def test_migrate_creates_both_database_files(tmp_path):
    data_directory = tmp_path / "new directory"

    run_migrate_command(data_directory)

    file_names = {path.name for path in data_directory.iterdir()}
    assert file_names == {USER_DATABASE_NAME, REFERENCE_DATABASE_NAME}


def test_serve_refuses_to_start_without_a_secret_key():
    result = run_command("serve")

    assert result.exit_code == 1
    assert "TAILSCOPE_SECRET_KEY" in result.stderr


def test_settings_error_omits_the_secret():
    result = run_command("serve", secret_key="short-secret")

    assert "at least 32" in result.stderr
    assert "short-secret" not in result.output


def test_data_directory_that_is_a_file_is_reported(data_directory):
    result = run_migrate_command(data_directory / USER_DATABASE_NAME)

    assert result.exit_code == 1
    assert "Cannot use the database in" in result.stderr


def test_corrupt_database_is_reported(data_directory):
    (data_directory / USER_DATABASE_NAME).write_text("This is a text file.")

    assert "file is not a database" in run_migrate_command(data_directory).stderr


def test_database_of_a_newer_version_is_reported(data_directory, session):
    session.execute(text("UPDATE alembic_version SET version_num = '9999'"))
    session.commit()

    assert "a newer version of Tailscope" in run_migrate_command(data_directory).stderr
