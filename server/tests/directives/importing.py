"""Runs `tailscope import-directives` and reads its result."""

from sqlalchemy import select

from tailscope.directives.models import Directive
from tests.commands import run_command


def build_import_settings(data_directory):
    return {"data_directory": data_directory, "directives_min_row_count": 1}


def run_import(data_directory, pages_directory=None, **settings):
    options = ["--directory", pages_directory] if pages_directory else []
    return run_command(
        "import-directives", *options, **build_import_settings(data_directory) | settings
    )


def list_numbers(session):
    return list(session.scalars(select(Directive.number).order_by(Directive.sort_key)))
