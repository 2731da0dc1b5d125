from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailscope.accounts.models import User
from tailscope.database import Base

# "hidden" awaits a moderator's review, and "removed" is a moderator's decision.
ListingState = Literal["draft", "active", "sold", "hidden", "removed"]
EngineTimeBasis = Literal["since_overhaul", "since_new"]
ListingAbuseReason = Literal["scam", "inaccurate", "unavailable", "offensive", "other"]

# A listing in any other state is visible to its seller only.
PUBLIC_STATES: tuple[ListingState, ...] = ("active", "sold")
MODERATED_STATES: tuple[ListingState, ...] = ("hidden", "removed")

KEY_COLUMNS = ("make_key", "model_key", "family_key")


class ListingPhoto(Base):
    __tablename__ = "listing_photos"

    listing_id: Mapped[str] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    # A UUID from the client, so that a repeated upload adds nothing.
    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]


class Listing(Base):
    __tablename__ = "listings"
    __table_args__ = (
        # Each browsing index has every filtered column, so that no query plan reads table rows.
        Index(
            "ix_listings_newest", "state", "published_at", "id", "price_usd", "year", *KEY_COLUMNS
        ),
        Index("ix_listings_price", "state", "price_usd", "id", "year", *KEY_COLUMNS),
        Index("ix_listings_make", "state", *KEY_COLUMNS, "year", "price_usd", "published_at", "id"),
        Index(
            "ix_listings_comparables",
            "make_key",
            "model_key",
            "published_at",
            "id",
            "state",
            "price_usd",
            "year",
            "tail_number",
            "is_sample",
        ),
    )

    # A UUID from the client, so that a repeated request creates no duplicate.
    id: Mapped[str] = mapped_column(primary_key=True)
    seller_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    state: Mapped[ListingState] = mapped_column(String)
    # The state to which a moderator restores a hidden listing.
    state_before_hiding: Mapped[ListingState | None] = mapped_column(String)

    # identity.identify_model sets these eight columns.
    make: Mapped[str]
    model: Mapped[str]
    marketing_name: Mapped[str | None]
    # AircraftModel.id and .family. An import replaces that table, so there is no foreign key.
    model_id: Mapped[str | None]
    family: Mapped[str | None]
    make_key: Mapped[str]
    model_key: Mapped[str]
    family_key: Mapped[str | None]

    year: Mapped[int]
    tail_number: Mapped[str | None]
    price_usd: Mapped[int]
    total_time_hr: Mapped[float]
    engine_time_hr: Mapped[float | None]
    engine_time_basis: Mapped[EngineTimeBasis] = mapped_column(String)
    location: Mapped[str]
    is_sample: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # The first publication. Republishing does not move a listing to the top.
    published_at: Mapped[datetime | None]
    description: Mapped[str]

    seller: Mapped[User] = relationship()
    photos: Mapped[list[ListingPhoto]] = relationship(
        order_by=ListingPhoto.position, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def title(self) -> str:
        return " ".join(filter(None, [str(self.year), self.make, self.model, self.marketing_name]))


class ListingAbuseReport(Base):
    """The primary key allows one report per user and listing."""

    __tablename__ = "listing_abuse_reports"

    listing_id: Mapped[str] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    reporter_id: Mapped[int] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[ListingAbuseReason] = mapped_column(String)
    comment: Mapped[str]
    created_at: Mapped[datetime]
    # Set by a moderator. The row remains, so that its reporter cannot hide the listing again.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
