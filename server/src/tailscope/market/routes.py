from typing import Annotated

from fastapi import APIRouter, Query

from tailscope.dependencies import CurrentTime, DatabaseSession
from tailscope.listings.identity import identify_model
from tailscope.listings.routes import VisibleListing
from tailscope.listings.service import validate_year
from tailscope.market import service
from tailscope.market.schemas import MarketValue, MarketValueQuery

router = APIRouter(tags=["market"])


@router.get("/market-value")
def get_market_value(
    query: Annotated[MarketValueQuery, Query()], session: DatabaseSession, now: CurrentTime
) -> MarketValue:
    if query.year is not None:
        validate_year(query.year, now=now)
    identity = identify_model(session, query.make, query.model, tail_number=None)
    return service.get_market_value(session, identity, query.year)


@router.get("/listings/{listing_id}/market-value")
def get_listing_market_value(listing: VisibleListing, session: DatabaseSession) -> MarketValue:
    """Value the listing's model and year from the other aircraft."""
    return service.get_market_value(session, listing, listing.year)
