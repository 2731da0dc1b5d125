"""Selects comparables, and caches them until a listing of their model changes."""

from bisect import bisect_left
from collections.abc import Iterable, Sequence
from operator import attrgetter
from typing import NamedTuple

from sqlalchemy import and_, func, or_, select, tuple_
from sqlalchemy.orm import Session

from tailscope.listings.identity import ModelIdentity
from tailscope.listings.models import PUBLIC_STATES, Listing
from tailscope.market.models import MarketRevision
from tailscope.market.prices import MAX_PRICE_USD, MAX_YEAR_DIFFERENCE, MIN_PRICE_USD

# Listing.make_key and Listing.model_key, which all spellings of a resolved model share.
ModelKey = tuple[str, str]
Revisions = dict[ModelKey, int]


class Comparable(NamedTuple):
    listing_id: str
    aircraft_key: str
    year: int
    price_usd: int
    is_sold: bool
    is_sample: bool
    # Higher for a later publication.
    publication_index: int


def get_model_key(identity: ModelIdentity | Listing) -> ModelKey:
    return identity.make_key, identity.model_key


def get_aircraft_key(listing: Listing) -> str:
    return listing.tail_number or listing.id


def is_in_year_range(comparable: Comparable, year: int | None) -> bool:
    return year is None or abs(comparable.year - year) <= MAX_YEAR_DIFFERENCE


class ComparableIndex:
    """The latest listing of each aircraft of one model or family, sorted by price."""

    def __init__(self, comparables: Iterable[Comparable]) -> None:
        """`comparables` are in order of publication."""
        self._by_aircraft_key = {item.aircraft_key: item for item in comparables}
        self._comparables = sorted(self._by_aircraft_key.values(), key=attrgetter("price_usd"))
        self._prices_by_year: dict[int, list[int]] = {}

    def list_comparables(self, year: int | None, subject: Listing | None) -> list[Comparable]:
        """Return the comparables for `year`, without the aircraft of `subject`."""
        own = self._by_aircraft_key.get(get_aircraft_key(subject)) if subject else None
        return [
            item for item in self._comparables if item is not own and is_in_year_range(item, year)
        ]

    def list_other_prices(self, subject: Listing) -> list[int]:
        """Return the prices of list_comparables for `subject`, with one scan per distinct year."""
        if subject.year not in self._prices_by_year:
            comparables = self.list_comparables(subject.year, subject=None)
            self._prices_by_year[subject.year] = [item.price_usd for item in comparables]
        prices_usd = self._prices_by_year[subject.year].copy()
        own = self._by_aircraft_key.get(get_aircraft_key(subject))
        if own and is_in_year_range(own, subject.year):
            del prices_usd[bisect_left(prices_usd, own.price_usd)]
        return prices_usd


index_cache: dict[frozenset[ModelKey], tuple[Revisions, ComparableIndex]] = {}

REVISIONS = select(MarketRevision.make_key, MarketRevision.model_key, MarketRevision.revision)


def load_index(session: Session, model_keys: Iterable[ModelKey]) -> ComparableIndex:
    # SQLite scans the whole table for a row-value IN list, and uses the index for OR.
    model_conditions = [
        and_(Listing.make_key == make_key, Listing.model_key == model_key)
        for make_key, model_key in model_keys
    ]
    rows = session.execute(
        select(
            Listing.id,
            func.coalesce(Listing.tail_number, Listing.id),
            Listing.year,
            Listing.price_usd,
            Listing.state == "sold",
            Listing.is_sample,
        )
        .where(
            or_(False, *model_conditions),
            Listing.state.in_(PUBLIC_STATES),
            Listing.price_usd.between(MIN_PRICE_USD, MAX_PRICE_USD),
        )
        .order_by(Listing.published_at, Listing.id)
    ).all()
    return ComparableIndex(Comparable._make((*row, index)) for index, row in enumerate(rows))


def get_index(session: Session, revisions: Revisions) -> ComparableIndex:
    model_keys = frozenset(revisions)
    entry = index_cache.get(model_keys)
    if entry is None or entry[0] != revisions:
        entry = index_cache[model_keys] = revisions, load_index(session, model_keys)
    return entry[1]


def get_model_indexes(
    session: Session, model_keys: Sequence[ModelKey]
) -> dict[ModelKey, ComparableIndex]:
    is_requested = tuple_(MarketRevision.make_key, MarketRevision.model_key).in_(model_keys)
    # A model that was never listed has no revision and no cache entry.
    return dict.fromkeys(model_keys, ComparableIndex([])) | {
        (make_key, model_key): get_index(session, {(make_key, model_key): revision})
        for make_key, model_key, revision in session.execute(REVISIONS.where(is_requested)).all()
    }


def get_family_index(session: Session, family: str) -> ComparableIndex:
    rows = session.execute(REVISIONS.where(MarketRevision.family == family))
    return get_index(session, {(row.make_key, row.model_key): row.revision for row in rows})
