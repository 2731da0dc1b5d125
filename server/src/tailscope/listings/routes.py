from collections.abc import AsyncIterator
from datetime import datetime
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, UploadFile
from fastapi.responses import FileResponse
from limits import RateLimitItemPerHour
from pydantic import StringConstraints
from sqlalchemy.orm import Session

from tailscope.accounts.dependencies import CurrentUser, OptionalUser
from tailscope.dependencies import AppRateLimiter, AppSettings, CurrentTime, DatabaseSession
from tailscope.errors import NotFoundError
from tailscope.images import MAX_IMAGE_BODY_BYTES
from tailscope.listings import browsing, facets, moderation, service
from tailscope.listings.models import Listing
from tailscope.listings.photo_files import PhotoSize, get_photo_path
from tailscope.listings.responses import (
    build_photo_links,
    describe_listing,
    summarize_with_estimates,
)
from tailscope.listings.schemas import (
    MAX_PAGE_SIZE,
    ListingAbuseReportCreate,
    ListingCreate,
    ListingDetail,
    ListingFacets,
    ListingPage,
    ListingPhotoLinks,
    ListingQuery,
    ListingSummary,
    ListingUpdate,
)
from tailscope.messages.events import CHANGE_EVENT, EventPublisher
from tailscope.messages.inbox import list_listing_participant_ids
from tailscope.rate_limits import RateLimit

router = APIRouter(tags=["listings"])

# Decoding an image at the pixel limit takes about 200 MB.
MAX_CONCURRENT_UPLOADS = 4
# "private" keeps shared caches from serving the photos of a listing that is later hidden.
PHOTO_CACHE_CONTROL = "private, max-age=31536000, immutable"

CHANGES_PER_USER = RateLimit(
    name="listing_changes_per_user",
    rate=RateLimitItemPerHour(300),
    message="You’ve made too many changes to listings. Try again in an hour.",
)
UPLOADS_PER_USER = RateLimit(
    name="photo_uploads_per_user",
    rate=RateLimitItemPerHour(300),
    message="You’ve uploaded too many photos. Try again in an hour.",
)
# Counts reports of listings and of threads together.
REPORTS_PER_USER = RateLimit(
    name="abuse_reports_per_user",
    rate=RateLimitItemPerHour(20),
    message="You’ve sent too many reports. Try again in an hour.",
)

# Not a UUID type, so that a truncated link gets the same reply as a deleted listing.
ListingId = Annotated[str, StringConstraints(max_length=100, to_lower=True)]


def get_visible_listing(
    listing_id: ListingId, viewer: OptionalUser, session: DatabaseSession
) -> Listing:
    return service.get_visible_listing(session, listing_id, viewer)


def get_own_listing(listing_id: ListingId, user: CurrentUser, session: DatabaseSession) -> Listing:
    return service.get_own_listing(session, listing_id, user)


def commit_and_describe(session: Session, listing: Listing, *, now: datetime) -> ListingDetail:
    """Release the write lock first, because the market estimate can read thousands of rows."""
    session.commit()
    return describe_listing(session, listing, listing.seller, now=now)


async def acquire_upload_slot() -> AsyncIterator[None]:
    """FastAPI's max_concurrency limits how many requests are inside this dependency."""
    yield


VisibleListing = Annotated[Listing, Depends(get_visible_listing)]
OwnListing = Annotated[Listing, Depends(get_own_listing)]


@router.get("/listings")
def list_listings(query: Annotated[ListingQuery, Query()], session: DatabaseSession) -> ListingPage:
    """List the active listings."""
    return browsing.get_listing_page(session, query)


@router.get("/listings/facets")
def get_listing_facets(session: DatabaseSession) -> ListingFacets:
    return facets.get_facets(session)


@router.get("/listings/summaries")
def list_listing_summaries(
    ids: Annotated[list[UUID], Query(max_length=MAX_PAGE_SIZE)], session: DatabaseSession
) -> list[ListingSummary]:
    """List those of the given listings that are active or sold."""
    listings = browsing.list_public_listings(session, map(str, ids))
    return summarize_with_estimates(session, listings)


@router.get("/me/listings")
def list_own_listings(user: CurrentUser, session: DatabaseSession) -> list[ListingSummary]:
    return summarize_with_estimates(session, browsing.list_seller_listings(session, user))


@router.post("/listings", status_code=HTTPStatus.CREATED)
def create_listing(
    body: ListingCreate,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    now: CurrentTime,
) -> ListingDetail:
    """Create a draft. To publish it, upload a photo and then set its state to active."""
    rate_limiter.enforce_limit(CHANGES_PER_USER, str(user.id))
    listing = service.create_listing(session, user, body, now=now)
    return commit_and_describe(session, listing, now=now)


@router.get("/listings/{listing_id}")
def get_listing(
    listing: VisibleListing, viewer: OptionalUser, session: DatabaseSession, now: CurrentTime
) -> ListingDetail:
    return describe_listing(session, listing, viewer, now=now)


@router.patch("/listings/{listing_id}")
def update_listing(
    listing: OwnListing,
    body: ListingUpdate,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    publish_event: EventPublisher,
    now: CurrentTime,
) -> ListingDetail:
    rate_limiter.enforce_limit(CHANGES_PER_USER, str(listing.seller_id))
    service.update_listing(session, settings, listing, body, now=now)
    publish_event(list_listing_participant_ids(session, listing), CHANGE_EVENT)
    return commit_and_describe(session, listing, now=now)


@router.delete("/listings/{listing_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_listing(
    listing: OwnListing,
    session: DatabaseSession,
    settings: AppSettings,
    publish_event: EventPublisher,
) -> None:
    publish_event(list_listing_participant_ids(session, listing), CHANGE_EVENT)
    service.delete_listing(session, settings, listing)


@router.put(
    "/listings/{listing_id}/photos/{photo_id}",
    max_body_size=MAX_IMAGE_BODY_BYTES,
    dependencies=[Depends(acquire_upload_slot, max_concurrency=MAX_CONCURRENT_UPLOADS)],
)
def upload_listing_photo(
    listing: OwnListing,
    photo_id: UUID,
    image: UploadFile,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    now: CurrentTime,
) -> ListingPhotoLinks:
    """Append a photo. Repeating a request with the same photo id has no effect."""
    rate_limiter.enforce_limit(UPLOADS_PER_USER, str(listing.seller_id))
    service.add_photo(session, settings, listing, str(photo_id), image.file.read(), now=now)
    return build_photo_links(listing, str(photo_id))


@router.get(
    "/listings/{listing_id}/photos/{photo_id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_listing_photo(
    listing: VisibleListing, photo_id: UUID, settings: AppSettings, size: PhotoSize = "full"
) -> FileResponse:
    path = get_photo_path(settings, listing, str(photo_id), size)
    if all(photo.id != str(photo_id) for photo in listing.photos) or not path.exists():
        raise NotFoundError("This photo is no longer available.")
    return FileResponse(
        path,
        media_type="image/jpeg",
        headers={"Cache-Control": PHOTO_CACHE_CONTROL},
    )


@router.post("/listings/{listing_id}/reports", status_code=HTTPStatus.NO_CONTENT)
def report_listing(
    user: CurrentUser,
    listing: VisibleListing,
    body: ListingAbuseReportCreate,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    now: CurrentTime,
) -> None:
    rate_limiter.enforce_limit(REPORTS_PER_USER, str(user.id))
    moderation.report_listing(session, listing, user, body, now=now)
