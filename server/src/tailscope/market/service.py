"""Values a model or a listing from its comparables."""

from collections.abc import Sequence

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.aircraft.models import AircraftModel
from tailscope.listings.identity import ModelIdentity
from tailscope.listings.models import Listing
from tailscope.market import prices
from tailscope.market.comparables import (
    ComparableTable,
    RowIndexes,
    get_family_table,
    get_model_key,
    get_model_tables,
)
from tailscope.market.schemas import (
    ComparableListing,
    FamilyValuation,
    MarketValue,
    PriceEstimate,
    PricePoint,
    Valuation,
)

MAX_LISTED_COUNT = 50
MAX_POINT_COUNT = 60


def estimate_listing_price(table: ComparableTable, listing: Listing) -> PriceEstimate | None:
    """A price outside the comparable range, such as $1 for "make an offer", is not compared."""
    if not prices.is_comparable_price(listing.price_usd):
        return None
    return prices.estimate_price(table.rows["price_usd"][table.select_rows(listing.year, listing)])


def estimate_listing_prices(
    session: Session, listings: Sequence[Listing]
) -> list[PriceEstimate | None]:
    tables = get_model_tables(session, [get_model_key(listing) for listing in listings])
    return [estimate_listing_price(tables[get_model_key(listing)], listing) for listing in listings]


def list_nearest_listings(
    session: Session, table: ComparableTable, indexes: RowIndexes, year: int | None
) -> list[ComparableListing]:
    indexes = np.sort(indexes)[::-1]
    if year is not None:
        indexes = indexes[abs(table.rows["year"][indexes] - year).argsort(stable=True)]
    listing_ids = table.rows["listing_id"][indexes[:MAX_LISTED_COUNT]].tolist()
    listings = session.scalars(select(Listing).where(Listing.id.in_(listing_ids)))
    return [
        ComparableListing.model_validate(listing)
        for listing in sorted(listings, key=lambda listing: listing_ids.index(listing.id))
    ]


def sample_distribution(table: ComparableTable, indexes: RowIndexes) -> list[PricePoint]:
    ranks = np.linspace(0, len(indexes) - 1, min(len(indexes), MAX_POINT_COUNT), dtype=np.intp)
    return [
        PricePoint(price_usd=int(row["price_usd"]), is_sold=bool(row["is_sold"]))
        for row in table.rows[indexes[ranks]]
    ]


def build_valuation(
    session: Session, table: ComparableTable, year: int | None, subject: Listing | None
) -> Valuation:
    indexes = table.select_rows(year, subject)
    prices_usd = table.rows["price_usd"][indexes]
    inlier_slice = prices.find_inlier_slice(prices_usd)
    inliers, outliers = indexes[inlier_slice], np.delete(indexes, inlier_slice)
    return Valuation(
        estimate=prices.estimate_price(prices_usd),
        comparable_count=len(inliers),
        comparables=list_nearest_listings(session, table, inliers, year),
        outlier_count=len(outliers),
        outliers=list_nearest_listings(session, table, outliers, year),
        distribution=sample_distribution(table, inliers),
        includes_samples=bool(table.rows["is_sample"][inliers].any()),
    )


def build_family_valuation(
    session: Session, family: str, year: int | None, subject: Listing | None
) -> FamilyValuation | None:
    valuation = build_valuation(session, get_family_table(session, family), year, subject)
    return FamilyValuation(**dict(valuation), name=family) if valuation.estimate else None


def get_market_value(
    session: Session, identity: ModelIdentity | Listing, year: int | None
) -> MarketValue:
    """If `identity` is a listing, its own aircraft is not a comparable."""
    subject = identity if isinstance(identity, Listing) else None
    model_key = get_model_key(identity)
    table = get_model_tables(session, [model_key])[model_key]
    valuation = build_valuation(session, table, year, subject)
    family = None if valuation.estimate else identity.family
    model = session.get(AircraftModel, identity.model_id) if identity.model_id else None
    return MarketValue(
        **dict(valuation),
        make=identity.make,
        model=model.model if model else identity.model,
        is_model_resolved=model is not None,
        year_from=year - prices.MAX_YEAR_DIFFERENCE if year else None,
        year_to=year + prices.MAX_YEAR_DIFFERENCE if year else None,
        family=build_family_valuation(session, family, year, subject) if family else None,
    )
