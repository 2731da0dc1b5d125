"""Logging that omits URLs, because query strings contain users' positions."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("tailscope.requests")


def configure_logging(level: int = logging.INFO) -> None:
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(message)s")
    # Only this package logs below WARNING: httpx2 logs request URLs at INFO.
    logging.getLogger("tailscope").setLevel(level)


class RequestLogMiddleware:
    """Logs the method, route template, status and duration of each HTTP request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                template = getattr(scope.get("route"), "path", "(no route)")
                duration_ms = (time.perf_counter() - start_time) * 1000
                logger.info(
                    "%s %s %d %.0f ms", scope["method"], template, message["status"], duration_ms
                )
            await send(message)

        await self.app(scope, receive, send_and_log)
