"""Reads the TOML files in the data directory."""

from pathlib import Path
from typing import Any

from tailscope.toml_files import read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(relative_path: str) -> dict[str, Any]:
    return read_toml(DATA_DIRECTORY / relative_path)
