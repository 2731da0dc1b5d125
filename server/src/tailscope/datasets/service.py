"""Records and reports the state of each imported dataset."""

from datetime import date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from tailscope.datasets.models import Dataset, DatasetName
from tailscope.datasets.schemas import DatasetState, DatasetStatus

# Both sources change on every working day, so a week without a change means that imports fail.
MAX_CURRENT_AGE = timedelta(days=7)
# Most responses include a status, and this query is faster than Session.get.
STATUS_QUERY = select(Dataset.is_sample, Dataset.source_date, Dataset.row_count).where(
    Dataset.name == bindparam("name")
)


def get_dataset_status(session: Session, name: DatasetName, *, now: datetime) -> DatasetStatus:
    dataset = session.connection().execute(STATUS_QUERY, {"name": name}).first()
    if dataset is None:
        return DatasetStatus(name=name, state="not_loaded", source_date=None, row_count=0)
    state: DatasetState = "current"
    if dataset.is_sample:
        state = "sample"
    elif now.date() - dataset.source_date > MAX_CURRENT_AGE:
        state = "outdated"
    return DatasetStatus(
        name=name, state=state, source_date=dataset.source_date, row_count=dataset.row_count
    )


def lock_datasets(session: Session) -> None:
    """Take the reference file's write lock, so that a dataset read next stays as read."""
    session.execute(update(Dataset).values(name=Dataset.name))


def record_import(
    session: Session,
    name: DatasetName,
    *,
    source_date: date,
    row_count: int,
    now: datetime,
    is_sample: bool = False,
    sync_cursor: datetime | None = None,
) -> None:
    """Call inside the transaction that writes the dataset's rows."""
    session.merge(
        Dataset(
            name=name,
            import_id=uuid4().hex,
            is_sample=is_sample,
            source_date=source_date,
            imported_at=now,
            row_count=row_count,
            sync_cursor=sync_cursor,
        )
    )
    session.flush()
