from typing import Annotated

from fastapi import APIRouter, Path

from tailscope.aircraft import service
from tailscope.aircraft.responses import describe_aircraft
from tailscope.aircraft.schemas import AircraftDetail
from tailscope.datasets.service import get_dataset_status
from tailscope.dependencies import CurrentTime, DatabaseSession

MAX_AIRCRAFT_ID_LENGTH = 100

AircraftId = Annotated[
    str, Path(max_length=MAX_AIRCRAFT_ID_LENGTH, description="A tail number or a model id")
]

router = APIRouter(tags=["aircraft"])


@router.get("/aircraft/{aircraft_id}")
def get_aircraft(
    aircraft_id: AircraftId, session: DatabaseSession, now: CurrentTime
) -> AircraftDetail:
    aircraft = service.get_aircraft(session, aircraft_id)
    dataset = get_dataset_status(session, "registry", now=now)
    return describe_aircraft(aircraft, dataset, today=now.date())
