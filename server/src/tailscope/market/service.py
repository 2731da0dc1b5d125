"""Values a model or a listing from its comparables."""

import heapq
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.aircraft.models import AircraftModel
from tailscope.aircraft.search.service import search_models
from tailscope.listings.identity import ModelIdentity
from tailscope.listings.models import Listing
from tailscope.market import prices
from tailscope.market.comparables import (
    Comparable,
    get_family_index,
    get_model_indexes,
    get_model_key,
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


def estimate_listing_prices(
    session: Session, listings: Sequence[Listing]
) -> list[PriceEstimate | None]:
    """Return each listing's estimate from the other aircraft of its model.

    A price outside the comparable range, such as $1 for "make an offer", is not compared.
    """
    indexes = get_model_indexes(session, [get_model_key(listing) for listing in listings])
    return [
        prices.estimate_price(indexes[get_model_key(listing)].list_other_prices(listing))
        if prices.MIN_PRICE_USD <= listing.price_usd <= prices.MAX_PRICE_USD
        else None
        for listing in listings
    ]


def list_nearest_listings(
    session: Session, comparables: Sequence[Comparable], year: int | None
) -> list[ComparableListing]:
    nearest = heapq.nsmallest(
        MAX_LISTED_COUNT,
        comparables,
        key=lambda item: (abs(item.year - year) if year else 0, -item.publication_index),
    )
    listing_ids = [item.listing_id for item in nearest]
    listings = session.scalars(select(Listing).where(Listing.id.in_(listing_ids)))
    return [
        ComparableListing.model_validate(listing)
        for listing in sorted(listings, key=lambda listing: listing_ids.index(listing.id))
    ]


def sample_distribution(comparables: Sequence[Comparable]) -> list[PricePoint]:
    if len(comparables) > MAX_POINT_COUNT:
        step = (len(comparables) - 1) / (MAX_POINT_COUNT - 1)
        comparables = [comparables[round(index * step)] for index in range(MAX_POINT_COUNT)]
    return [PricePoint(price_usd=item.price_usd, is_sold=item.is_sold) for item in comparables]


def build_valuation(session: Session, candidates: list[Comparable], year: int | None) -> Valuation:
    """`candidates` are sorted by price, and include the outliers."""
    prices_usd = [item.price_usd for item in candidates]
    inlier_slice = prices.find_inlier_slice(prices_usd)
    comparables = candidates[inlier_slice]
    outliers = candidates[: inlier_slice.start] + candidates[inlier_slice.stop :]
    return Valuation(
        estimate=prices.estimate_price(prices_usd),
        comparable_count=len(comparables),
        comparables=list_nearest_listings(session, comparables, year),
        outlier_count=len(outliers),
        outliers=list_nearest_listings(session, outliers, year),
        distribution=sample_distribution(comparables),
        includes_samples=any(item.is_sample for item in comparables),
    )


def find_family(session: Session, identity: ModelIdentity | Listing) -> str | None:
    """A name of several models, such as "Skyhawk", has a family if they all share it."""
    if identity.model_id:
        return identity.family
    models = search_models(session, f"{identity.make} {identity.model}")
    families = {model.family for model in models}
    return families.pop() if len(families) == 1 else None


def build_family_valuation(
    session: Session, family: str, year: int | None, subject: Listing | None
) -> FamilyValuation | None:
    candidates = get_family_index(session, family).list_comparables(year, subject)
    valuation = build_valuation(session, candidates, year)
    return FamilyValuation(**dict(valuation), name=family) if valuation.estimate else None


def get_market_value(
    session: Session, identity: ModelIdentity | Listing, year: int | None
) -> MarketValue:
    """If `identity` is a listing, its own aircraft is not a comparable."""
    subject = identity if isinstance(identity, Listing) else None
    model_key = get_model_key(identity)
    index = get_model_indexes(session, [model_key])[model_key]
    valuation = build_valuation(session, index.list_comparables(year, subject), year)
    family = None if valuation.estimate else find_family(session, identity)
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
