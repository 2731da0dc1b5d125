"""The Alembic environment."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import tailscope
from tailscope.database import Base, create_database_engine
from tailscope.settings import Settings


def import_models() -> None:
    """Register the tables of every subject's `models` module on Base.metadata."""
    for path in Path(tailscope.__file__).parent.glob("*/models.py"):
        import_module(f"tailscope.{path.parent.name}.models")


def list_full_text_tables(connection: Connection) -> set[str]:
    """Return the FTS5 tables and their shadow tables, which have no SQLAlchemy model."""
    tables = connection.exec_driver_sql("PRAGMA table_list")
    return {table.name for table in tables if table.type in ("virtual", "shadow")}


def run_migrations(connection: Connection) -> None:
    # With foreign keys on, a batch migration of a parent table deletes its cascading children.
    connection.exec_driver_sql("PRAGMA foreign_keys=OFF")
    # The driver does not start a transaction for DDL, so a failed migration would be half applied.
    connection.exec_driver_sql("BEGIN")
    full_text_tables = list_full_text_tables(connection)
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_schemas=True,
        include_name=lambda name, _type, _parents: name not in full_text_tables,
        render_as_batch=True,
    )
    context.run_migrations()
    violations = connection.exec_driver_sql("PRAGMA foreign_key_check").all()
    if violations:
        raise RuntimeError(f"The migration violates foreign keys: {violations[:10]}")
    connection.commit()


import_models()
engine = create_database_engine(
    context.config.attributes.get("data_directory") or Settings().data_directory
)
try:
    with engine.connect() as migration_connection:
        run_migrations(migration_connection)
finally:
    engine.dispose()
