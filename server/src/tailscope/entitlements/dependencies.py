"""The caller's tier. A paid route declares `dependencies=[Depends(require_paid_tier)]`."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader

from tailscope.accounts.dependencies import OptionalUser
from tailscope.dependencies import AppSettings, CurrentTime
from tailscope.entitlements.service import get_token_tier, get_user_tier
from tailscope.entitlements.tiers import Tier
from tailscope.errors import ForbiddenError

entitlement_header = APIKeyHeader(name="X-Entitlement", scheme_name="Entitlement", auto_error=False)


class PaidTierRequiredError(ForbiddenError):
    """The only 403 on which the app opens the Paywall."""

    code = "paid_tier_required"


async def get_caller_tier(
    token: Annotated[str | None, Depends(entitlement_header)],
    user: OptionalUser,
    settings: AppSettings,
    now: CurrentTime,
) -> Tier:
    user_tier = get_user_tier(user, now=now) if user else "free"
    if user_tier == "free" and token:
        return get_token_tier(settings, token, now=now)
    return user_tier


CallerTier = Annotated[Tier, Depends(get_caller_tier)]


def require_paid_tier(tier: CallerTier) -> None:
    """A route on which only some parameters are paid calls this with its CallerTier."""
    if tier == "free":
        raise PaidTierRequiredError("This is part of Tailscope Pro.")
