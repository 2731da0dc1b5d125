"""The external dependencies that an entry point hands to create_app."""

from dataclasses import dataclass

from tailscope.clock import Clock, get_system_time
from tailscope.entitlements.tiers import ReceiptVerifier
from tailscope.mail import Mailer, SmtpMailer
from tailscope.settings import ServerSettings
from tailscope.traffic.feed import TrafficFeed
from tailscope.traffic.readsb_feed import ReadsbFeed


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock
    mailer: Mailer
    traffic_feed: TrafficFeed
    # Without a verifier, every receipt is refused.
    receipt_verifier: ReceiptVerifier | None = None


def create_production_services(settings: ServerSettings) -> Services:
    return Services(
        clock=get_system_time,
        mailer=SmtpMailer(settings),
        traffic_feed=ReadsbFeed(settings, get_system_time),
    )
