"""The real application with stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from tailscope.app import create_app
from tailscope.clock import get_system_time
from tailscope.services import Services
from tailscope.settings import ServerSettings
from tailscope.traffic.feed import TrafficFeed
from tailscope.traffic.readsb_feed import ReadsbFeed

from .logins import router as logins_router
from .mail import ConsoleMailer
from .receipts import verify_fake_receipt
from .simulated_feed import SimulatedFeed

BROWSER_PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


class DevelopmentSettings(ServerSettings):
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")


def create_traffic_feed(settings: DevelopmentSettings) -> TrafficFeed:
    if settings.traffic_feed_url:
        return ReadsbFeed(settings, get_system_time)
    return SimulatedFeed(settings.data_directory, get_system_time)


def create_development_app(settings: DevelopmentSettings) -> FastAPI:
    services = Services(
        clock=get_system_time,
        mailer=ConsoleMailer(),
        receipt_verifier=verify_fake_receipt,
        traffic_feed=create_traffic_feed(settings),
    )
    app = create_app(settings, services)
    app.include_router(logins_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
