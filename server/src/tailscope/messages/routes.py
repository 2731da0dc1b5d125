from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends
from limits import RateLimitItemPerHour, RateLimitItemPerMinute

from tailscope.accounts.dependencies import CurrentUser
from tailscope.dependencies import (
    AppRateLimiter,
    AppServices,
    CurrentTime,
    DatabaseSession,
    SessionFactory,
)
from tailscope.listings.routes import REPORTS_PER_USER
from tailscope.messages import blocking, inbox, service, websocket
from tailscope.messages.events import CHANGE_EVENT, EventPublisher
from tailscope.messages.models import Thread
from tailscope.messages.notification import build_seller_mail, notify_seller
from tailscope.messages.schemas import (
    BoundedInteger,
    MessageCreate,
    MessagePage,
    ReadPosition,
    ThreadAbuseReportCreate,
    ThreadCreate,
    ThreadEvent,
    ThreadMessage,
    ThreadPage,
    ThreadSummary,
    UnreadCount,
)
from tailscope.rate_limits import RateLimit

router = APIRouter(tags=["messages"])
router.include_router(websocket.router)

THREAD_OPENINGS_PER_USER = RateLimit(
    name="thread_openings_per_user",
    rate=RateLimitItemPerHour(200),
    message="You’ve opened too many conversations. Try again in an hour.",
)
# Each start sends a mail.
THREAD_STARTS_PER_USER = RateLimit(
    name="thread_starts_per_user",
    rate=RateLimitItemPerHour(30),
    message="You’ve contacted too many sellers. Try again in an hour.",
)
MESSAGES_PER_USER = RateLimit(
    name="messages_per_user",
    rate=RateLimitItemPerMinute(60),
    message="You’re sending messages too quickly. Try again in a minute.",
)
BLOCK_CHANGES_PER_USER = RateLimit(
    name="block_changes_per_user",
    rate=RateLimitItemPerHour(100),
    message="You’ve blocked or unblocked too often. Try again in an hour.",
)


def get_own_thread(thread_id: UUID, user: CurrentUser, session: DatabaseSession) -> Thread:
    return service.get_own_thread(session, str(thread_id), user)


OwnThread = Annotated[Thread, Depends(get_own_thread)]


@router.get("/threads")
def list_threads(
    user: CurrentUser, session: DatabaseSession, offset: BoundedInteger = 0
) -> ThreadPage:
    """List the caller's threads, the most recently updated first."""
    return inbox.get_thread_page(session, user, offset)


@router.post("/threads")
def open_thread(
    body: ThreadCreate,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    now: CurrentTime,
) -> ThreadSummary:
    """Get or create the caller's thread about a listing. The seller does not see it while empty."""
    rate_limiter.enforce_limit(THREAD_OPENINGS_PER_USER, str(user.id))
    thread = service.get_or_create_thread(session, str(body.listing_id), user, now=now)
    return inbox.summarize_threads(session, [thread], user)[0]


@router.get("/threads/unread-count")
def get_unread_count(user: CurrentUser, session: DatabaseSession) -> UnreadCount:
    return UnreadCount(unread_count=inbox.count_unread_messages(session, user).total())


@router.get("/threads/{thread_id}")
def get_thread(thread: OwnThread, user: CurrentUser, session: DatabaseSession) -> ThreadSummary:
    return inbox.summarize_threads(session, [thread], user)[0]


@router.get("/threads/{thread_id}/messages")
def list_messages(
    thread: OwnThread, session: DatabaseSession, cursor: BoundedInteger | None = None
) -> MessagePage:
    """`cursor` is the nextCursor of the previous page."""
    return service.get_message_page(session, thread, cursor)


@router.post("/threads/{thread_id}/messages", status_code=HTTPStatus.CREATED)
def send_message(
    thread: OwnThread,
    body: MessageCreate,
    user: CurrentUser,
    session: DatabaseSession,
    session_factory: SessionFactory,
    services: AppServices,
    rate_limiter: AppRateLimiter,
    publish_event: EventPublisher,
    tasks: BackgroundTasks,
    now: CurrentTime,
) -> ThreadMessage:
    rate_limiter.enforce_limit(MESSAGES_PER_USER, str(user.id))
    if not thread.is_started:
        rate_limiter.enforce_limit(THREAD_STARTS_PER_USER, str(user.id))
    row = service.add_message(session, thread, user, body, now=now)
    message = ThreadMessage.model_validate(row)
    publish_event(thread.participant_ids, ThreadEvent(type="message", message=message))
    if user.id == thread.buyer_id and not thread.is_seller_notified:
        mail = build_seller_mail(thread, message.text)
        tasks.add_task(notify_seller, session_factory, services.mailer, thread.id, mail)
    return message


@router.put("/threads/{thread_id}/read-position", status_code=HTTPStatus.NO_CONTENT)
def mark_thread_read(
    thread: OwnThread,
    body: ReadPosition,
    user: CurrentUser,
    session: DatabaseSession,
    publish_event: EventPublisher,
) -> None:
    if service.mark_messages_read(session, thread, user, body.message_id) > 0:
        publish_event([user.id], CHANGE_EVENT)


@router.put("/threads/{thread_id}/block", status_code=HTTPStatus.NO_CONTENT)
def block_other_user(
    thread: OwnThread,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    publish_event: EventPublisher,
) -> None:
    """Stop messages in every thread between the caller and this thread's other participant."""
    rate_limiter.enforce_limit(BLOCK_CHANGES_PER_USER, str(user.id))
    service.lock_thread(session, thread)
    blocking.block_user(session, blocker=user, blocked=thread.get_other_user(user))
    publish_event(thread.participant_ids, CHANGE_EVENT)


@router.delete("/threads/{thread_id}/block", status_code=HTTPStatus.NO_CONTENT)
def unblock_other_user(
    thread: OwnThread,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    publish_event: EventPublisher,
) -> None:
    rate_limiter.enforce_limit(BLOCK_CHANGES_PER_USER, str(user.id))
    blocking.unblock_user(session, blocker=user, blocked=thread.get_other_user(user))
    publish_event(thread.participant_ids, CHANGE_EVENT)


@router.post("/threads/{thread_id}/reports", status_code=HTTPStatus.NO_CONTENT)
def report_thread(
    thread: OwnThread,
    body: ThreadAbuseReportCreate,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    now: CurrentTime,
) -> None:
    rate_limiter.enforce_limit(REPORTS_PER_USER, str(user.id))
    service.report_thread(session, thread, user, body, now=now)
