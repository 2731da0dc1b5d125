"""The signed-in user of a request."""

from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tailscope.accounts.models import User
from tailscope.accounts.service import find_user_by_token
from tailscope.dependencies import AppSettings, CurrentTime, DatabaseSession
from tailscope.errors import UnauthorizedError

bearer_scheme = HTTPBearer(scheme_name="Session", auto_error=False)


async def get_session_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str | None:
    return authorization.credentials if authorization else None


SessionToken = Annotated[str | None, Depends(get_session_token)]


async def get_optional_user(
    token: SessionToken, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> User | None:
    """An invalid token counts as no token, so that public routes work after a session ends."""
    if token is None:
        return None
    return await run_in_threadpool(find_user_by_token, session, settings, token, now=now)


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError("Sign in to continue.")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
