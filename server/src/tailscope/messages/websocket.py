"""The WebSocket that delivers a user's events. docs/messages.md describes the protocol."""

import asyncio
from collections.abc import Callable
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool

from tailscope.accounts.models import User
from tailscope.accounts.service import find_user_by_token
from tailscope.dependencies import AppServices, AppSettings, SessionFactory
from tailscope.messages.events import AppEventBroker, EventBroker
from tailscope.messages.schemas import ThreadEvent

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
MAX_SOCKETS_PER_USER = 20
# The client's only frame is its session token.
MAX_FRAME_BYTES = 4096
UNAUTHORIZED_CLOSE_CODE = 4401
TOO_MANY_SOCKETS_CLOSE_CODE = 4429

FindUser = Callable[[], User | None]


async def receive_token(websocket: WebSocket) -> str:
    """Return the text of the first frame, or an empty string if it is binary or late."""
    try:
        frame = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    except TimeoutError:
        return ""
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return frame.get("text") or ""


async def wait_for_event(queue: asyncio.Queue[ThreadEvent]) -> ThreadEvent:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await queue.get()
    except TimeoutError:
        return ThreadEvent(type="heartbeat")


async def forward_events(
    websocket: WebSocket, queue: asyncio.Queue[ThreadEvent], find_user: FindUser
) -> None:
    """Checks the session before each frame, so that none follows a sign-out or an expiry."""
    event = ThreadEvent(type="ready")
    with suppress(WebSocketDisconnect):
        while await run_in_threadpool(find_user):
            await websocket.send_text(event.model_dump_json(by_alias=True, exclude_unset=True))
            event = await wait_for_event(queue)
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def serve_socket(websocket: WebSocket, broker: EventBroker, find_user: FindUser) -> None:
    user = await run_in_threadpool(find_user)
    if user is None:
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        return
    if broker.count_subscriptions(user.id) >= MAX_SOCKETS_PER_USER:
        await websocket.close(TOO_MANY_SOCKETS_CLOSE_CODE)
        return
    with broker.open_subscription(user.id) as queue:
        async with asyncio.TaskGroup() as tasks:
            forwarding = tasks.create_task(forward_events(websocket, queue, find_user))
            # Returns at the disconnection, or at a second frame, which the protocol forbids.
            await websocket.receive()
            forwarding.cancel()


@router.websocket("/threads/events")
async def stream_thread_events(
    websocket: WebSocket,
    broker: AppEventBroker,
    session_factory: SessionFactory,
    settings: AppSettings,
    services: AppServices,
) -> None:
    """The token is in the first frame and not in the URL, which proxies log."""
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        token = await receive_token(websocket)

        def find_user() -> User | None:
            with session_factory() as session:
                return find_user_by_token(session, settings, token, now=services.clock())

        await serve_socket(websocket, broker, find_user)
