from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tailscope.listings.fields import Comment, replace_error_message
from tailscope.listings.models import ListingState
from tailscope.messages.models import ThreadAbuseReason
from tailscope.schemas import ApiModel

MAX_MESSAGE_LENGTH = 4_000
# JavaScript's largest exact integer, which is within SQLite's range.
MAX_INTEGER = 2**53 - 1

# "closed" does not tell the viewer whether the other user blocked them.
ThreadStatus = Literal["open", "blocked_by_viewer", "closed"]

BoundedInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
MessageText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
    replace_error_message(f"Write a message of 1 to {MAX_MESSAGE_LENGTH:,} characters."),
]


class ThreadCreate(ApiModel):
    listing_id: UUID


class MessageCreate(ApiModel):
    client_id: UUID
    """Repeating a request with the same clientId returns the existing message, unchanged."""
    text: MessageText


class ReadPosition(ApiModel):
    message_id: BoundedInteger
    """The newest message that the user has seen."""


class ThreadAbuseReportCreate(ApiModel):
    reason: ThreadAbuseReason
    comment: Comment = ""


class ThreadMessage(ApiModel):
    id: int
    client_id: str
    thread_id: str
    listing_id: str | None
    sender_id: int
    text: str
    sent_at: datetime


class MessagePage(ApiModel):
    items: list[ThreadMessage]
    """Newest first."""
    next_cursor: int | None


class Participant(ApiModel):
    id: int
    display_name: str


class ThreadListing(ApiModel):
    id: str
    state: ListingState
    price_usd: int
    thumbnail_url: str | None


class ThreadSummary(ApiModel):
    id: str
    status: ThreadStatus
    viewer_role: Literal["buyer", "seller"]
    other_user: Participant
    listing_title: str
    listing: ThreadListing | None
    """Null if the listing was deleted or is not visible to the viewer."""
    last_message: ThreadMessage | None
    unread_count: int
    updated_at: datetime


class ThreadPage(ApiModel):
    items: list[ThreadSummary]
    next_offset: int | None


class UnreadCount(ApiModel):
    unread_count: int


class ThreadEvent(ApiModel):
    """A WebSocket frame from the server. docs/messages.md describes each type."""

    type: Literal["ready", "heartbeat", "message", "change"]
    message: ThreadMessage | None = None
