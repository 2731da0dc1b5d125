"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker
from starlette.exceptions import HTTPException

from tailscope.accounts.routes import router as accounts_router
from tailscope.aircraft.routes import router as aircraft_router
from tailscope.catalog.loader import get_catalog
from tailscope.catalog.routes import router as catalog_router
from tailscope.database import create_database_engine
from tailscope.datasets.routes import router as datasets_router
from tailscope.directives.research.routes import router as research_router
from tailscope.directives.routes import router as directives_router
from tailscope.entitlements.routes import router as entitlements_router
from tailscope.errors import ApiError, ErrorBody, handle_exception
from tailscope.health import router as health_router
from tailscope.listings.routes import router as listings_router
from tailscope.logs import RequestLogMiddleware
from tailscope.market.routes import router as market_router
from tailscope.messages.events import EventBroker
from tailscope.messages.routes import router as messages_router
from tailscope.rate_limits import RateLimiter
from tailscope.scan.queue import ScanQueue
from tailscope.scan.routes import router as scan_router
from tailscope.services import Services
from tailscope.session_limits import SessionLimiter
from tailscope.settings import ServerSettings
from tailscope.traffic.cache import TrafficCache
from tailscope.traffic.routes import router as traffic_router

# Routes that receive images set their own max_body_size.
MAX_BODY_BYTES = 256 * 1024
MIN_COMPRESSED_BYTES = 16 * 1024

ROUTERS = [
    accounts_router,
    aircraft_router,
    catalog_router,
    datasets_router,
    directives_router,
    entitlements_router,
    health_router,
    listings_router,
    market_router,
    messages_router,
    research_router,
    scan_router,
    traffic_router,
]


def create_app(settings: ServerSettings, services: Services) -> FastAPI:
    # A malformed data file fails the start, and no request waits for the files to be read.
    get_catalog()
    engine = create_database_engine(settings.data_directory)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Tailscope",
        version=version("tailscope"),
        lifespan=lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses={422: {"model": ErrorBody, "description": "Invalid input"}},
        # The route's function name becomes the function name in the generated client.
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = sessionmaker(engine, expire_on_commit=False)
    app.state.session_limiter = SessionLimiter()
    app.state.rate_limiter = RateLimiter()
    app.state.event_broker = EventBroker()
    app.state.traffic_cache = TrafficCache(
        services.traffic_feed, services.clock, app.state.session_factory
    )
    app.state.scan_queue = ScanQueue()

    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    for exception_class in (ApiError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(exception_class, handle_exception)
    for router in ROUTERS:
        app.include_router(router)
    return app
