"""Passes events from requests to the open WebSockets of this process."""

from asyncio import Queue
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from typing import Annotated, cast

from fastapi import BackgroundTasks, Depends
from fastapi.requests import HTTPConnection

from tailscope.messages.schemas import ThreadEvent

CHANGE_EVENT = ThreadEvent(type="change")


class EventBroker:
    """Not thread-safe: use it on the event loop only."""

    def __init__(self) -> None:
        self._queues_by_user_id: dict[int, set[Queue[ThreadEvent]]] = {}

    def count_subscriptions(self, user_id: int) -> int:
        return len(self._queues_by_user_id.get(user_id, ()))

    @contextmanager
    def open_subscription(self, user_id: int) -> Iterator[Queue[ThreadEvent]]:
        queue: Queue[ThreadEvent] = Queue()
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def publish_event(self, user_ids: Iterable[int], event: ThreadEvent) -> None:
        """A coroutine, so that as a background task it runs on the event loop."""
        for user_id in user_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                queue.put_nowait(event)


async def get_event_broker(connection: HTTPConnection) -> EventBroker:
    return cast(EventBroker, connection.app.state.event_broker)


AppEventBroker = Annotated[EventBroker, Depends(get_event_broker)]
PublishEvent = Callable[[Iterable[int], ThreadEvent], None]


async def get_event_publisher(broker: AppEventBroker, tasks: BackgroundTasks) -> PublishEvent:
    """Background tasks run after the request's commit, and not at all if the request fails."""
    return lambda user_ids, event: tasks.add_task(broker.publish_event, user_ids, event)


EventPublisher = Annotated[PublishEvent, Depends(get_event_publisher)]
