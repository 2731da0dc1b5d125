from datetime import datetime
from typing import Literal

from tailscope.aircraft.schemas import RegistrationSummary
from tailscope.schemas import ApiModel
from tailscope.traffic.geometry import Position

FeedStatus = Literal["live", "delayed", "unavailable"]


class TrafficTarget(ApiModel):
    icao24: str
    """The Mode S code, with the prefix `~` if it is not an ICAO address. Opaque if `isPrivate`."""
    callsign: str | None
    type_code: str | None
    """The ICAO type designator, such as C172."""
    lat: float
    lon: float
    altitude_ft: int | None
    """Uncorrected pressure altitude. Null on the ground."""
    ground_speed_kt: int | None
    track_deg: float | None
    vertical_rate_fpm: int | None
    on_ground: bool
    is_private: bool
    """The aircraft is in the FAA's LADD or PIA program."""
    seen_at: datetime
    """The time of the position."""
    registration: RegistrationSummary | None = None

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lon)


class TrafficResponse(ApiModel):
    feed_status: FeedStatus
    server_time: datetime
    updated_at: datetime | None
    """When the feed produced the data. Null if there is none, so `targets` is unknown."""
    stale_after_seconds: float
    """The age from which a position is stale, given the feed's request interval."""
    attribution: str
    is_simulated: bool
    targets: list[TrafficTarget]


class Airport(ApiModel):
    identifier: str
    """The FAA identifier, or the ICAO code of an airport that has none."""
    name: str
    location: str
    lat: float
    lon: float


class AirportList(ApiModel):
    items: list[Airport]
