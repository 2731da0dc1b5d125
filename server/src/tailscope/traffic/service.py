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


def list_targets(
    session: Session, snapshot: Snapshot, *, center: Position, range_nm: float, now: datetime
) -> list[TrafficTarget]:
    """Return the unexpired targets within `range_nm` of `center`, with their registrations."""
    targets = [
        target
        for target in snapshot.targets
        if now - target.seen_at < MAX_POSITION_AGE
        and compute_distance_nm(center, target.position) <= range_nm + RANGE_TOLERANCE_NM
    ]
    mode_s_codes = [
        target.icao24 for target in targets if has_icao_address(target) and not target.is_private
    ]
    registrations = {
        registration.mode_s_code.lower(): summarize_registration(registration, today=now.date())
        for registration in list_registrations_by_mode_s(session, mode_s_codes)
    }
    return [
        target.model_copy(update={"registration": registrations.get(target.icao24)})
        for target in targets
    ]
