"""A user's threads, as that user sees them."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from tailscope.accounts.models import User
from tailscope.listings.models import PUBLIC_STATES, Listing
from tailscope.listings.responses import summarize_listing
from tailscope.messages.blocking import Blocks, get_thread_status, list_blocks
from tailscope.messages.models import Message, Thread
from tailscope.messages.schemas import (
    Participant,
    ThreadListing,
    ThreadMessage,
    ThreadPage,
    ThreadSummary,
)
from tailscope.messages.service import build_visibility_filter

THREAD_PAGE_SIZE = 30


def count_unread_messages(session: Session, reader: User) -> Counter[str]:
    """Return the counts by thread id."""
    rows = session.execute(
        select(Message.thread_id, func.count())
        .filter_by(recipient_id=reader.id, is_read=False)
        .group_by(Message.thread_id)
    )
    return Counter(dict(rows.all()))


def list_participant_ids(session: Session, user: User) -> set[int]:
    """Return the ids of `user` and of everyone who shares a thread with `user`."""
    threads = session.scalars(select(Thread).where(build_visibility_filter(user)))
    return {user.id}.union(*(thread.participant_ids for thread in threads))


def list_listing_participant_ids(session: Session, listing: Listing) -> set[int]:
    """Return the ids of the seller of `listing` and of everyone with a thread about it."""
    buyer_ids = session.scalars(select(Thread.buyer_id).where(Thread.listing_id == listing.id))
    return {listing.seller_id, *buyer_ids}


def build_summary(thread: Thread, viewer: User, blocks: Blocks, unread_count: int) -> ThreadSummary:
    is_seller = viewer.id == thread.seller_id
    listing = thread.listing
    if listing and listing.state not in PUBLIC_STATES and not is_seller:
        listing = None
    message = thread.last_message
    return ThreadSummary(
        id=thread.id,
        status=get_thread_status(thread, viewer, blocks),
        viewer_role="seller" if is_seller else "buyer",
        other_user=Participant.model_validate(thread.get_other_user(viewer)),
        listing_title=listing.title if listing else thread.listing_title,
        listing=ThreadListing.model_validate(summarize_listing(listing)) if listing else None,
        last_message=ThreadMessage.model_validate(message) if message else None,
        unread_count=unread_count,
        updated_at=thread.updated_at,
    )


def summarize_threads(
    session: Session, threads: Sequence[Thread], viewer: User
) -> list[ThreadSummary]:
    blocks = list_blocks(session, viewer)
    unread_counts = count_unread_messages(session, viewer)
    return [build_summary(thread, viewer, blocks, unread_counts[thread.id]) for thread in threads]


def get_thread_page(session: Session, viewer: User, offset: int) -> ThreadPage:
    threads = session.scalars(
        select(Thread)
        .where(build_visibility_filter(viewer))
        .order_by(Thread.updated_at.desc(), Thread.id)
        .offset(offset)
        .limit(THREAD_PAGE_SIZE + 1)
        .options(
            selectinload(Thread.buyer),
            selectinload(Thread.seller),
            selectinload(Thread.last_message),
            selectinload(Thread.listing).selectinload(Listing.photos),
        )
    ).all()
    return ThreadPage(
        items=summarize_threads(session, threads[:THREAD_PAGE_SIZE], viewer),
        next_offset=offset + THREAD_PAGE_SIZE if len(threads) > THREAD_PAGE_SIZE else None,
    )
