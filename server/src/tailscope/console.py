"""Steps that the commands share. Each reports a failure as a message and exit status 1."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from alembic.util import CommandError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from tailscope.migrations import upgrade_database
from tailscope.settings import Settings

SettingsT = TypeVar("SettingsT", bound=Settings)


def exit_with_error(message: str) -> NoReturn:
    typer.secho(message, fg=typer.colors.RED, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(
            "\n".join(
                f"TAILSCOPE_{str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )


@contextmanager
def report_storage_errors(prefix: str) -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        exit_with_error(f"{prefix}: {error.orig}")
    except (OSError, sqlite3.Error) as error:
        exit_with_error(f"{prefix}: {error}")


def prepare_database(settings: Settings) -> None:
    """Create or migrate the database, or exit with the cause."""
    prefix = f"Cannot use the database in {settings.data_directory}"
    with report_storage_errors(prefix):
        try:
            upgrade_database(settings.data_directory)
        except CommandError as error:
            exit_with_error(f"{prefix}: a newer version of Tailscope migrated it. {error}")
