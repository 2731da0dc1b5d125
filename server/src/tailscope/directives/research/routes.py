from typing import Annotated

from fastapi import APIRouter, Query

from tailscope.aircraft.routes import AircraftId
from tailscope.aircraft.service import get_aircraft
from tailscope.dependencies import CurrentTime, DatabaseSession
from tailscope.directives.research import choices
from tailscope.directives.research.schemas import (
    AircraftDirectives,
    EquipmentCategory,
    EquipmentQuery,
    Name,
    ProductChoice,
)
from tailscope.directives.research.service import research_aircraft
from tailscope.entitlements.dependencies import CallerTier

router = APIRouter(tags=["research"])


@router.get("/aircraft/{aircraft_id}/directives")
def list_aircraft_directives(
    aircraft_id: AircraftId,
    equipment: Annotated[EquipmentQuery, Query()],
    session: DatabaseSession,
    tier: CallerTier,
    now: CurrentTime,
) -> AircraftDirectives:
    """List every current directive to check. The free tier gets the airframe's, and counts."""
    aircraft = get_aircraft(session, aircraft_id)
    return research_aircraft(session, aircraft, equipment, is_paid=tier != "free", now=now)


@router.get("/aircraft/{aircraft_id}/engines")
def list_engine_choices(
    aircraft_id: AircraftId, session: DatabaseSession, q: Name = ""
) -> list[ProductChoice]:
    """Search all engines for `q`. Without `q`, list the series that the registry names."""
    aircraft = get_aircraft(session, aircraft_id)
    if q:
        return choices.search_products(session, "engine", q)
    return choices.list_series_engines(session, aircraft)


@router.get("/propellers")
def list_propeller_choices(session: DatabaseSession, q: Name = "") -> list[ProductChoice]:
    return choices.search_products(session, "propeller", q) if q else []


@router.get("/equipment-categories")
def list_equipment_categories(session: DatabaseSession) -> list[EquipmentCategory]:
    return choices.list_categories(session)
