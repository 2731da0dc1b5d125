"""Users and their sessions."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tailscope.accounts.models import SignInCode, User, UserSession
from tailscope.accounts.schemas import Account, SignInResult
from tailscope.settings import ServerSettings
from tailscope.tokens import decode_token, encode_token

SESSION_LIFETIME = timedelta(days=180)


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_user_by_token(
    session: Session, settings: ServerSettings, token: str, *, now: datetime
) -> User | None:
    """Return None if `token` is invalid or expired, or if its session has ended."""
    session_id = decode_token(settings, token, audience="session", now=now)
    if session_id is None:
        return None
    return session.scalar(select(User).join(UserSession).where(UserSession.id == session_id))


def get_or_create_user(session: Session, email: str, *, now: datetime) -> User:
    user = find_user_by_email(session, email)
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
        session.flush()
    return user


def start_user_session(
    session: Session, settings: ServerSettings, user: User, *, now: datetime
) -> SignInResult:
    session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.expires_at <= now)
    )
    session_id = uuid4().hex
    expires_at = now + SESSION_LIFETIME
    session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    token = encode_token(settings, session_id, audience="session", expires_at=expires_at)
    return SignInResult(token=token, user=Account.model_validate(user))


def end_user_session(
    session: Session, settings: ServerSettings, token: str, *, now: datetime
) -> None:
    session_id = decode_token(settings, token, audience="session", now=now)
    if session_id is not None:
        session.execute(delete(UserSession).where(UserSession.id == session_id))


def delete_account(session: Session, user: User) -> None:
    """Delete `user`. The database cascades to the sessions and to other subjects' rows."""
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
