from fastapi import APIRouter
from limits import RateLimitItemPerMinute

from tailscope.dependencies import (
    AppRateLimiter,
    AppServices,
    AppSettings,
    ClientAddress,
    CurrentTime,
)
from tailscope.entitlements import service
from tailscope.entitlements.schemas import EntitlementRequest, EntitlementToken
from tailscope.rate_limits import RateLimit

router = APIRouter(tags=["entitlements"])

RECEIPTS_PER_CLIENT = RateLimit(
    name="receipts_per_client",
    rate=RateLimitItemPerMinute(120),
    message="Too many purchase checks. Try again in a minute.",
)


@router.post("/entitlements")
def create_entitlement_token(
    body: EntitlementRequest,
    settings: AppSettings,
    services: AppServices,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    now: CurrentTime,
) -> EntitlementToken:
    """Exchange a store receipt for a token. Needs no account."""
    rate_limiter.enforce_limit(RECEIPTS_PER_CLIENT, client_address)
    return service.create_entitlement_token(
        settings, body.receipt, verify_receipt=services.receipt_verifier, now=now
    )
