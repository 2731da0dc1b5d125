from datetime import UTC, date, datetime, timedelta, timezone

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError, StatementError

from tailscope.database import create_database_engine
from tailscope.datasets.models import Dataset
from tailscope.datasets.service import record_import


def record_registry_import(session, now):
    record_import(session, "registry", source_date=date(2027, 1, 8), row_count=1, now=now)
    session.flush()


@pytest.mark.parametrize("schema", ["main", "reference"])
def test_each_file_uses_write_ahead_logging(session, schema):
    assert session.scalar(text(f"PRAGMA {schema}.journal_mode")) == "wal"


def test_foreign_keys_are_enforced(session):
    assert session.scalar(text("PRAGMA foreign_keys")) == 1


def test_open_reference_transaction_does_not_block_a_user_write(session, data_directory, clock):
    record_registry_import(session, clock.now)
    user_engine = create_database_engine(data_directory, busy_timeout_seconds=0)

    with user_engine.begin() as connection:
        result = connection.execute(text("UPDATE alembic_version SET version_num = version_num"))
    user_engine.dispose()

    assert result.rowcount == 1


def test_pool_opens_more_connections_than_the_thread_pool_has_threads(engine):
    connections = [engine.connect() for _ in range(50)]

    assert engine.pool.checkedout() == 50
    for connection in connections:
        connection.close()


def test_datetime_is_read_back_in_utc(session):
    pacific_time = datetime(2027, 1, 9, 4, 0, tzinfo=timezone(timedelta(hours=-8)))
    record_registry_import(session, pacific_time)
    session.expire_all()

    imported_at = session.get(Dataset, "registry").imported_at

    assert (imported_at.hour, imported_at.tzinfo) == (12, UTC)


def test_naive_datetime_is_rejected(session, clock):
    with pytest.raises(StatementError, match="timezone-aware"):
        record_registry_import(session, clock.now.replace(tzinfo=None))


def test_database_error_omits_parameters(session):
    with pytest.raises(OperationalError) as error:
        session.execute(text("SELECT :token FROM missing_table"), {"token": "secret-value"})

    assert "secret-value" not in str(error.value)


def test_write_succeeds_after_another_commit_since_the_read(engine, session):
    session.execute(text("SELECT * FROM alembic_version")).all()
    with engine.begin() as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = 'first'"))

    result = session.execute(text("UPDATE alembic_version SET version_num = 'second'"))

    assert result.rowcount == 1
