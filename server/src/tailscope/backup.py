"""Copies the data directory while the server and the importers keep running."""

import shutil
import sqlite3
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select
from sqlalchemy.orm import load_only

from tailscope.database import REFERENCE_DATABASE_NAME, USER_DATABASE_NAME, open_session
from tailscope.listings.models import Listing, ListingPhoto
from tailscope.listings.photo_files import MAX_SIDES_PX, get_photo_path
from tailscope.settings import Settings

# A backup contains email addresses and private messages.
OWNER_ONLY_MODE = 0o700


@dataclass(frozen=True, kw_only=True)
class BackupResult:
    photo_count: int
    missing_paths: list[Path]
    """Photo files that the database refers to and the data directory lacks."""


def copy_database(source_path: Path, target_path: Path) -> None:
    """Copy a snapshot in one read transaction, which blocks no writer in WAL mode."""
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(target_path)) as target,
    ):
        source.backup(target)


def list_photo_paths(data_directory: Path) -> set[Path]:
    """Return the files that the database refers to, relative to `data_directory`."""
    settings = Settings(data_directory=data_directory)
    query = (
        select(Listing, ListingPhoto.id).join(Listing.photos).options(load_only(Listing.seller_id))
    )
    with open_session(data_directory) as session:
        return {
            get_photo_path(settings, listing, photo_id, size).relative_to(data_directory)
            for listing, photo_id in session.execute(query)
            for size in MAX_SIDES_PX
        }


def copy_existing_files(paths: set[Path], source: Path, target: Path) -> set[Path]:
    """Copy the relative `paths` that exist under `source`, and return them."""
    copied_paths = set()
    for path in paths:
        (target / path).parent.mkdir(parents=True, exist_ok=True)
        try:
            shutil.copyfile(source / path, target / path)
        except FileNotFoundError:
            continue
        copied_paths.add(path)
    return copied_paths


def copy_user_data(source: Path, target: Path) -> BackupResult:
    """Copy the user database, and exactly the photos that the copy refers to.

    A seller can delete a photo between the snapshot and its copying. A newer snapshot no longer
    refers to that photo, so the copy repeats, for new photos only, until no new file is missing.
    """
    copied_paths: set[Path] = set()
    previous_missing_paths: set[Path] = set()
    while True:
        copy_database(source / USER_DATABASE_NAME, target / USER_DATABASE_NAME)
        required_paths = list_photo_paths(target)
        copied_paths |= copy_existing_files(required_paths - copied_paths, source, target)
        missing_paths = required_paths - copied_paths
        if missing_paths <= previous_missing_paths:
            break
        previous_missing_paths = missing_paths

    for path in copied_paths - required_paths:
        (target / path).unlink()
    return BackupResult(
        photo_count=len({path.parent for path in required_paths & copied_paths}),
        missing_paths=sorted(missing_paths),
    )


def create_backup(data_directory: Path, backup_directory: Path) -> BackupResult:
    """Create `backup_directory`, which appears only once it is complete."""
    if not (data_directory / USER_DATABASE_NAME).is_file():
        raise FileNotFoundError(
            f"{data_directory} has no database. Check TAILSCOPE_DATA_DIRECTORY."
        )
    if backup_directory.exists():
        raise FileExistsError(f"{backup_directory} already exists. Choose a new path.")
    if not backup_directory.parent.is_dir():
        raise FileNotFoundError(f"The directory {backup_directory.parent} does not exist.")

    with TemporaryDirectory(prefix=".incomplete-", dir=backup_directory.parent) as work_directory:
        target = Path(work_directory) / backup_directory.name
        target.mkdir(mode=OWNER_ONLY_MODE)
        copy_database(data_directory / REFERENCE_DATABASE_NAME, target / REFERENCE_DATABASE_NAME)
        result = copy_user_data(data_directory, target)
        target.rename(backup_directory)
    return result
