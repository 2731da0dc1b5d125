from datetime import datetime

from pydantic import Field

from tailscope.entitlements.tiers import PaidTier
from tailscope.schemas import ApiModel

MAX_RECEIPT_LENGTH = 100_000


class EntitlementRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class EntitlementToken(ApiModel):
    token: str
    """The value of the X-Entitlement header."""
    tier: PaidTier
    expires_at: datetime
    """The earlier of the receipt's expiry and 72 hours from now."""
