from dataclasses import replace
from datetime import datetime

from sqlalchemy.orm import Session

from tailscope.aircraft.responses import summarize_registration
from tailscope.aircraft.service import list_registrations_by_mode_s
from tailscope.traffic.feed import MAX_POSITION_AGE, Snapshot
from tailscope.traffic.geometry import Position, compute_distance_nm
from tailscope.traffic.readsb_format import has_icao_address
from tailscope.traffic.schemas import TrafficTarget

# Keeps a target that is exactly at the range, whatever the floating-point rounding.
RANGE_TOLERANCE_NM = 0.01


def join_registrations(session: Session, snapshot: Snapshot) -> Snapshot:
    mode_s_codes = [
        target.icao24
        for target in snapshot.targets
        if has_icao_address(target) and not target.is_private
    ]
    today = snapshot.updated_at.date()
    registrations = {
        registration.mode_s_code.lower(): summarize_registration(registration, today=today)
        for registration in list_registrations_by_mode_s(session, mode_s_codes)
    }
    targets = [
        target.model_copy(update={"registration": registrations.get(target.icao24)})
        for target in snapshot.targets
    ]
    return replace(snapshot, targets=targets)


def list_targets_in_range(
    snapshot: Snapshot, center: Position, range_nm: float, now: datetime
) -> list[TrafficTarget]:
    expiry_time = now - MAX_POSITION_AGE
    return [
        target
        for target in snapshot.targets
        if target.seen_at > expiry_time
        and compute_distance_nm(center, target.position) <= range_nm + RANGE_TOLERANCE_NM
    ]
