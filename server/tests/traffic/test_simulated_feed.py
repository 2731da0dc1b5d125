import asyncio

import pytest

from dev.simulated_feed import SimulatedFeed
from tailscope.traffic.cache import FEED_RADIUS_NM, get_cell_center
from tailscope.traffic.geometry import Position, compute_distance_nm
from tests.aircraft.factories import create_registration

PALO_ALTO = Position(37.46, -122.11)


@pytest.fixture
def feed(data_directory, clock, session):
    create_registration(session, "N12345")
    session.commit()
    return SimulatedFeed(data_directory, clock)


def fetch_targets(feed, position=PALO_ALTO):
    reply = asyncio.run(feed.fetch_traffic(get_cell_center(position), FEED_RADIUS_NM))
    return reply.snapshot.targets


@pytest.mark.parametrize("position", [PALO_ALTO, Position(61.2, -150), Position(-17, 180)])
def test_traffic_surrounds_any_position(feed, position):
    targets = fetch_targets(feed, position)

    assert sum(compute_distance_nm(position, target.position) < 25 for target in targets) >= 10


def test_registered_aircraft_has_its_mode_s_code(feed):
    assert ("N12345", "a061d9") in [(item.callsign, item.icao24) for item in fetch_targets(feed)]


def test_targets_move_at_their_reported_speed(feed, clock):
    earlier_targets = fetch_targets(feed)
    clock.advance_time(seconds=10)

    for earlier, later in zip(earlier_targets, fetch_targets(feed), strict=True):
        speed_kt = compute_distance_nm(earlier.position, later.position) * 360
        assert speed_kt == pytest.approx(earlier.ground_speed_kt, rel=0.03)
