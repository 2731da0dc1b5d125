from sqlalchemy import select

from tailscope.market.models import MarketRevision
from tests.listings.factories import SellerClient


def test_drafts_photos_and_descriptions_keep_the_cached_comparables(client, sign_in, session):
    seller = SellerClient(client, sign_in())
    listing_id = seller.publish_listing()["id"]
    expected = session.scalars(select(MarketRevision.revision)).one()

    seller.create_draft()
    seller.upload_photo(listing_id)
    seller.patch_listing(listing_id, description="A new description of the same aircraft.")

    assert session.scalars(select(MarketRevision.revision)).one() == expected
