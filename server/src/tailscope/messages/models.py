from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailscope.accounts.models import User
from tailscope.database import Base
from tailscope.listings.models import Listing

ThreadAbuseReason = Literal["scam", "spam", "harassment", "other"]


class Thread(Base):
    """A buyer's conversation about one listing. Only the buyer sees it until it has a message."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("listing_id", "buyer_id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    # A thread outlives its listing, so that a seller cannot erase evidence by deleting the listing.
    listing_id: Mapped[str | None] = mapped_column(ForeignKey("listings.id", ondelete="SET NULL"))
    # Listing.title when the thread was created.
    listing_title: Mapped[str]
    buyer_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    seller_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # No foreign key, which would form a cycle. A message is deleted only with its thread.
    last_message_id: Mapped[int | None]
    # The time of the last message, or of the thread's creation.
    updated_at: Mapped[datetime]
    is_seller_notified: Mapped[bool] = mapped_column(default=False)

    listing: Mapped[Listing | None] = relationship()
    buyer: Mapped[User] = relationship(foreign_keys=buyer_id)
    seller: Mapped[User] = relationship(foreign_keys=seller_id)
    last_message: Mapped["Message | None"] = relationship(
        primaryjoin="foreign(Thread.last_message_id) == Message.id", viewonly=True
    )

    @property
    def is_started(self) -> bool:
        return self.last_message_id is not None

    @property
    def participant_ids(self) -> tuple[int, int]:
        return self.buyer_id, self.seller_id

    def get_other_user(self, user: User) -> User:
        return self.seller if user.id == self.buyer_id else self.buyer


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "thread_id", "client_id"),
        Index("ix_messages_unread", "recipient_id", "is_read", "thread_id"),
    )

    # Increases in the order of arrival.
    id: Mapped[int] = mapped_column(primary_key=True)
    thread_id: Mapped[str] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), index=True)
    sender_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    recipient_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # A UUID from the client, so that a repeated request creates no duplicate.
    client_id: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
    text: Mapped[str]

    thread: Mapped[Thread] = relationship()

    @property
    def listing_id(self) -> str | None:
        return self.thread.listing_id


class UserBlock(Base):
    """Stops messages in both directions, in every thread of the two users."""

    __tablename__ = "user_blocks"

    blocker_id: Mapped[int] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[int] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class ThreadAbuseReport(Base):
    __tablename__ = "thread_abuse_reports"

    id: Mapped[int] = mapped_column(primary_key=True)
    thread_id: Mapped[str] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), index=True)
    reporter_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reason: Mapped[ThreadAbuseReason] = mapped_column(String)
    comment: Mapped[str]
    created_at: Mapped[datetime]
    # Set by a moderator.
    is_closed: Mapped[bool] = mapped_column(default=False)
