"""Abuse reports of listings. docs/moderation.md has the moderator's side."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.accounts.models import User
from tailscope.errors import ForbiddenError
from tailscope.listings.models import MODERATED_STATES, Listing, ListingAbuseReport
from tailscope.listings.schemas import ListingAbuseReportCreate, Moderation
from tailscope.listings.service import lock_listing

HIDING_REPORT_COUNT = 3


def has_reported(session: Session, listing: Listing, user: User) -> bool:
    return session.get(ListingAbuseReport, (listing.id, user.id)) is not None


def summarize_open_reports(session: Session, listing: Listing) -> Moderation:
    """Omits reporters and comments, because the seller sees the result."""
    reasons = session.scalars(
        select(ListingAbuseReport.reason).where(
            ListingAbuseReport.listing_id == listing.id, ~ListingAbuseReport.is_dismissed
        )
    ).all()
    return Moderation(report_count=len(reasons), reasons=sorted(set(reasons)))


def report_listing(
    session: Session,
    listing: Listing,
    reporter: User,
    body: ListingAbuseReportCreate,
    *,
    now: datetime,
) -> None:
    """Record `reporter`'s first report of `listing`. A repeated report has no effect."""
    if listing.seller_id == reporter.id:
        raise ForbiddenError("You can’t report your own listing.")
    lock_listing(session, listing)
    if has_reported(session, listing, reporter):
        return
    session.add(
        ListingAbuseReport(
            listing_id=listing.id,
            reporter_id=reporter.id,
            reason=body.reason,
            comment=body.comment,
            created_at=now,
        )
    )
    report_count = summarize_open_reports(session, listing).report_count
    if report_count >= HIDING_REPORT_COUNT and listing.state not in MODERATED_STATES:
        listing.state_before_hiding = listing.state
        listing.state = "hidden"
