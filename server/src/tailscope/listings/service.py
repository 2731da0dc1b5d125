"""Reads one listing, and applies a seller's changes."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from tailscope.accounts.models import User
from tailscope.errors import ForbiddenError, InvalidInputError, NotFoundError
from tailscope.listings import photo_files
from tailscope.listings.fields import MAX_PHOTO_COUNT, MIN_YEAR
from tailscope.listings.identity import identify_model
from tailscope.listings.models import MODERATED_STATES, PUBLIC_STATES, Listing, ListingPhoto
from tailscope.listings.schemas import ListingCreate, ListingUpdate, SellerState
from tailscope.row_locks import lock_row
from tailscope.settings import Settings

MAX_LISTINGS_PER_SELLER = 500
NULLABLE_FIELDS = {"tail_number", "engine_time_hr"}
NOT_FOUND_MESSAGE = "This listing is no longer available."


def get_visible_listing(session: Session, listing_id: str, viewer: User | None) -> Listing:
    """Return a public listing or one of `viewer`'s own, or raise NotFoundError."""
    listing = session.get(Listing, listing_id)
    if listing and (listing.state in PUBLIC_STATES or (viewer and viewer.id == listing.seller_id)):
        return listing
    raise NotFoundError(NOT_FOUND_MESSAGE)


def get_own_listing(session: Session, listing_id: str, user: User) -> Listing:
    listing = session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    if listing.seller_id != user.id:
        raise ForbiddenError("Only the seller can change this listing.")
    return listing


def lock_listing(session: Session, listing: Listing) -> None:
    lock_row(session, listing, not_found_message=NOT_FOUND_MESSAGE)


def begin_edit(session: Session, listing: Listing, *, now: datetime) -> None:
    lock_listing(session, listing)
    if listing.state in MODERATED_STATES:
        raise ForbiddenError(
            f"This listing was {listing.state} after reports, so it can’t be edited or republished."
        )
    listing.updated_at = now


def validate_year(year: int, *, now: datetime) -> None:
    max_year = now.year + 1
    if year > max_year:
        raise InvalidInputError({"year": f"Enter a year from {MIN_YEAR} to {max_year}."})


def create_listing(
    session: Session, seller: User, body: ListingCreate, *, now: datetime
) -> Listing:
    """Create a draft, or return `seller`'s existing listing of the same id."""
    validate_year(body.year, now=now)
    identity = identify_model(session, body.make, body.model, body.tail_number)
    values = body.model_dump(mode="json") | asdict(identity)
    session.execute(
        insert(Listing)
        .values(**values, seller_id=seller.id, state="draft", created_at=now, updated_at=now)
        .on_conflict_do_nothing()
    )
    listing_count = session.scalars(
        select(func.count()).where(Listing.seller_id == seller.id)
    ).one()
    if listing_count > MAX_LISTINGS_PER_SELLER:
        raise ForbiddenError(
            f"An account can have {MAX_LISTINGS_PER_SELLER} listings. Delete one to add another."
        )
    return get_own_listing(session, str(body.id), seller)


def update_listing(
    session: Session, settings: Settings, listing: Listing, body: ListingUpdate, *, now: datetime
) -> None:
    changes = {
        name: value
        for name, value in body.model_dump(
            exclude_unset=True, exclude={"photo_ids", "state"}
        ).items()
        if value is not None or name in NULLABLE_FIELDS
    }
    validate_year(changes.get("year", listing.year), now=now)
    begin_edit(session, listing, now=now)
    set_columns(listing, changes)
    identity = identify_model(session, listing.make, listing.model, listing.tail_number)
    set_columns(listing, asdict(identity))
    if body.photo_ids is not None:
        set_photos(session, settings, listing, [str(photo_id) for photo_id in body.photo_ids])
    if body.state is not None:
        set_state(listing, body.state, now=now)
    if listing.state in PUBLIC_STATES and not listing.photos:
        raise InvalidInputError({"photoIds": "Add at least one photo"})


def set_columns(listing: Listing, values: Mapping[str, object]) -> None:
    for name, value in values.items():
        setattr(listing, name, value)


def set_state(listing: Listing, state: SellerState, *, now: datetime) -> None:
    if listing.state == "draft" and state == "sold":
        raise InvalidInputError({"state": "Publish this listing before you mark it sold."})
    if state == "active" and listing.published_at is None:
        listing.published_at = now
    listing.state = state


def set_photos(
    session: Session, settings: Settings, listing: Listing, photo_ids: Sequence[str]
) -> None:
    photos_by_id = {photo.id: photo for photo in listing.photos}
    if not photos_by_id.keys() >= set(photo_ids):
        raise InvalidInputError({"photoIds": "A photo hasn’t been uploaded. Add it again."})
    listing.photos = [photos_by_id[photo_id] for photo_id in dict.fromkeys(photo_ids)]
    for position, photo in enumerate(listing.photos):
        photo.position = position
    for photo_id in photos_by_id.keys() - photo_ids:
        directory = photo_files.get_photo_directory(settings, listing, photo_id)
        photo_files.delete_directory_after_commit(session, directory)


def add_photo(
    session: Session,
    settings: Settings,
    listing: Listing,
    photo_id: str,
    data: bytes,
    *,
    now: datetime,
) -> None:
    """Append the image `data`, unless the listing already has a photo of `photo_id`."""
    # Encoding is slow, so it precedes the write transaction.
    jpegs_by_size = photo_files.encode_photo(data)
    begin_edit(session, listing, now=now)
    if any(photo.id == photo_id for photo in listing.photos):
        return
    if len(listing.photos) >= MAX_PHOTO_COUNT:
        raise InvalidInputError({"image": f"A listing can have at most {MAX_PHOTO_COUNT} photos."})
    photo_files.write_photo(settings, listing, photo_id, jpegs_by_size)
    listing.photos.append(ListingPhoto(id=photo_id, position=len(listing.photos)))


def delete_listing(session: Session, settings: Settings, listing: Listing) -> None:
    lock_listing(session, listing)
    directory = photo_files.get_listing_directory(settings, listing)
    photo_files.delete_directory_after_commit(session, directory)
    session.delete(listing)


def delete_seller_photos(session: Session, settings: Settings, seller: User) -> None:
    """Call with the deletion of `seller`, which cascades to the rows but not to the files."""
    directory = photo_files.get_seller_directory(settings, seller.id)
    photo_files.delete_directory_after_commit(session, directory)
