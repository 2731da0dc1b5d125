"""Blocks between users, and whether a thread accepts messages."""

from collections.abc import Set

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from tailscope.accounts.models import User
from tailscope.messages.models import Thread, UserBlock
from tailscope.messages.schemas import ThreadStatus

# Pairs of (blocker_id, blocked_id).
Blocks = Set[tuple[int, int]]


def list_blocks(session: Session, user: User) -> Blocks:
    """Return the blocks by and of `user`."""
    blocks = session.scalars(
        select(UserBlock).where(
            or_(UserBlock.blocker_id == user.id, UserBlock.blocked_id == user.id)
        )
    )
    return {(block.blocker_id, block.blocked_id) for block in blocks}


def block_user(session: Session, *, blocker: User, blocked: User) -> None:
    statement = insert(UserBlock).values(blocker_id=blocker.id, blocked_id=blocked.id)
    session.execute(statement.on_conflict_do_nothing())


def unblock_user(session: Session, *, blocker: User, blocked: User) -> None:
    session.execute(delete(UserBlock).filter_by(blocker_id=blocker.id, blocked_id=blocked.id))


def get_thread_status(thread: Thread, viewer: User, blocks: Blocks) -> ThreadStatus:
    other_user = thread.get_other_user(viewer)
    if (viewer.id, other_user.id) in blocks:
        return "blocked_by_viewer"
    if (other_user.id, viewer.id) in blocks:
        return "closed"
    is_for_sale = thread.listing is not None and thread.listing.state == "active"
    return "open" if thread.is_started or is_for_sale else "closed"
