"""Terminal output that the commands share."""

from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError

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
