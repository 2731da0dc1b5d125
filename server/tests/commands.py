"""Runs the `tailscope` command in the test's process."""

from typer.testing import CliRunner

from tailscope.cli import cli


def build_environment(**settings):
    return {f"TAILSCOPE_{name.upper()}": str(value) for name, value in settings.items()}


def run_command(*arguments, **settings):
    """Each keyword is a setting, such as `data_directory`."""
    return CliRunner().invoke(
        cli, list(map(str, arguments)), env=build_environment(**settings), catch_exceptions=False
    )
