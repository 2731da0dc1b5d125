"""Builds response bodies from listing rows."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from tailscope.accounts.models import User
from tailscope.listings.identity import check_registry, is_variant_uncertain
from tailscope.listings.models import MODERATED_STATES, Listing
from tailscope.listings.moderation import has_reported, summarize_open_reports
from tailscope.listings.schemas import (
    ListingDetail,
    ListingPhotoLinks,
    ListingSummary,
    RegistryCheck,
    Seller,
)
from tailscope.market.service import estimate_listing_prices


def build_photo_links(listing: Listing, photo_id: str) -> ListingPhotoLinks:
    url = f"/listings/{listing.id}/photos/{photo_id}"
    return ListingPhotoLinks(id=photo_id, url=url, thumbnail_url=f"{url}?size=thumbnail")


def summarize_listing(listing: Listing) -> ListingSummary:
    summary = ListingSummary.model_validate(listing)
    if listing.photos:
        summary.photo_count = len(listing.photos)
        summary.thumbnail_url = build_photo_links(listing, listing.photos[0].id).thumbnail_url
    return summary


def summarize_with_estimates(session: Session, listings: Sequence[Listing]) -> list[ListingSummary]:
    estimates = estimate_listing_prices(session, listings)
    return [
        summarize_listing(listing).model_copy(update={"market_estimate": estimate})
        for listing, estimate in zip(listings, estimates, strict=True)
    ]


def get_aircraft_id(session: Session, listing: Listing, check: RegistryCheck | None) -> str | None:
    """Another model's tail number, or a guessed variant, would lead to the wrong directives."""
    if check and check.registration and "model" not in check.mismatched_fields:
        return listing.tail_number
    return None if is_variant_uncertain(session, listing) else listing.model_id


def describe_listing(
    session: Session, listing: Listing, viewer: User | None, *, now: datetime
) -> ListingDetail:
    registry_check = check_registry(session, listing, now=now)
    is_moderated = listing.state in MODERATED_STATES
    return ListingDetail(
        **summarize_with_estimates(session, [listing])[0].model_dump(),
        photos=[build_photo_links(listing, photo.id) for photo in listing.photos],
        seller=Seller.model_validate(listing.seller),
        created_at=listing.created_at,
        updated_at=listing.updated_at,
        aircraft_id=get_aircraft_id(session, listing, registry_check),
        registry_check=registry_check,
        moderation=summarize_open_reports(session, listing) if is_moderated else None,
        is_reported_by_viewer=viewer is not None and has_reported(session, listing, viewer),
    )
