"""Test logins: routes that exist on the development server only."""

from typing import cast

from fastapi import APIRouter

from tailscope.accounts.schemas import AccountUpdate, EmailAddress, SignInResult
from tailscope.accounts.service import get_or_create_user, start_user_session
from tailscope.dependencies import AppServices, AppSettings, CurrentTime, DatabaseSession
from tailscope.mail import Mail

from .mail import ConsoleMailer

router = APIRouter(prefix="/dev", tags=["development"])


class LoginRequest(AccountUpdate):
    email: EmailAddress


@router.post("/sign-in")
def create_test_session(
    body: LoginRequest, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> SignInResult:
    """Sign in as any address, without a code or a rate limit."""
    user = get_or_create_user(session, body.email, now=now)
    user.display_name = body.display_name
    return start_user_session(session, settings, user, now=now)


@router.get("/mail")
async def list_sent_mails(recipient: EmailAddress, services: AppServices) -> list[Mail]:
    """List the mails to `recipient`, oldest first."""
    mailer = cast(ConsoleMailer, services.mailer)
    return [mail for mail in mailer.sent_mails if mail.recipient == recipient]
