"""Alembic migrations, shipped inside the package."""

from pathlib import Path

from alembic import command
from alembic.config import Config


def create_alembic_config(data_directory: Path) -> Config:
    config = Config(attributes={"data_directory": data_directory})
    config.set_main_option("script_location", "tailscope:migrations")
    return config


def upgrade_database(data_directory: Path) -> None:
    command.upgrade(create_alembic_config(data_directory), "head")
