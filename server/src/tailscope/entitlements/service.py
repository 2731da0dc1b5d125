"""Issues and reads the two proofs of the paid tier: a token and an account's grant."""

from datetime import datetime, timedelta
from typing import cast

from tailscope.accounts.models import User
from tailscope.entitlements.schemas import EntitlementToken
from tailscope.entitlements.tiers import PaidTier, ReceiptVerifier, Tier
from tailscope.errors import InvalidInputError
from tailscope.settings import ServerSettings
from tailscope.tokens import decode_token, encode_token

MAX_TOKEN_LIFETIME = timedelta(hours=72)


class ReceiptRefusedError(InvalidInputError):
    code = "receipt_refused"


def create_entitlement_token(
    settings: ServerSettings, receipt: str, *, verify_receipt: ReceiptVerifier | None, now: datetime
) -> EntitlementToken:
    entitlement = verify_receipt(receipt) if verify_receipt else None
    if entitlement is None:
        raise ReceiptRefusedError({"receipt": "This purchase couldn’t be verified."})
    if entitlement.expires_at <= now:
        raise ReceiptRefusedError({"receipt": "This subscription has ended."})
    expires_at = min(entitlement.expires_at, now + MAX_TOKEN_LIFETIME)
    token = encode_token(settings, entitlement.tier, audience="entitlement", expires_at=expires_at)
    return EntitlementToken(token=token, tier=entitlement.tier, expires_at=expires_at)


def get_token_tier(settings: ServerSettings, token: str, *, now: datetime) -> Tier:
    subject = decode_token(settings, token, audience="entitlement", now=now)
    return "free" if subject is None else cast(PaidTier, subject)


def get_user_tier(user: User, *, now: datetime) -> Tier:
    expires_at = user.entitlement_expires_at
    return user.entitlement if expires_at is not None and now < expires_at else "free"


def grant_entitlement(user: User, *, expires_at: datetime) -> None:
    user.entitlement = "pro"
    user.entitlement_expires_at = expires_at
