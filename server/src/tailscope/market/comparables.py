"""Selects comparables, and caches them until a listing of their model changes."""

import json
from collections.abc import Iterable, Sequence

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import and_, func, or_, select, tuple_
from sqlalchemy.orm import Session

from tailscope.listings.identity import ModelIdentity
from tailscope.listings.models import PUBLIC_STATES, Listing
from tailscope.market.models import MarketRevision
from tailscope.market.prices import MAX_PRICE_USD, MAX_YEAR_DIFFERENCE, MIN_PRICE_USD

# Listing.make_key and Listing.model_key, which all spellings of a resolved model share.
ModelKey = tuple[str, str]
Revisions = dict[ModelKey, int]
RowIndexes = NDArray[np.intp]

ROW_TYPE = np.dtype(
    [
        ("aircraft_key", object),
        ("listing_id", object),
        ("year", np.int16),
        ("price_usd", np.int64),
        ("is_sold", bool),
        ("is_sample", bool),
    ]
)


def get_model_key(identity: ModelIdentity | Listing) -> ModelKey:
    return identity.make_key, identity.model_key


class ComparableTable:
    """The latest listing of each aircraft of one model or family."""

    def __init__(self, rows: Iterable[Sequence[object]]) -> None:
        """`rows` have the fields of ROW_TYPE, and are in order of publication."""
        self.rows = np.fromiter(map(tuple, rows), ROW_TYPE)
        self._indexes_by_aircraft_key = {
            key: index for index, key in enumerate(self.rows["aircraft_key"])
        }
        indexes = np.fromiter(self._indexes_by_aircraft_key.values(), np.intp)
        self._sorted_indexes = indexes[self.rows["price_usd"][indexes].argsort(stable=True)]
        self._years = self.rows["year"][self._sorted_indexes]

    def select_rows(self, year: int | None, subject: Listing | None) -> RowIndexes:
        """Return the comparables for `year` in order of price, without `subject`'s aircraft."""
        indexes = self._sorted_indexes
        if year is not None:
            indexes = indexes[abs(self._years - year) <= MAX_YEAR_DIFFERENCE]
        own_key = subject and (subject.tail_number or subject.id)
        if own_key in self._indexes_by_aircraft_key:
            indexes = indexes[indexes != self._indexes_by_aircraft_key[own_key]]
        return indexes


table_cache: dict[frozenset[ModelKey], tuple[Revisions, ComparableTable]] = {}

REVISIONS = select(MarketRevision.make_key, MarketRevision.model_key, MarketRevision.revision)


def load_table(session: Session, model_keys: Iterable[ModelKey]) -> ComparableTable:
    # SQLite scans the whole table for a row-value IN list, and uses the index for OR.
    model_conditions = [
        and_(Listing.make_key == make_key, Listing.model_key == model_key)
        for make_key, model_key in model_keys
    ]
    row_json = func.json_array(
        func.coalesce(Listing.published_at, Listing.created_at),
        Listing.id,
        func.coalesce(Listing.tail_number, Listing.id),
        Listing.id,
        Listing.year,
        Listing.price_usd,
        Listing.state == "sold",
        Listing.is_sample,
    )
    # One JSON value, because the driver releases the GIL for each row, which is slow under load.
    query = select(func.json_group_array(row_json)).where(
        or_(False, *model_conditions),
        Listing.state.in_(PUBLIC_STATES),
        Listing.price_usd.between(MIN_PRICE_USD, MAX_PRICE_USD),
    )
    rows = sorted(json.loads(session.connection().scalars(query).one()))
    return ComparableTable(fields for _published_at, _listing_id, *fields in rows)


def get_table(session: Session, revisions: Revisions) -> ComparableTable:
    model_keys = frozenset(revisions)
    entry = table_cache.get(model_keys)
    if entry is None or entry[0] != revisions:
        entry = table_cache[model_keys] = revisions, load_table(session, model_keys)
    return entry[1]


def get_model_tables(
    session: Session, model_keys: Sequence[ModelKey]
) -> dict[ModelKey, ComparableTable]:
    is_requested = tuple_(MarketRevision.make_key, MarketRevision.model_key).in_(model_keys)
    # A model that was never listed has no revision and no cache entry.
    return dict.fromkeys(model_keys, ComparableTable([])) | {
        (make_key, model_key): get_table(session, {(make_key, model_key): revision})
        for make_key, model_key, revision in session.execute(REVISIONS.where(is_requested)).all()
    }


def get_family_table(session: Session, family: str) -> ComparableTable:
    rows = session.execute(REVISIONS.where(MarketRevision.family == family))
    return get_table(session, {(row.make_key, row.model_key): row.revision for row in rows})
