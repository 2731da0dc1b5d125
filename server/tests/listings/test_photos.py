import shutil
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tailscope.images import MAX_IMAGE_BYTES
from tailscope.listings import service
from tailscope.listings.models import Listing
from tests.images import encode_blank_image
from tests.listings.factories import SellerClient


def list_stored_photo_ids(data_directory):
    return {path.parent.name for path in data_directory.rglob("*.jpg")}


@pytest.mark.parametrize(
    ("link", "expected_size"), [("url", (1024, 2048)), ("thumbnailUrl", (480, 960))]
)
def test_photo_is_served_upright_and_without_metadata(client, seller, link, expected_size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    data = encode_blank_image((3000, 1500), exif=exif, comment="private", xmp=b"private")
    links = seller.upload_photo(seller.create_draft(), data).json()

    content = client.get(links[link], headers=seller.headers).content

    image = Image.open(BytesIO(content))
    assert image.size == expected_size
    assert not image.getexif()
    assert b"private" not in content


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_IMAGE_BYTES, 200), (MAX_IMAGE_BYTES + 1, 422), (2 * MAX_IMAGE_BYTES, 413)],
)
def test_byte_limit(seller, byte_count, expected_status):
    response = seller.upload_photo(
        seller.create_draft(), encode_blank_image().ljust(byte_count, b"\0")
    )

    assert response.status_code == expected_status


def test_unreadable_upload_stores_nothing(seller, data_directory):
    response = seller.upload_photo(seller.create_draft(), b"not an image")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")
    assert list_stored_photo_ids(data_directory) == set()


def test_concurrent_uploads_stop_at_ten_photos(seller, data_directory):
    listing_id = seller.create_draft()

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(seller.upload_photo, [listing_id] * 12))

    assert sorted(response.status_code for response in responses) == [200] * 10 + [422] * 2
    assert len(list_stored_photo_ids(data_directory)) == 10


def test_photo_ids_reorder_and_delete_photos(seller, data_directory):
    listing_id = seller.create_draft()
    first_id, _, third_id = (seller.upload_photo(listing_id).json()["id"] for _ in range(3))

    seller.patch_listing(listing_id, photoIds=[third_id, first_id])

    photos = seller.get_listing(listing_id)["photos"]
    assert [photo["id"] for photo in photos] == [third_id, first_id]
    assert list_stored_photo_ids(data_directory) == {first_id, third_id}


@pytest.mark.parametrize("photo_ids", [[], [str(uuid4())]], ids=["empty", "unknown"])
def test_refused_photo_ids_keep_the_files(client, seller, photo_ids):
    listing = seller.publish_listing()

    assert seller.patch_listing(listing["id"], photoIds=photo_ids).status_code == 422
    assert client.get(listing["thumbnailUrl"]).status_code == 200


def test_unknown_photo_is_not_found(client, seller):
    listing = seller.publish_listing()

    assert client.get(f"/listings/{listing['id']}/photos/{uuid4()}").status_code == 404


def test_photo_without_its_file_is_not_found(client, seller, data_directory):
    listing = seller.publish_listing()
    shutil.rmtree(data_directory / "photos")

    assert client.get(listing["thumbnailUrl"]).status_code == 404


def test_deleting_a_listing_deletes_its_files(client, seller, data_directory):
    deleted_listing, remaining_listing = seller.publish_listing(), seller.publish_listing()

    client.delete(f"/listings/{deleted_listing['id']}", headers=seller.headers)

    assert seller.get_listing(deleted_listing["id"])["code"] == "not_found"
    assert list_stored_photo_ids(data_directory) == {remaining_listing["photos"][0]["id"]}


def test_files_remain_until_the_deletion_is_committed(session, settings, seller, data_directory):
    listing = seller.publish_listing()

    service.delete_listing(session, settings, session.get(Listing, listing["id"]))
    session.flush()

    assert list_stored_photo_ids(data_directory) == {listing["photos"][0]["id"]}


def test_account_deletion_removes_its_listings_and_files(client, sign_in, seller, data_directory):
    seller.publish_listing()
    remaining_listing = SellerClient(client, sign_in("other@example.com")).publish_listing()

    client.delete("/me", headers=seller.headers)

    assert [item["id"] for item in client.get("/listings").json()["items"]] == [
        remaining_listing["id"]
    ]
    assert list_stored_photo_ids(data_directory) == {remaining_listing["photos"][0]["id"]}
