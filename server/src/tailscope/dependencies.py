"""FastAPI dependencies that all subjects share.

Those that do no I/O are coroutines, because FastAPI runs a plain function in its thread pool.
"""

from collections.abc import Iterator
from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from tailscope.rate_limits import RateLimiter
from tailscope.services import Services
from tailscope.session_limits import acquire_session_slot
from tailscope.settings import ServerSettings


async def get_settings(connection: HTTPConnection) -> ServerSettings:
    return cast(ServerSettings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    return cast(sessionmaker[Session], connection.app.state.session_factory)


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    return cast(RateLimiter, connection.app.state.rate_limiter)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppSettings = Annotated[ServerSettings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_current_time(services: AppServices) -> datetime:
    return services.clock()


def get_session(
    session_factory: SessionFactory,
    _slot: Annotated[None, Depends(acquire_session_slot, scope="function")],
) -> Iterator[Session]:
    """Commit once when the route returns, and roll back if it raises."""
    with session_factory() as session:
        yield session
        session.commit()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# scope="function" commits before the response is sent, so a failed commit is not reported as 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
