"""Reads and changes one thread."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.orm import Session

from tailscope.accounts.models import User
from tailscope.errors import ForbiddenError, NotFoundError
from tailscope.listings.service import get_visible_listing, lock_listing
from tailscope.messages.blocking import get_thread_status, list_blocks
from tailscope.messages.models import Message, Thread, ThreadAbuseReport
from tailscope.messages.schemas import (
    MessageCreate,
    MessagePage,
    ThreadAbuseReportCreate,
    ThreadMessage,
)
from tailscope.row_locks import lock_row

MESSAGE_PAGE_SIZE = 50
NOT_FOUND_MESSAGE = "This conversation is no longer available."


def build_visibility_filter(viewer: User) -> ColumnElement[bool]:
    return or_(
        Thread.buyer_id == viewer.id,
        and_(Thread.seller_id == viewer.id, Thread.last_message_id.is_not(None)),
    )


def get_own_thread(session: Session, thread_id: str, user: User) -> Thread:
    """Another user's thread raises the same NotFoundError as an unknown `thread_id`."""
    thread = session.scalar(
        select(Thread).where(Thread.id == thread_id, build_visibility_filter(user))
    )
    if thread is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return thread


def lock_thread(session: Session, thread: Thread) -> None:
    lock_row(session, thread, not_found_message=NOT_FOUND_MESSAGE)


def get_or_create_thread(
    session: Session, listing_id: str, buyer: User, *, now: datetime
) -> Thread:
    listing = get_visible_listing(session, listing_id, buyer)
    if listing.seller_id == buyer.id:
        raise ForbiddenError("This is your own listing.")
    lock_listing(session, listing)
    thread = session.scalar(select(Thread).filter_by(listing_id=listing.id, buyer_id=buyer.id))
    if thread is not None:
        return thread
    if listing.state != "active":
        raise ForbiddenError("This aircraft is no longer for sale.")
    thread = Thread(
        id=str(uuid4()),
        listing=listing,
        listing_title=listing.title,
        buyer=buyer,
        seller=listing.seller,
        updated_at=now,
    )
    session.add(thread)
    session.flush()
    return thread


def add_message(
    session: Session, thread: Thread, sender: User, body: MessageCreate, *, now: datetime
) -> Message:
    """Append a message, or return `sender`'s existing message of the same client id."""
    lock_thread(session, thread)
    key = {"sender_id": sender.id, "thread_id": thread.id, "client_id": str(body.client_id)}
    message = session.scalar(select(Message).filter_by(**key))
    if message is not None:
        return message
    if get_thread_status(thread, sender, list_blocks(session, sender)) != "open":
        raise ForbiddenError("You can’t send messages in this conversation.")
    recipient = thread.get_other_user(sender)
    message = Message(**key, recipient_id=recipient.id, text=body.text, sent_at=now)
    session.add(message)
    session.flush()
    thread.last_message_id = message.id
    thread.updated_at = now
    return message


def get_message_page(session: Session, thread: Thread, cursor: int | None) -> MessagePage:
    """Return the newest messages whose id is below `cursor`."""
    statement = select(Message).where(Message.thread_id == thread.id).order_by(Message.id.desc())
    if cursor is not None:
        statement = statement.where(Message.id < cursor)
    messages = session.scalars(statement.limit(MESSAGE_PAGE_SIZE + 1)).all()
    items = [ThreadMessage.model_validate(message) for message in messages[:MESSAGE_PAGE_SIZE]]
    has_more = len(messages) > MESSAGE_PAGE_SIZE
    return MessagePage(items=items, next_cursor=items[-1].id if has_more else None)


def mark_messages_read(session: Session, thread: Thread, reader: User, message_id: int) -> int:
    """Mark `reader`'s incoming messages up to `message_id` read. Return how many were unread."""
    statement = (
        update(Message)
        .filter_by(recipient_id=reader.id, is_read=False, thread_id=thread.id)
        .where(Message.id <= message_id)
        .values(is_read=True)
    )
    return len(session.scalars(statement.returning(Message.id)).all())


def report_thread(
    session: Session,
    thread: Thread,
    reporter: User,
    body: ThreadAbuseReportCreate,
    *,
    now: datetime,
) -> None:
    """Record a report, unless an identical one is open."""
    lock_thread(session, thread)
    values = {"thread_id": thread.id, "reporter_id": reporter.id, **body.model_dump()}
    if session.scalar(select(ThreadAbuseReport).filter_by(**values, is_closed=False)) is None:
        session.add(ThreadAbuseReport(**values, created_at=now))
