from datetime import date
from hashlib import sha256
from typing import Literal

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from tailscope.database import REFERENCE_SCHEMA, Base

DirectiveKind = Literal["aircraft", "engine", "propeller", "appliance"]
DirectiveStatus = Literal["current", "superseded", "rescinded"]

CONTENT_HASH_LENGTH = 16


class Directive(Base):
    """One DRS document: a final rule, an emergency directive or a rescission notice."""

    __tablename__ = "directives"
    __table_args__ = ({"schema": REFERENCE_SCHEMA},)
    __mapper_args__ = {"primary_key": ["id"]}  # noqa: RUF012

    # The full-text index needs an integer key. Everything else uses `id`.
    row_id: Mapped[int] = mapped_column(primary_key=True)
    # The DRS GUID.
    id: Mapped[str] = mapped_column(unique=True)
    # Not unique: the FAA has given some numbers to two documents.
    number: Mapped[str]
    # The number with a four-digit year. Descending order is newest first.
    sort_key: Mapped[str] = mapped_column(index=True)
    # Never empty, and in the order of DirectiveKind.
    kinds: Mapped[list[DirectiveKind]] = mapped_column(JSON)
    subject: Mapped[str]
    effective_date: Mapped[date | None]
    issue_date: Mapped[date | None]
    amendment: Mapped[str | None]
    docket: Mapped[str | None]
    document_url: Mapped[str | None]
    is_emergency: Mapped[bool] = mapped_column(default=False)
    # False means that the available text does not say so, not that the action is one-time.
    is_recurring: Mapped[bool] = mapped_column(default=False)
    source_hash: Mapped[str]

    # The document's own statements, from which resolve_supersedure derives the next two columns.
    is_final_rule: Mapped[bool] = mapped_column(default=True)
    is_historical: Mapped[bool] = mapped_column(default=False)
    is_rescission_notice: Mapped[bool] = mapped_column(default=False)
    predecessor_numbers: Mapped[list[str]] = mapped_column(JSON, default=list, deferred=True)
    successor_numbers: Mapped[list[str]] = mapped_column(JSON, default=list, deferred=True)
    status: Mapped[DirectiveStatus] = mapped_column(String, default="current")
    superseded_by: Mapped[str | None]

    title: Mapped[str | None]
    # Independent lists: DRS does not say which make a model belongs to.
    makes: Mapped[list[str]] = mapped_column(JSON)
    models: Mapped[list[str]] = mapped_column(JSON)
    applicability: Mapped[str | None]
    summary: Mapped[str | None] = mapped_column(deferred=True)
    # Last, so that reading another column does not read this one's overflow pages.
    full_text: Mapped[str | None] = mapped_column(deferred=True)

    @property
    def kind(self) -> DirectiveKind:
        return self.kinds[0]

    @property
    def product_name(self) -> str | None:
        return self.title or ", ".join(self.makes) or None

    @property
    def content_hash(self) -> str:
        content = f"{self.source_hash} {self.status} {self.superseded_by}"
        return sha256(content.encode()).hexdigest()[:CONTENT_HASH_LENGTH]


class Supersedure(Base):
    """The successor replaces, revises or rescinds the predecessor. Rebuilt by every import."""

    __tablename__ = "supersedures"
    __table_args__ = ({"schema": REFERENCE_SCHEMA},)

    predecessor_id: Mapped[str] = mapped_column(primary_key=True)
    successor_id: Mapped[str] = mapped_column(primary_key=True)
