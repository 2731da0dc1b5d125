"""Fictional listings, newest first in listings.csv, with illustrations as their photos.

N140TS is listed with another year than its registration, which shows the registry warning.
"""

import csv
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.accounts.service import get_or_create_user
from tailscope.clock import get_system_time
from tailscope.listings.models import Listing, ListingPhoto
from tailscope.listings.photo_files import MAX_SIDES_PX, get_photo_path
from tailscope.listings.schemas import ListingCreate
from tailscope.listings.service import create_listing
from tailscope.settings import Settings

from .illustrations.aircraft import LIVERIES, draw_aircraft
from .illustrations.airframes import AIRFRAMES
from .illustrations.scenes import SCENES, draw_scene

LISTINGS_PATH = Path(__file__).with_suffix(".csv")
PUBLICATION_INTERVAL = timedelta(hours=31)
SELLER_ACCOUNT_AGE = timedelta(days=400)
PHOTO_COUNTS_BY_STATE = {"active": 3, "sold": 1}

# Each seller's address is sample-<key>@example.com.
SELLER_NAMES = {
    "broker": "Sample Aircraft Brokers",
    "club": "Sample Flying Club",
    "dealer": "Sample Aero Sales",
    "owner": "Sample Private Owner",
    "school": "Sample Flight School",
}


def get_sample_id(index: int) -> str:
    """Return a fixed UUID. Index 0 gives 00000000-0000-4000-8000-000000000001."""
    return str(UUID(int=index + 1, version=4))


def read_listing_rows() -> list[dict[str, str]]:
    with LISTINGS_PATH.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def draw_photos(index: int, row: dict[str, str]) -> list[bytes]:
    livery = LIVERIES[index % len(LIVERIES)]
    aircraft = draw_aircraft(AIRFRAMES[row["airframe"]], livery, row["tail_number"])
    jpegs = []
    for position in range(PHOTO_COUNTS_BY_STATE[row["state"]]):
        buffer = BytesIO()
        scene = SCENES[(index + position) % len(SCENES)]
        draw_scene(scene, aircraft).save(buffer, "JPEG", quality=90)
        jpegs.append(buffer.getvalue())
    return jpegs


def add_listing(session: Session, index: int, row: dict[str, str]) -> Listing:
    now = get_system_time()
    email = f"sample-{row['seller']}@example.com"
    seller = get_or_create_user(session, email, now=now - SELLER_ACCOUNT_AGE)
    seller.display_name = SELLER_NAMES[row["seller"]]
    fields = {name: value for name, value in row.items() if name in ListingCreate.model_fields}
    body = ListingCreate.model_validate(fields | {"id": get_sample_id(index)})
    listing = create_listing(session, seller, body, now=now - index * PUBLICATION_INTERVAL)
    listing.state = "sold" if row["state"] == "sold" else "active"
    listing.published_at = listing.created_at
    listing.is_sample = True
    return listing


def add_photos(settings: Settings, listing: Listing, jpegs: list[bytes]) -> None:
    """Skips the re-encoding and the syncing of an upload, which would delay the first start."""
    for position, jpeg in enumerate(jpegs):
        photo = ListingPhoto(id=get_sample_id(position), position=position)
        listing.photos.append(photo)
        for size in MAX_SIDES_PX:
            path = get_photo_path(settings, listing, photo.id, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(jpeg)


def load_sample_listings(session: Session, settings: Settings) -> None:
    if session.scalar(select(Listing.id).limit(1)):
        return
    rows = read_listing_rows()
    # Pillow releases the GIL, so the illustrations are drawn in parallel.
    with ThreadPoolExecutor(max_workers=4) as executor:
        for index, jpegs in enumerate(executor.map(draw_photos, range(len(rows)), rows)):
            add_photos(settings, add_listing(session, index, rows[index]), jpegs)
