from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

PaidTier = Literal["trial", "pro"]
Tier = Literal["free", PaidTier]


@dataclass(frozen=True, kw_only=True)
class Entitlement:
    tier: PaidTier
    expires_at: datetime


ReceiptVerifier = Callable[[str], Entitlement | None]
"""Returns the entitlement that a store receipt proves, or None if the receipt is not authentic."""
