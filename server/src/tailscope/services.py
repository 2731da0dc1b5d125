"""The external dependencies that an entry point hands to create_app."""

from dataclasses import dataclass

from tailscope.clock import Clock, get_system_time
from tailscope.settings import ServerSettings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock


def create_production_services(settings: ServerSettings) -> Services:
    return Services(
        clock=get_system_time,
    )
