from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tailscope.database import Base
from tailscope.entitlements.tiers import Tier

DEFAULT_DISPLAY_NAME = "Tailscope user"


class User(Base):
    """Other tables refer to `users.id` with ON DELETE CASCADE."""

    __tablename__ = "users"
    # Without AUTOINCREMENT, SQLite gives a deleted user's id to the next user.
    __table_args__ = ({"sqlite_autoincrement": True},)

    id: Mapped[int] = mapped_column(primary_key=True)
    # Lowercase. Never shown to another user.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default=DEFAULT_DISPLAY_NAME)
    created_at: Mapped[datetime]
    accepted_disclaimer_at: Mapped[datetime | None]
    # An operator's grant. A store purchase belongs to the store account and is not recorded here.
    entitlement: Mapped[Tier] = mapped_column(String, default="free")
    entitlement_expires_at: Mapped[datetime | None]

    @property
    def needs_display_name(self) -> bool:
        return self.display_name == DEFAULT_DISPLAY_NAME


class SignInCode(Base):
    """The latest code that was sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


class UserSession(Base):
    """One signed-in device. A session token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
