"""The options of the make and model filters."""

from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tailscope.aircraft.models import AircraftModel
from tailscope.listings.identity import get_family_name
from tailscope.listings.models import Listing
from tailscope.listings.schemas import ListingFacet, ListingFacets


def sort_facets(facets: Iterable[ListingFacet]) -> list[ListingFacet]:
    return sorted(facets, key=lambda facet: (-facet.listing_count, facet.make, facet.model))


def get_facets(session: Session) -> ListingFacets:
    """Count the active listings of each make, model and family, most common first."""
    groups = (
        select(func.min(Listing.id).label("first_id"), func.count().label("listing_count"))
        .where(Listing.state == "active")
        .group_by(Listing.make_key, Listing.model_key, Listing.family_key)
        .subquery()
    )
    # The index yields the counts, and one listing per group yields the spellings.
    rows = session.execute(
        select(
            Listing,
            func.coalesce(AircraftModel.model, Listing.model),
            AircraftModel.marketing_name,
            groups.c.listing_count,
        )
        .join(groups, groups.c.first_id == Listing.id)
        .outerjoin(AircraftModel, AircraftModel.id == Listing.model_id)
        # The registry's spelling of a make takes precedence over a seller's.
        .order_by(Listing.model_id.is_(None))
    )

    facets_by_key: dict[tuple[str, str | None], ListingFacet] = {}
    model_keys = set()
    for listing, designator, marketing_name, listing_count in rows:
        model_keys.add((listing.make_key, listing.model_key))
        # A group counts toward its make (None), its model and its family.
        names_by_key = {None: None, listing.model_key: designator}
        if listing.family:
            names_by_key[listing.family_key] = get_family_name(listing.make, listing.family)
        for key, name in names_by_key.items():
            if facet := facets_by_key.get((listing.make_key, key)):
                facet.listing_count += listing_count
                facet.is_family = key is not None
                facet.marketing_name = None
            else:
                facets_by_key[listing.make_key, key] = ListingFacet(
                    make=listing.make,
                    model=name,
                    marketing_name=marketing_name if key == listing.model_key else None,
                    is_family=False,
                    listing_count=listing_count,
                )

    return ListingFacets(
        makes=sort_facets(facet for facet in facets_by_key.values() if facet.model is None),
        # A family with one model for sale is omitted, because it would repeat that model.
        models=sort_facets(
            facet for key, facet in facets_by_key.items() if facet.is_family or key in model_keys
        ),
    )
