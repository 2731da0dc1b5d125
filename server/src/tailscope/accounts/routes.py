from http import HTTPStatus

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from tailscope.accounts import codes, service
from tailscope.accounts.dependencies import CurrentUser, SessionToken
from tailscope.accounts.schemas import (
    Account,
    AccountUpdate,
    CodeRequest,
    CodeVerification,
    SignInResult,
)
from tailscope.dependencies import (
    AppRateLimiter,
    AppServices,
    AppSettings,
    ClientAddress,
    CurrentTime,
    DatabaseSession,
)
from tailscope.listings.service import delete_seller_photos
from tailscope.messages.events import CHANGE_EVENT, EventPublisher
from tailscope.messages.inbox import list_participant_ids
from tailscope.rate_limits import RateLimit

router = APIRouter(tags=["accounts"])

CODES_PER_EMAIL = RateLimit(
    name="codes_per_email",
    rate=RateLimitItemPerHour(6),
    message="Too many codes were requested for this address. Try again in an hour.",
)
CODES_PER_CLIENT = RateLimit(
    name="codes_per_client",
    rate=RateLimitItemPerHour(30),
    message="Too many codes were requested from this network. Try again in an hour.",
)
ATTEMPTS_PER_EMAIL = RateLimit(
    name="attempts_per_email",
    rate=RateLimitItemPerHour(15),
    message="Too many sign-in attempts for this address. Try again in an hour.",
)
ATTEMPTS_PER_CLIENT = RateLimit(
    name="attempts_per_client",
    rate=RateLimitItemPerHour(60),
    message="Too many sign-in attempts from this network. Try again in an hour.",
)


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT)
def send_sign_in_code(
    body: CodeRequest,
    session: DatabaseSession,
    services: AppServices,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    now: CurrentTime,
) -> None:
    """Mail a code. The reply does not reveal whether the address has an account."""
    rate_limiter.enforce_limit(CODES_PER_CLIENT, client_address)
    rate_limiter.enforce_limit(CODES_PER_EMAIL, body.email)
    codes.send_code(session, services.mailer, body.email, now=now)


@router.post("/auth/verify")
def verify_sign_in_code(
    body: CodeVerification,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    now: CurrentTime,
) -> SignInResult:
    """Exchange a code for a session token. The first sign-in creates the account."""
    rate_limiter.enforce_limit(ATTEMPTS_PER_CLIENT, client_address)
    rate_limiter.enforce_limit(ATTEMPTS_PER_EMAIL, body.email)
    codes.consume_code(session, body.email, body.code, now=now)
    user = service.get_or_create_user(session, body.email, now=now)
    user.accepted_disclaimer_at = user.accepted_disclaimer_at or body.accepted_disclaimer_at
    return service.start_user_session(session, settings, user, now=now)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def end_session(
    token: SessionToken, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> None:
    """Revoke the caller's token. Succeeds also if the session has already ended."""
    if token is not None:
        service.end_user_session(session, settings, token, now=now)


@router.get("/me")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("/me")
async def update_account(body: AccountUpdate, user: CurrentUser) -> Account:
    user.display_name = body.display_name
    return Account.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    publish_event: EventPublisher,
) -> None:
    publish_event(list_participant_ids(session, user), CHANGE_EVENT)
    delete_seller_photos(session, settings, user)
    service.delete_account(session, user)
