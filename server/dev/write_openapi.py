"""Writes server/openapi.json from the production application."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from tailscope.app import create_app
from tailscope.services import create_production_services

from .app import DevelopmentSettings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def write_openapi() -> None:
    with TemporaryDirectory() as data_directory:
        settings = DevelopmentSettings(data_directory=Path(data_directory))
        schema = create_app(settings, create_production_services(settings)).openapi()
    OPENAPI_PATH.write_text(json.dumps(schema, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi()
