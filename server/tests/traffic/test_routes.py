import math

import httpx2
import pytest
from pydantic import ValidationError

from tailscope.settings import ServerSettings
from tailscope.traffic.geometry import EARTH_RADIUS_NM
from tailscope.traffic.readsb_feed import DEFAULT_FEED_URL, get_attribution
from tests.aircraft.factories import create_registration
from tests.traffic.factories import CENTER_LAT, CENTER_LON, build_record


def request_traffic(client, **params):
    return client.get("/traffic", params={"lat": CENTER_LAT, "lon": CENTER_LON, "nm": 10} | params)


def list_targets(client):
    return request_traffic(client).json()["targets"]


def test_response_has_the_feed_status_and_the_targets(client):
    assert request_traffic(client).json() == {
        "feedStatus": "live",
        "serverTime": "2027-01-09T12:00:00Z",
        "updatedAt": "2027-01-09T12:00:00Z",
        "staleAfterSeconds": 25,
        "attribution": "ADS-B feed",
        "isSimulated": False,
        "targets": [
            {
                "icao24": "a061d9",
                "callsign": "N12345",
                "typeCode": "C172",
                "lat": CENTER_LAT,
                "lon": CENTER_LON,
                "altitudeFt": 2500,
                "groundSpeedKt": 96,
                "trackDeg": 118.5,
                "verticalRateFpm": 512,
                "onGround": False,
                "isPrivate": False,
                "seenAt": "2027-01-09T11:59:59Z",
                "registration": None,
            }
        ],
    }


def test_target_is_joined_to_the_registry_by_mode_s_code(client, session, traffic_provider):
    create_registration(session, "N12345")
    session.commit()
    traffic_provider.records = [build_record(flight="CAP451")]

    registration = list_targets(client)[0]["registration"]

    assert (registration["tailNumber"], registration["model"]["model"]) == ("N12345", "172N")


@pytest.mark.parametrize("fields", [{"hex": "~a061d9"}, {"dbFlags": 8}])
def test_private_or_non_icao_target_is_not_joined(client, session, traffic_provider, fields):
    create_registration(session, "N12345")
    session.commit()
    traffic_provider.records = [build_record(**fields)]

    assert list_targets(client)[0]["registration"] is None


@pytest.mark.parametrize(("distance_nm", "expected_count"), [(10, 1), (10.1, 0)])
def test_range_includes_its_boundary(client, traffic_provider, distance_nm, expected_count):
    lat = CENTER_LAT + math.degrees(distance_nm / EARTH_RADIUS_NM)
    traffic_provider.records = [build_record(lat=lat)]

    assert len(list_targets(client)) == expected_count


def test_acceptance_check_8_position_70_seconds_old_is_omitted(client, traffic_provider):
    traffic_provider.records = [build_record(seen_pos=70), build_record(hex="abc123", seen_pos=59)]

    assert [target["icao24"] for target in list_targets(client)] == ["abc123"]


def test_position_expires_in_the_cache(client, clock, traffic_provider):
    traffic_provider.records = [build_record(seen_pos=59)]
    list_targets(client)
    clock.advance_time(seconds=1)

    assert list_targets(client) == []


def test_empty_reply_is_live(client, traffic_provider):
    traffic_provider.records = []

    body = request_traffic(client).json()

    assert (body["feedStatus"], body["targets"]) == ("live", [])


def test_feed_failure_is_reported_as_unavailable(client, traffic_provider):
    traffic_provider.failure = httpx2.Response(403)

    body = request_traffic(client).json()

    assert (body["feedStatus"], body["updatedAt"]) == ("unavailable", None)


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 91), ("lat", "nan"), ("lon", -181), ("lon", "inf"), ("nm", 0), ("nm", 56)],
)
def test_invalid_parameter_is_rejected_without_a_feed_request(
    client, traffic_provider, name, value
):
    response = request_traffic(client, **{name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [name]
    assert traffic_provider.requests == []


def test_default_feed_has_the_credit_that_its_license_requires():
    assert get_attribution(DEFAULT_FEED_URL) == "adsb.lol contributors (ODbL)"


@pytest.mark.parametrize("url", ["feed.test/{lat}", "https://feed.test/{latitude}"])
def test_invalid_feed_url_is_rejected_at_startup(settings, url):
    with pytest.raises(ValidationError, match="traffic_feed_url"):
        ServerSettings(secret_key=settings.secret_key, traffic_feed_url=url)
