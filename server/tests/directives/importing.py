"""Runs `tailscope import-directives` and reads its result."""

from sqlalchemy import select
from typer.testing import CliRunner

from tailscope.cli import cli
from tailscope.directives.models import Directive


def build_environment(data_directory, **settings):
    values = {"data_directory": data_directory, "directives_min_row_count": 1} | settings
    return {f"TAILSCOPE_{name.upper()}": str(value) for name, value in values.items()}


def run_import(data_directory, pages_directory=None, **settings):
    options = ["--directory", str(pages_directory)] if pages_directory else []
    environment = build_environment(data_directory, **settings)
    return CliRunner().invoke(
        cli, ["import-directives", *options], env=environment, catch_exceptions=False
    )


def list_numbers(session):
    return list(session.scalars(select(Directive.number).order_by(Directive.sort_key)))
