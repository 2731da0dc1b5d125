from dataclasses import asdict
from uuid import uuid4

from tailscope.listings.identity import identify_model
from tailscope.listings.models import Listing, ListingPhoto
from tailscope.listings.schemas import ListingCreate
from tests.accounts.factories import create_user
from tests.clock import FakeClock
from tests.images import encode_blank_image

SELLER_EMAIL = "seller@example.com"


def build_listing_body(**overrides):
    return {
        "id": str(uuid4()),
        "make": "Cessna",
        "model": "172N",
        "year": 1978,
        "priceUsd": 98_000,
        "totalTimeHr": 4312.6,
        "engineTimeHr": 860,
        "location": "Ocala, FL",
        "description": "Always hangared, with complete logbooks.",
    } | overrides


def create_listing(session, seller_email=SELLER_EMAIL, **overrides):
    """Commit an active 1978 Cessna 172N with one photo row. Its model resolves if it exists."""
    now = FakeClock().now
    values = {
        **ListingCreate(**build_listing_body()).model_dump(mode="json"),
        "seller_id": create_user(session, seller_email).id,
        "state": "active",
        "created_at": now,
        "updated_at": now,
        "published_at": now,
        "photos": [ListingPhoto(id=str(uuid4()), position=0)],
        **overrides,
    }
    identity = identify_model(session, values["make"], values["model"], values["tail_number"])
    listing = Listing(**values | asdict(identity))
    session.add(listing)
    session.commit()
    return listing


class SellerClient:
    """Sends one signed-in user's requests."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def post_listing(self, **overrides):
        body = build_listing_body(**overrides)
        return self.client.post("/listings", json=body, headers=self.headers)

    def create_draft(self):
        return self.post_listing().json()["id"]

    def get_listing(self, listing_id):
        return self.client.get(f"/listings/{listing_id}", headers=self.headers).json()

    def patch_listing(self, listing_id, **changes):
        return self.client.patch(f"/listings/{listing_id}", json=changes, headers=self.headers)

    def upload_photo(self, listing_id, data=None, photo_id=None):
        return self.client.put(
            f"/listings/{listing_id}/photos/{photo_id or uuid4()}",
            files={"image": ("photo.jpg", data or encode_blank_image(), "image/jpeg")},
            headers=self.headers,
        )

    def publish_listing(self):
        listing_id = self.create_draft()
        self.upload_photo(listing_id)
        return self.patch_listing(listing_id, state="active").json()
