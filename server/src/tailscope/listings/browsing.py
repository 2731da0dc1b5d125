"""Lists of listings."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, func, or_, select, tuple_
from sqlalchemy.orm import Session, selectinload

from tailscope.accounts.models import User
from tailscope.aircraft.identifiers import normalize_designator
from tailscope.listings.identity import get_make_key
from tailscope.listings.models import PUBLIC_STATES, Listing
from tailscope.listings.responses import summarize_with_estimates
from tailscope.listings.schemas import (
    ListingPage,
    ListingQuery,
    ListingSort,
)

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

LISTINGS_WITH_PHOTOS = select(Listing).options(selectinload(Listing.photos))


def build_filter_conditions(query: ListingQuery) -> list[ColumnElement[bool]]:
    conditions = [Listing.state == "active"]
    if query.make.strip():
        conditions.append(Listing.make_key == get_make_key(query.make))
    if query.model.strip():
        key = normalize_designator(query.model)
        conditions.append(or_(Listing.model_key == key, Listing.family_key == key))
    if query.min_price_usd is not None:
        conditions.append(Listing.price_usd >= query.min_price_usd)
    if query.max_price_usd is not None:
        conditions.append(Listing.price_usd <= query.max_price_usd)
    if query.min_year is not None:
        conditions.append(Listing.year >= query.min_year)
    if query.max_year is not None:
        conditions.append(Listing.year <= query.max_year)
    return conditions


def encode_cursor(sort_value: datetime | int, listing_id: str) -> str:
    number = (sort_value - EPOCH) // MICROSECOND if isinstance(sort_value, datetime) else sort_value
    return f"{number}_{listing_id}"


def decode_cursor(cursor: str, sort: ListingSort) -> tuple[datetime | int, str]:
    number, listing_id = cursor.split("_")
    return (EPOCH + int(number) * MICROSECOND if sort == "newest" else int(number)), listing_id


def get_listing_page(session: Session, query: ListingQuery) -> ListingPage:
    """Page by sort key, so that listings added or deleted meanwhile do not shift later pages."""
    conditions = build_filter_conditions(query)
    total_count = session.scalars(select(func.count()).where(*conditions)).one()

    sort_column = Listing.published_at if query.sort == "newest" else Listing.price_usd
    is_ascending = query.sort == "price_ascending"
    if query.cursor is not None:
        sort_key = tuple_(sort_column, Listing.id)
        last_key = decode_cursor(query.cursor, query.sort)
        conditions.append(sort_key > last_key if is_ascending else sort_key < last_key)
    order = [
        column.asc() if is_ascending else column.desc() for column in (sort_column, Listing.id)
    ]
    # The extra row shows whether another page follows.
    page_ids = select(Listing.id).where(*conditions).order_by(*order).limit(query.limit + 1)
    # The subquery sorts index entries, so only the rows of this page are read from the table.
    statement = LISTINGS_WITH_PHOTOS.where(Listing.id.in_(page_ids)).order_by(*order)
    listings = session.scalars(statement).all()

    next_cursor = None
    if len(listings) > query.limit:
        last_listing = listings[query.limit - 1]
        next_cursor = encode_cursor(getattr(last_listing, sort_column.key), last_listing.id)
    return ListingPage(
        items=summarize_with_estimates(session, listings[: query.limit]),
        total_count=total_count,
        next_cursor=next_cursor,
    )


def list_public_listings(session: Session, listing_ids: Iterable[str]) -> Sequence[Listing]:
    listings = session.scalars(LISTINGS_WITH_PHOTOS.where(Listing.id.in_(list(listing_ids))))
    return [listing for listing in listings if listing.state in PUBLIC_STATES]


def list_seller_listings(session: Session, seller: User) -> Sequence[Listing]:
    statement = LISTINGS_WITH_PHOTOS.where(Listing.seller_id == seller.id)
    return session.scalars(statement.order_by(Listing.created_at.desc())).all()
