"""Parses the JSON of readsb and of the hosted feeds that share its format."""

import hmac
import re
import secrets
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal

from pydantic import AliasChoices, BaseModel, ConfigDict, Field, ValidationError

from tailscope.traffic.feed import MAX_POSITION_AGE, FeedError, Snapshot
from tailscope.traffic.geometry import compute_distance_nm
from tailscope.traffic.schemas import TrafficTarget

# `now` is in seconds or in milliseconds, by provider. 1e11 seconds is the year 5138.
MIN_MILLISECOND_TIMESTAMP = 1e11
NON_ICAO_PREFIX = "~"
PIA_FLAG = 4
LADD_FLAG = 8
SURFACE_CATEGORY_PREFIX = "C"
SURFACE_TYPE_CODES = {"TWR", "SERV"}
DUPLICATE_DISTANCE_NM = 0.5
DUPLICATE_ALTITUDE_FT = 300

# A US Mode S code converts to the tail number, so a private target gets a keyed hash instead.
PRIVATE_ID_KEY = secrets.token_bytes()


class ReadsbBody(BaseModel):
    now: Annotated[float, Field(gt=0, allow_inf_nan=False)]
    records: Annotated[list[object], Field(validation_alias=AliasChoices("ac", "aircraft"))]


class ReadsbRecord(BaseModel):
    model_config = ConfigDict(allow_inf_nan=False)

    hex: Annotated[str, Field(pattern=r"^~?[0-9a-fA-F]{6}$")]
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lon: Annotated[float, Field(ge=-180, le=180)] | None = None
    seen_pos: Annotated[float, Field(ge=0)] | None = None
    flight: str | None = None
    tail_number: Annotated[str | None, Field(alias="r")] = None
    type_code: Annotated[str | None, Field(alias="t")] = None
    category: str | None = None
    db_flags: Annotated[int | None, Field(alias="dbFlags")] = None
    alt_baro: Annotated[float, Field(ge=-5_000, le=200_000)] | Literal["ground"] | None = None
    gs: Annotated[float, Field(ge=0, le=5_000)] | None = None
    track: float | None = None
    calc_track: float | None = None
    true_heading: float | None = None
    baro_rate: float | None = None
    geom_rate: float | None = None


def parse_snapshot(content: bytes, received_at: datetime) -> Snapshot:
    """Skip malformed records. Raise FeedError if `content` as a whole is invalid or expired."""
    try:
        body = ReadsbBody.model_validate_json(content)
    except ValidationError as error:
        raise FeedError("expected a JSON body with `now` and an `ac` or `aircraft` list") from error

    updated_at = parse_feed_time(body.now, received_at)
    targets = [
        target
        for record in validate_records(body.records)
        if not is_surface_object(record) and (target := convert_record(record, updated_at))
    ]
    return Snapshot(updated_at=updated_at, targets=remove_duplicates(targets))


def convert_to_seconds(timestamp: float) -> float:
    return timestamp / 1000 if timestamp > MIN_MILLISECOND_TIMESTAMP else timestamp


def parse_feed_time(now: float, received_at: datetime) -> datetime:
    # A feed whose clock is fast must not produce positions in the future.
    feed_time = datetime.fromtimestamp(min(convert_to_seconds(now), received_at.timestamp()), UTC)
    age = received_at - feed_time
    if age >= MAX_POSITION_AGE:
        raise FeedError(f"`now` must be less than {MAX_POSITION_AGE} old, got {age}")
    return feed_time


def validate_records(raw_records: list[object]) -> list[ReadsbRecord]:
    records = []
    for raw_record in raw_records:
        with suppress(ValidationError):
            records.append(ReadsbRecord.model_validate(raw_record))
    if raw_records and not records:
        raise FeedError(f"all {len(raw_records)} records are malformed")
    return records


def is_surface_object(record: ReadsbRecord) -> bool:
    category = record.category or ""
    return category.startswith(SURFACE_CATEGORY_PREFIX) or record.type_code in SURFACE_TYPE_CODES


def convert_record(record: ReadsbRecord, feed_time: datetime) -> TrafficTarget | None:
    """Return None if `record` has no current position."""
    if record.lat is None or record.lon is None or record.seen_pos is None:
        return None
    if record.seen_pos >= MAX_POSITION_AGE.total_seconds():
        return None

    address = record.hex.lower()
    is_private = bool((record.db_flags or 0) & (PIA_FLAG | LADD_FLAG))
    callsign = normalize_callsign(record.flight) or normalize_callsign(record.tail_number)
    if record.alt_baro == "ground":
        altitude_ft = None
        track_deg = get_first_known(record.true_heading, record.track)
    else:
        altitude_ft = round_optional(record.alt_baro)
        track_deg = get_first_known(record.track, record.calc_track, record.true_heading)
    return TrafficTarget(
        icao24=create_private_id(address) if is_private else address,
        callsign=None if is_private else callsign,
        type_code=record.type_code,
        lat=record.lat,
        lon=record.lon,
        altitude_ft=altitude_ft,
        ground_speed_kt=round_optional(record.gs),
        track_deg=track_deg,
        vertical_rate_fpm=round_optional(get_first_known(record.baro_rate, record.geom_rate)),
        on_ground=record.alt_baro == "ground",
        is_private=is_private,
        seen_at=feed_time - timedelta(seconds=record.seen_pos),
    )


def normalize_callsign(text: str | None) -> str | None:
    """Remove padding and undecodable characters. A blank or all-zero value is a placeholder."""
    callsign = re.sub(r"[^A-Z0-9-]", "", (text or "").upper())
    return callsign if callsign.strip("0-") else None


def create_private_id(address: str) -> str:
    return "private-" + hmac.digest(PRIVATE_ID_KEY, address.encode(), "sha256").hex()[:12]


def get_first_known(*values: float | None) -> float | None:
    return next((value for value in values if value is not None), None)


def round_optional(value: float | None) -> int | None:
    return None if value is None else round(value)


def remove_duplicates(targets: list[TrafficTarget]) -> list[TrafficTarget]:
    """Drop each TIS-B track that follows an aircraft which also reports its own ICAO address."""
    icao_targets = [target for target in targets if has_icao_address(target)]
    return [
        target
        for target in targets
        if has_icao_address(target)
        or not any(are_colocated(target, icao_target) for icao_target in icao_targets)
    ]


def has_icao_address(target: TrafficTarget) -> bool:
    return not target.icao24.startswith(NON_ICAO_PREFIX)


def are_colocated(first: TrafficTarget, second: TrafficTarget) -> bool:
    if first.altitude_ft is None or second.altitude_ft is None:
        is_same_altitude = first.on_ground and second.on_ground
    else:
        is_same_altitude = abs(first.altitude_ft - second.altitude_ft) <= DUPLICATE_ALTITUDE_FT
    return (
        is_same_altitude
        and compute_distance_nm(first.position, second.position) <= DUPLICATE_DISTANCE_NM
    )
