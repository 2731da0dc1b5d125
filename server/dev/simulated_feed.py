"""A traffic feed that flies simulated aircraft around any position."""

import math
import random
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from pathlib import Path

from sqlalchemy import select

from tailscope.aircraft.models import AircraftModel, Configuration, Registration
from tailscope.clock import Clock
from tailscope.database import open_session
from tailscope.traffic.feed import FeedReply, Snapshot
from tailscope.traffic.geometry import Position
from tailscope.traffic.schemas import TrafficTarget

FLIGHT_COUNT = 140
MAX_REGISTERED_FLIGHT_COUNT = 80
PRIVATE_FLIGHT_INTERVAL = 12
NM_PER_DEGREE = 60
ALTITUDE_CYCLE_MINUTES = 20
# Successive multiples of this angle spread points evenly over a disc.
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
SPIRAL_SPACING_NM = 2.9
AIRLINE_CODES = ["AAL", "ASA", "DAL", "JBU", "SKW", "SWA", "UAL"]
AIRLINER_TYPE_CODES = ["A320", "A21N", "B738", "B39M", "E75L"]


@dataclass(frozen=True)
class FlightProfile:
    """Each field is a (minimum, maximum) pair."""

    speed_kt: tuple[int, int]
    altitude_ft: tuple[int, int]
    turn_radius_nm: tuple[int, int]


PISTON_PROFILE = FlightProfile((90, 140), (1_500, 7_500), (3, 7))
JET_PROFILE = FlightProfile((260, 450), (12_000, 34_000), (15, 35))
PROFILES_BY_CONFIGURATION: dict[Configuration, FlightProfile] = {
    "high_wing_single": PISTON_PROFILE,
    "low_wing_single": PISTON_PROFILE,
    "propeller_twin": FlightProfile((140, 190), (4_000, 11_000), (6, 12)),
    "helicopter": FlightProfile((70, 105), (700, 1_500), (2, 4)),
    "business_jet": JET_PROFILE,
    "airliner": JET_PROFILE,
}


@dataclass(frozen=True, kw_only=True)
class Flight:
    icao24: str
    callsign: str | None
    profile: FlightProfile
    type_code: str | None = None
    is_private: bool = False


class SimulatedFeed:
    attribution = "simulated, not real aircraft"
    is_simulated = True
    min_interval_seconds = 0.0

    def __init__(self, data_directory: Path, clock: Clock) -> None:
        self._data_directory = data_directory
        self._clock = clock

    @cached_property
    def _flights(self) -> list[Flight]:
        flights = load_registered_flights(self._data_directory)
        remaining_indexes = range(len(flights), FLIGHT_COUNT)
        return flights + [create_unregistered_flight(index) for index in remaining_indexes]

    async def fetch_traffic(self, center: Position, radius_nm: int) -> FeedReply:
        now = self._clock()
        targets = [
            simulate_target(flight, index, center, now)
            for index, flight in enumerate(self._flights)
        ]
        return FeedReply(snapshot=Snapshot(updated_at=now, targets=targets))


def load_registered_flights(data_directory: Path) -> list[Flight]:
    statement = (
        select(Registration)
        .join(Registration.model)
        .where(
            Registration.status == "valid",
            AircraftModel.configuration.in_(PROFILES_BY_CONFIGURATION),
        )
        .order_by(Registration.tail_number)
        .limit(MAX_REGISTERED_FLIGHT_COUNT)
    )
    with open_session(data_directory) as session:
        registrations = session.scalars(statement).all()
    return [
        Flight(
            icao24=registration.mode_s_code.lower(),
            callsign=registration.tail_number,
            profile=PROFILES_BY_CONFIGURATION[registration.model.configuration],
        )
        for registration in registrations
    ]


def create_unregistered_flight(index: int) -> Flight:
    if index % PRIVATE_FLIGHT_INTERVAL == 0:
        return Flight(
            icao24=f"private-{index}",
            callsign=None,
            profile=JET_PROFILE,
            type_code="GLF5",
            is_private=True,
        )
    generator = random.Random(index)
    return Flight(
        # Outside the US block, so that the code matches no registration.
        icao24=f"f{index:05x}",
        callsign=f"{generator.choice(AIRLINE_CODES)}{generator.randint(100, 2999)}",
        profile=JET_PROFILE,
        type_code=generator.choice(AIRLINER_TYPE_CODES),
    )


def simulate_target(flight: Flight, index: int, center: Position, now: datetime) -> TrafficTarget:
    """Each flight climbs and descends on a circle, so its state is a function of `now` alone."""
    generator = random.Random(flight.icao24)
    speed_kt = generator.randint(*flight.profile.speed_kt)
    turn_radius_nm = generator.uniform(*flight.profile.turn_radius_nm)
    turn_direction = generator.choice([-1, 1])
    mean_altitude_ft = round(generator.randint(*flight.profile.altitude_ft) / 500) * 500
    amplitude_ft = generator.choice([0, min(0.45 * mean_altitude_ft, 2_000)])
    phase = generator.uniform(0, math.tau)

    minutes = now.timestamp() / 60
    turn_angle = phase + turn_direction * speed_kt * minutes / 60 / turn_radius_nm
    offset_nm = SPIRAL_SPACING_NM * math.sqrt(index)
    north_nm = offset_nm * math.cos(index * GOLDEN_ANGLE) + turn_radius_nm * math.cos(turn_angle)
    east_nm = offset_nm * math.sin(index * GOLDEN_ANGLE) + turn_radius_nm * math.sin(turn_angle)
    lon = center.lon + east_nm / NM_PER_DEGREE / math.cos(math.radians(center.lat))
    radians_per_minute = math.tau / ALTITUDE_CYCLE_MINUTES
    altitude_angle = phase + radians_per_minute * minutes

    return TrafficTarget(
        icao24=flight.icao24,
        callsign=flight.callsign,
        type_code=flight.type_code,
        lat=max(-90, min(90, center.lat + north_nm / NM_PER_DEGREE)),
        lon=math.remainder(lon, 360),
        altitude_ft=round((mean_altitude_ft + amplitude_ft * math.sin(altitude_angle)) / 25) * 25,
        ground_speed_kt=speed_kt,
        track_deg=(math.degrees(turn_angle) + 90 * turn_direction) % 360,
        vertical_rate_fpm=round(amplitude_ft * radians_per_minute * math.cos(altitude_angle)),
        on_ground=False,
        is_private=flight.is_private,
        seen_at=now,
    )
