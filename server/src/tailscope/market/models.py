from sqlalchemy.orm import Mapped, mapped_column

from tailscope.database import Base


class MarketRevision(Base):
    """Identifies the current content of one model's listings, for cache invalidation.

    Triggers on the listings table write these rows, so a moderator's SQL and a cascading delete
    also invalidate the cache.
    """

    __tablename__ = "market_revisions"

    make_key: Mapped[str] = mapped_column(primary_key=True)
    model_key: Mapped[str] = mapped_column(primary_key=True)
    family: Mapped[str | None] = mapped_column(index=True)
    # Random: a counter would repeat the value that a rolled-back transaction had cached.
    revision: Mapped[int]
