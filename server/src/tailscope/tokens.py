"""Signed tokens. The audience claim keeps one kind from being accepted as another."""

from datetime import datetime
from typing import Literal

import jwt

from tailscope.settings import ServerSettings

TokenAudience = Literal["session", "entitlement"]


def load_signing_key(settings: ServerSettings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), "HS256")


def encode_token(
    settings: ServerSettings, subject: str, *, audience: TokenAudience, expires_at: datetime
) -> str:
    claims = {"sub": subject, "aud": audience, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings))


def decode_token(
    settings: ServerSettings, token: str, *, audience: TokenAudience, now: datetime
) -> str | None:
    """Return the subject, or None if `token` is malformed, forged, expired or of another kind."""
    try:
        # PyJWT would compare `exp` with the system time instead of `now`.
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            audience=audience,
            options={"verify_exp": False, "require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"]) if now.timestamp() < claims["exp"] else None
