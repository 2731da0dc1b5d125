"""Photo files, stored as photos/<seller id>/<listing id>/<photo id>/<size>.jpg.

A file is durable before its row is committed, and is deleted only after its row's deletion is
committed. A crash can therefore leave an unused file, but never a row without its file.
"""

import os
import shutil
from collections.abc import Mapping
from io import BytesIO
from pathlib import Path
from typing import Literal

from sqlalchemy import event
from sqlalchemy.orm import Session

from tailscope.images import decode_image
from tailscope.listings.models import Listing
from tailscope.settings import Settings

PhotoSize = Literal["full", "thumbnail"]

PHOTOS_DIRECTORY_NAME = "photos"
# Largest first: each size is reduced from the previous one.
MAX_SIDES_PX: dict[PhotoSize, int] = {"full": 2048, "thumbnail": 960}
JPEG_QUALITY = 85


def get_seller_directory(settings: Settings, seller_id: int) -> Path:
    return settings.data_directory / PHOTOS_DIRECTORY_NAME / str(seller_id)


def get_listing_directory(settings: Settings, listing: Listing) -> Path:
    return get_seller_directory(settings, listing.seller_id) / listing.id


def get_photo_directory(settings: Settings, listing: Listing, photo_id: str) -> Path:
    return get_listing_directory(settings, listing) / photo_id


def get_photo_path(settings: Settings, listing: Listing, photo_id: str, size: PhotoSize) -> Path:
    return get_photo_directory(settings, listing, photo_id) / f"{size}.jpg"


def encode_photo(data: bytes) -> dict[PhotoSize, bytes]:
    """Return an uploaded image as one JPEG per size, or raise InvalidImageError."""
    image = decode_image(data, max_side_px=MAX_SIDES_PX["full"])
    jpegs_by_size = {}
    for size, max_side_px in MAX_SIDES_PX.items():
        image.thumbnail((max_side_px, max_side_px))
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=JPEG_QUALITY)
        jpegs_by_size[size] = buffer.getvalue()
    return jpegs_by_size


def sync_directory(directory: Path) -> None:
    # Windows cannot open a directory, and NTFS journals its entries.
    if os.name == "nt":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_photo(
    settings: Settings, listing: Listing, photo_id: str, jpegs_by_size: Mapping[PhotoSize, bytes]
) -> None:
    directory = get_photo_directory(settings, listing, photo_id)
    directory.mkdir(parents=True, exist_ok=True)
    for size, jpeg in jpegs_by_size.items():
        with get_photo_path(settings, listing, photo_id, size).open("wb") as file:
            file.write(jpeg)
            file.flush()
            os.fsync(file.fileno())
    # A new file or directory survives a power failure only once its parent is synced.
    relative_directory = directory.relative_to(settings.data_directory)
    for ancestor in [relative_directory, *relative_directory.parents]:
        sync_directory(settings.data_directory / ancestor)


def delete_directory_after_commit(session: Session, directory: Path) -> None:
    @event.listens_for(session, "after_commit", once=True)
    def delete_directory(_session: Session) -> None:
        if directory.exists():
            shutil.rmtree(directory)
