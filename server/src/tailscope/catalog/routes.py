from fastapi import APIRouter, Depends

from tailscope.aircraft.routes import AircraftId
from tailscope.aircraft.service import get_aircraft
from tailscope.catalog import service
from tailscope.catalog.schemas import PerformanceData, TypeData
from tailscope.dependencies import DatabaseSession
from tailscope.entitlements.dependencies import require_paid_tier

router = APIRouter(tags=["catalog"])


@router.get("/aircraft/{aircraft_id}/type-data", dependencies=[Depends(require_paid_tier)])
def get_type_data(aircraft_id: AircraftId, session: DatabaseSession) -> TypeData:
    return service.get_type_data(get_aircraft(session, aircraft_id))


@router.get("/aircraft/{aircraft_id}/performance")
def get_performance_data(aircraft_id: AircraftId, session: DatabaseSession) -> PerformanceData:
    return service.get_performance_data(get_aircraft(session, aircraft_id))
