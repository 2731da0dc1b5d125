"""The SQLite engine and the declarative base.

SQLite has one writer per file. Imported data is therefore in a second file, attached as the schema
REFERENCE_SCHEMA, and an import never blocks a user's write.

The engine keeps the driver's default transaction mode, in which a transaction starts at the first
write. A read followed by a write is not atomic: use one UPDATE statement or a unique constraint.
"""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import URL, DateTime, Dialect, Engine, MetaData, TypeDecorator, create_engine, event
from sqlalchemy.orm import DeclarativeBase, Session, registry
from sqlalchemy.pool import ConnectionPoolEntry

REFERENCE_SCHEMA = "reference"
USER_DATABASE_NAME = "tailscope.sqlite3"
REFERENCE_DATABASE_NAME = "reference.sqlite3"
DEFAULT_BUSY_TIMEOUT_SECONDS = 30
# By default a WAL file keeps its largest size for as long as any connection is open.
MAX_RETAINED_WAL_BYTES = 16 * 1024 * 1024


class UtcDateTime(TypeDecorator[datetime]):
    """Stores aware datetimes as UTC and restores the offset, which SQLite drops."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value must be timezone-aware, got {value!r}")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    registry = registry(
        # Alembic's batch mode can alter only named constraints.
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={datetime: UtcDateTime},
    )


def create_database_engine(
    data_directory: Path, *, busy_timeout_seconds: float = DEFAULT_BUSY_TIMEOUT_SECONDS
) -> Engine:
    data_directory.mkdir(parents=True, exist_ok=True)
    engine = create_engine(
        URL.create("sqlite", database=str(data_directory / USER_DATABASE_NAME)),
        connect_args={"timeout": busy_timeout_seconds},
        # A bounded pool deadlocks against the thread pool that runs synchronous routes.
        pool_size=0,
        hide_parameters=True,
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _entry: ConnectionPoolEntry) -> None:
        # ATTACH comes first: journal_mode applies only to the files attached at that time.
        reference_path = str(data_directory / REFERENCE_DATABASE_NAME)
        connection.execute(f"ATTACH DATABASE ? AS {REFERENCE_SCHEMA}", [reference_path])
        connection.execute("PRAGMA journal_mode=WAL")
        connection.execute("PRAGMA foreign_keys=ON")
        connection.execute(f"PRAGMA main.journal_size_limit={MAX_RETAINED_WAL_BYTES}")
        # Some SQLite builds default to NORMAL, which can lose a commit in a power failure.
        connection.execute("PRAGMA main.synchronous=FULL")

    return engine


@contextmanager
def open_session(data_directory: Path) -> Iterator[Session]:
    """Yield a session with its own engine, for work outside a request. The caller commits."""
    engine = create_database_engine(data_directory)
    try:
        with Session(engine) as session:
            yield session
    finally:
        engine.dispose()


def truncate_reference_wal(engine: Engine) -> None:
    """Free the WAL file of an import, which is about as large as the imported data."""
    with engine.connect() as connection:
        connection.exec_driver_sql(f"PRAGMA {REFERENCE_SCHEMA}.wal_checkpoint(TRUNCATE)")
