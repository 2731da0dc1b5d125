from datetime import date, datetime
from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tailscope.database import REFERENCE_SCHEMA, Base

DatasetName = Literal["registry", "directives"]


class Dataset(Base):
    """The last successful import of one body of reference data."""

    __tablename__ = "datasets"
    __table_args__ = ({"schema": REFERENCE_SCHEMA},)

    name: Mapped[DatasetName] = mapped_column(String, primary_key=True)
    # Unique per import. In-memory indexes are rebuilt when it changes.
    import_id: Mapped[str]
    is_sample: Mapped[bool]
    # The date on which the FAA's data was current, which can precede imported_at.
    source_date: Mapped[date]
    imported_at: Mapped[datetime]
    row_count: Mapped[int]
    # The lower bound of the next incremental import. None requires a full import.
    sync_cursor: Mapped[datetime | None]
