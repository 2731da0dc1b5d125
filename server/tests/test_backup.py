import errno
import shutil
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from fastapi.testclient import TestClient

from tailscope import backup
from tailscope.app import create_app
from tests.aircraft.factories import create_registration
from tests.commands import run_command
from tests.listings.factories import SellerClient


@pytest.fixture
def seller(client, sign_in):
    return SellerClient(client, sign_in())


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


@pytest.fixture
def run_backup(data_directory, backup_directory):
    def run_backup_command(path=backup_directory, source=data_directory):
        return run_command("create-backup", path, data_directory=source)

    return run_backup_command


@pytest.fixture
def restore_backup(settings, services, backup_directory, tmp_path):
    def create_restored_client():
        directory = shutil.copytree(backup_directory, tmp_path / "restored")
        restored_settings = settings.model_copy(update={"data_directory": directory})
        return TestClient(create_app(restored_settings, services))

    return create_restored_client


def download_thumbnails(client):
    listings = client.get("/listings?limit=100").json()["items"]
    return {
        listing["id"]: client.get(listing["thumbnailUrl"]).raise_for_status().content
        for listing in listings
    }


def delete_listing(seller, listing):
    seller.client.delete(f"/listings/{listing['id']}", headers=seller.headers).raise_for_status()


def replace_listings_until_stopped(seller, stop_event):
    listing = seller.publish_listing()
    while not stop_event.is_set():
        previous_listing, listing = listing, seller.publish_listing()
        delete_listing(seller, previous_listing)


def test_backup_under_writes_restores_with_its_photos(
    client, sign_in, seller, run_backup, restore_backup
):
    seller.publish_listing()
    expected_thumbnails = download_thumbnails(client)
    writers = [SellerClient(client, sign_in(f"{index}@example.com")) for index in range(4)]
    stop_event = Event()

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(replace_listings_until_stopped, writer, stop_event)
            for writer in writers
        ]
        try:
            latest_listing = seller.publish_listing()
            result = run_backup()
        finally:
            stop_event.set()

    with restore_backup() as restored_client:
        thumbnails = download_thumbnails(restored_client)
    assert result.exit_code == 0
    assert not any(future.exception() for future in futures)
    assert thumbnails.items() >= expected_thumbnails.items()
    assert latest_listing["id"] in thumbnails


def test_listing_deleted_after_the_snapshot_is_left_out_with_its_photos(
    seller, run_backup, restore_backup, monkeypatch
):
    remaining_listing, deleted_listing = seller.publish_listing(), seller.publish_listing()

    def delete_before_copying(*arguments):
        monkeypatch.undo()
        delete_listing(seller, deleted_listing)
        return backup.copy_existing_files(*arguments)

    monkeypatch.setattr(backup, "copy_existing_files", delete_before_copying)

    assert run_backup().exit_code == 0
    with restore_backup() as restored_client:
        assert list(download_thumbnails(restored_client)) == [remaining_listing["id"]]


def test_backup_during_an_import_has_the_previous_data(session, run_backup, restore_backup):
    create_registration(session, "N12345")
    session.commit()
    create_registration(session, "N54321")

    run_backup()

    with restore_backup() as restored_client:
        assert restored_client.get("/aircraft/N12345").status_code == 200
        assert restored_client.get("/aircraft/N54321").status_code == 404


def test_missing_photo_file_is_reported_and_the_rest_is_backed_up(
    seller, run_backup, data_directory, backup_directory
):
    seller.publish_listing()
    next(data_directory.rglob("full.jpg")).unlink()

    result = run_backup()

    assert result.exit_code == 1
    assert "full.jpg" in result.stderr
    assert [path.name for path in backup_directory.rglob("*.jpg")] == ["thumbnail.jpg"]


def test_existing_path_is_not_overwritten(run_backup, backup_directory):
    backup_directory.write_text("previous")

    result = run_backup()

    assert (result.exit_code, backup_directory.read_text()) == (1, "previous")
    assert "already exists" in result.stderr


def test_missing_parent_directory_is_named(run_backup, tmp_path):
    assert "unmounted does not exist" in run_backup(tmp_path / "unmounted" / "backup").stderr


def test_data_directory_without_a_database_is_refused(run_backup, tmp_path, backup_directory):
    assert "has no database" in run_backup(source=tmp_path / "misspelled").stderr
    assert not backup_directory.exists()


def test_failed_backup_leaves_no_files(seller, run_backup, tmp_path, data_directory, monkeypatch):
    def raise_disk_full(*_arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    seller.publish_listing()
    monkeypatch.setattr(shutil, "copyfile", raise_disk_full)

    assert "No space left on device" in run_backup().stderr
    assert list(tmp_path.iterdir()) == [data_directory]
