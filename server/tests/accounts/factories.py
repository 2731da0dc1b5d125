import re

from fastapi import Depends

from tailscope.accounts.service import get_or_create_user
from tailscope.entitlements.dependencies import CallerTier, require_paid_tier
from tests.clock import FakeClock


def create_user(session, email="pilot@example.com", display_name=None):
    """Commit the user of `email`. `sign_in(email)` signs in as the same user."""
    user = get_or_create_user(session, email, now=FakeClock().now)
    if display_name or user.needs_display_name:
        user.display_name = display_name or email.partition("@")[0].title()
    session.commit()
    return user


def build_receipt(tier, expires_at):
    return f"fake:{tier}:{int(expires_at.timestamp())}"


def extract_code(mail_text):
    return re.search(r"\b\d{6}\b", mail_text)[0]


def add_paid_route(app):
    """Add GET /paid, which returns the caller's tier."""

    @app.get("/paid", dependencies=[Depends(require_paid_tier)])
    def get_tier(tier: CallerTier):
        return tier

    return app
