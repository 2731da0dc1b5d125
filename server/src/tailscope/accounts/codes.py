"""One-time sign-in codes."""

import logging
import secrets
from datetime import datetime, timedelta

from passlib.context import CryptContext
from sqlalchemy import delete, or_, update
from sqlalchemy.orm import Session

from tailscope.accounts.models import SignInCode
from tailscope.accounts.schemas import CODE_LENGTH
from tailscope.errors import InvalidInputError, UnavailableError
from tailscope.mail import Mail, Mailer, MailError

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
INVALID_CODE_MESSAGE = "That code is no longer valid. Request a new one."

code_hasher = CryptContext(schemes=["pbkdf2_sha256"])


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Tailscope sign-in code",
        text=(
            f"Your Tailscope sign-in code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, ignore this email.\n"
        ),
    )


def send_code(session: Session, mailer: Mailer, email: str, *, now: datetime) -> None:
    """Mail a new code, which replaces the previous one only if the mail is accepted."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = code_hasher.hash(code)
    # Mailing precedes the first write, so that a slow SMTP server does not hold the write lock.
    try:
        mailer.send_mail(build_code_mail(email, code))
    except MailError as error:
        logger.error("The sign-in mail was not sent: %s", error)
        raise UnavailableError("We couldn’t send the email. Try again later.") from error
    session.execute(
        delete(SignInCode).where(or_(SignInCode.email == email, SignInCode.expires_at <= now))
    )
    expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.add(SignInCode(email=email, code_hash=code_hash, expires_at=expires_at))


def consume_code(session: Session, email: str, code: str, *, now: datetime) -> None:
    """Delete the code of `email` if it equals `code`, or raise InvalidInputError."""
    # One statement checks and counts, so concurrent requests cannot exceed MAX_ATTEMPT_COUNT.
    attempt = session.execute(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash, SignInCode.attempt_count)
    ).one_or_none()
    # The errors below roll the request's transaction back, which would undo the count.
    session.commit()
    if attempt is None:
        raise InvalidInputError({"code": INVALID_CODE_MESSAGE})
    if not code_hasher.verify(code, attempt.code_hash):
        if attempt.attempt_count == MAX_ATTEMPT_COUNT:
            raise InvalidInputError({"code": "Too many wrong codes. Request a new one."})
        raise InvalidInputError({"code": "That code isn’t right. Check the latest email."})
    # Of two concurrent requests with the correct code, only one deletes the row.
    deleted_email = session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == attempt.code_hash)
        .returning(SignInCode.email)
    )
    if deleted_email is None:
        raise InvalidInputError({"code": INVALID_CODE_MESSAGE})
