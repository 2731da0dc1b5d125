from typing import Annotated

from fastapi import APIRouter, Path, Query
from fastapi.concurrency import run_in_threadpool

from tailscope.aircraft import service
from tailscope.aircraft.responses import describe_aircraft
from tailscope.aircraft.schemas import AircraftDetail
from tailscope.aircraft.search import service as search
from tailscope.aircraft.search.schemas import PopularModels, SearchResults
from tailscope.datasets.service import get_dataset_status
from tailscope.dependencies import CurrentTime, DatabaseSession, SessionFactory

MAX_AIRCRAFT_ID_LENGTH = 100
MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100
DEFAULT_RESULT_LIMIT = 10
MAX_RESULT_LIMIT = 500
POPULAR_MODEL_COUNT = 6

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


@router.get("/search")
async def search_aircraft(
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    session_factory: SessionFactory,
    now: CurrentTime,
    limit: Annotated[
        int, Query(ge=1, le=MAX_RESULT_LIMIT, description="Results in each group")
    ] = DEFAULT_RESULT_LIMIT,
) -> SearchResults:
    """Find models and registrations. A query of fewer than 2 characters matches nothing."""
    query = q if len(q.strip()) >= MIN_QUERY_LENGTH else ""
    # These short, indexed reads run on the event loop: in the thread pool, contention for the GIL
    # halves the request rate.
    with session_factory() as session:
        cache = search.model_index_cache
        # Rebuilding the index after an import takes a second, which is too long for the event loop.
        index = cache.find_current_value(session) or await run_in_threadpool(
            cache.get_value, session
        )
        models = index.search_models(query)
        registrations, registration_count = search.search_registrations(
            session, index, query, limit=limit, today=now.date()
        )
        return SearchResults(
            models=models[:limit],
            model_count=len(models),
            registrations=registrations,
            registration_count=registration_count,
            dataset=get_dataset_status(session, "registry", now=now),
        )


@router.get("/models/popular")
def list_popular_models(session: DatabaseSession, now: CurrentTime) -> PopularModels:
    return PopularModels(
        models=search.list_popular_models(session, limit=POPULAR_MODEL_COUNT),
        dataset=get_dataset_status(session, "registry", now=now),
    )
