import json
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.traffic.feed import FeedError
from tailscope.traffic.readsb_format import parse_snapshot
from tests.traffic.factories import CENTER_LAT, build_body, build_record

NOW = datetime.fromtimestamp(1_700_000_000, UTC)


def parse_records(*records):
    return parse_snapshot(build_body(records, NOW), NOW).targets


def parse_record(**overrides):
    [target] = parse_records(build_record(**overrides))
    return target


@pytest.mark.parametrize(("list_key", "now"), [("ac", 1.7e12), ("aircraft", 1.7e9)])
def test_position_age_is_subtracted_from_the_feed_time(list_key, now):
    content = json.dumps({"now": now, list_key: [build_record(seen_pos=40, seen=1)]}).encode()

    [target] = parse_snapshot(content, NOW + timedelta(seconds=2)).targets

    assert target.seen_at.timestamp() == 1_699_999_960


def test_fast_feed_clock_gives_no_future_position():
    content = build_body([build_record(seen_pos=1)], NOW + timedelta(minutes=5))

    assert parse_snapshot(content, NOW).targets[0].seen_at == NOW - timedelta(seconds=1)


def test_ground_altitude_does_not_abort_the_reply():
    targets = parse_records(*(build_record(alt_baro=value) for value in [900, "ground", 35000]))

    assert [target.altitude_ft for target in targets] == [900, None, 35000]


@pytest.mark.parametrize(("alt_baro", "expected"), [("ground", True), (0, False), (-175, False)])
def test_only_the_ground_value_means_on_ground(alt_baro, expected):
    assert parse_record(alt_baro=alt_baro).on_ground is expected


def test_unknown_values_are_null():
    target = parse_record(alt_baro=None, gs=None, track=None, baro_rate=None)

    assert target.altitude_ft is None
    assert target.ground_speed_kt is None
    assert target.track_deg is None
    assert target.vertical_rate_fpm is None


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"flight": "UAL1542 "}, "UAL1542"),
        ({"flight": ".N955JB "}, "N955JB"),
        ({"flight": "        ", "r": "C-GABC"}, "C-GABC"),
        ({"flight": "00000000"}, None),
        ({"flight": None}, None),
    ],
)
def test_callsign_is_normalized(fields, expected):
    assert parse_record(**fields).callsign == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"track": 0, "true_heading": 10}, 0),
        ({"track": None, "calc_track": 45}, 45),
        ({"alt_baro": "ground", "track": 20, "true_heading": 298}, 298),
        ({"track": None, "mag_heading": 90, "nav_heading": 90}, None),
    ],
)
def test_track_comes_from_a_true_direction(fields, expected):
    assert parse_record(**fields).track_deg == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": None, "lon": None, "lastPosition": {"lat": 37.6, "lon": -122.4, "seen_pos": 75}},
        {"lat": None, "lon": None, "rr_lat": 37.6, "rr_lon": -122.4},
        {"seen_pos": 60},
        {"category": "C2"},
        {"t": "TWR", "category": "A0"},
        {"t": "SERV"},
    ],
)
def test_record_without_a_current_aircraft_position_is_dropped(fields):
    assert parse_records(build_record(**fields)) == []


@pytest.mark.parametrize(
    "malformed_record",
    [None, "text", {}, build_record(lat=91), build_record(gs="fast"), build_record(hex="xyz")],
)
def test_malformed_record_is_skipped(malformed_record):
    targets = parse_records(malformed_record, build_record(hex="ABC123"))

    assert [target.icao24 for target in targets] == ["abc123"]


@given(
    st.dictionaries(
        st.sampled_from([*build_record(), "dbFlags", "r", "geom_rate"]),
        st.none() | st.floats() | st.integers() | st.text() | st.lists(st.integers()),
    )
)
def test_no_field_value_affects_another_record(fields):
    targets = parse_records(build_record(hex="abc123"), build_record() | fields)

    assert targets[0].icao24 == "abc123"


@pytest.mark.parametrize(
    "content",
    [
        b"<html>Bad gateway</html>",
        b'{"now": 1700000000, "msg": "error"}',
        b'{"ac": []}',
        build_body([{"icao": "a061d9"}], NOW),
        build_body([build_record()], NOW - timedelta(seconds=60)),
    ],
    ids=["not JSON", "no list", "no time", "no valid record", "expired"],
)
def test_unusable_reply_is_an_error(content):
    with pytest.raises(FeedError):
        parse_snapshot(content, NOW)


@pytest.mark.parametrize("db_flags", [4, 8, 9])
def test_privacy_flag_removes_the_identity(db_flags):
    target = parse_record(dbFlags=db_flags, r="N12345", ownOp="Example Owner")

    assert target.is_private
    assert not any(text in target.model_dump_json() for text in ["N12345", "a061d9", "Owner"])


def test_private_id_is_stable_between_replies():
    assert parse_record(dbFlags=8).icao24 == parse_record(dbFlags=8, alt_baro=3000).icao24


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"hex": "~2b0cb5", "lat": CENTER_LAT + 0.002, "alt_baro": 2525, "gs": 203}, 1),
        ({"hex": "~2b0cb5", "alt_baro": 2800}, 1),
        ({"hex": "~2b0cb5", "alt_baro": 2825}, 2),
        ({"hex": "~2b0cb5", "alt_baro": None}, 2),
        ({"hex": "~2b0cb5", "lat": CENTER_LAT + 0.01}, 2),
        ({"hex": "a2d17e"}, 2),
    ],
)
def test_only_a_colocated_tisb_track_is_a_duplicate(fields, expected_count):
    targets = parse_records(build_record(flight=None, **fields), build_record())

    assert len(targets) == expected_count
    assert targets[-1].callsign == "N12345"
