"""The implementation of `tailscope grant-entitlement`."""

from datetime import timedelta

import typer

from tailscope.accounts.schemas import normalize_email
from tailscope.accounts.service import find_user_by_email
from tailscope.clock import get_system_time
from tailscope.console import exit_with_error, prepare_database
from tailscope.database import open_session
from tailscope.entitlements.service import grant_entitlement
from tailscope.settings import Settings


def run_grant_command(settings: Settings, email: str, *, day_count: int) -> None:
    try:
        email = normalize_email(email)
    except ValueError:
        exit_with_error(f"EMAIL must be an email address, got {email!r}")
    expires_at = get_system_time() + timedelta(days=day_count)
    prepare_database(settings)
    with open_session(settings.data_directory) as session, session.begin():
        user = find_user_by_email(session, email)
        if user is None:
            exit_with_error(f"No account has the address {email}. Signing in creates one.")
        grant_entitlement(user, expires_at=expires_at)
    typer.echo(f"{email} has Tailscope Pro until {expires_at:%Y-%m-%d %H:%M} UTC.")
