"""Verifies the receipts of the app's fake billing service."""

import re
from datetime import UTC, datetime
from typing import cast

from tailscope.entitlements.tiers import Entitlement, PaidTier

# 11 digits of Unix seconds stay below the year 9999, the limit of datetime.
FAKE_RECEIPT_PATTERN = re.compile(r"fake:(?P<tier>trial|pro):(?P<expiry_seconds>[0-9]{1,11})")


def verify_fake_receipt(receipt: str) -> Entitlement | None:
    match = FAKE_RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        return None
    return Entitlement(
        tier=cast(PaidTier, match["tier"]),
        expires_at=datetime.fromtimestamp(int(match["expiry_seconds"]), UTC),
    )
