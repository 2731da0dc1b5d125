"""Makes a check of a row atomic with the write that follows it."""

from sqlalchemy import inspect, update
from sqlalchemy.orm import Session

from tailscope.database import Base
from tailscope.errors import NotFoundError


def lock_row(session: Session, row: Base, *, not_found_message: str) -> None:
    """Start the write transaction and reload `row`, which then cannot change concurrently.

    `row` has the columns id and updated_at.
    """
    state = inspect(row)
    columns = state.mapper.columns
    statement = (
        update(state.mapper)
        .filter_by(id=state.attrs.id.value)
        .values(updated_at=columns.updated_at)
    )
    if session.scalar(statement.returning(columns.id)) is None:
        raise NotFoundError(not_found_message)
    session.expire(row)
