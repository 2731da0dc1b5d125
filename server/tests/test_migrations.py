import shutil
from io import StringIO

import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import select

from tailscope.accounts.models import User
from tailscope.listings.models import Listing
from tailscope.migrations import create_alembic_config
from tests.listings.factories import create_listing


def test_migrations_match_the_models(data_directory):
    config = create_alembic_config(data_directory)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


@pytest.fixture
def run_extra_migration(data_directory, tmp_path):
    """A function that applies a migration after the latest one, with the body `statement`."""

    def run_migration(statement):
        config = create_alembic_config(data_directory)
        scripts = ScriptDirectory.from_config(config)
        directory = shutil.copytree(scripts.dir, tmp_path / "migrations")
        (directory / "versions" / "extra.py").write_text(
            "from alembic import op\n"
            f"revision, down_revision = 'extra', {scripts.get_current_head()!r}\n"
            f"def upgrade():\n    {statement}\n"
        )
        config.set_main_option("script_location", str(directory))
        command.upgrade(config, "head")

    return run_migration


def test_rebuilding_a_parent_table_keeps_its_child_rows(session, run_extra_migration):
    listing = create_listing(session)

    run_extra_migration("with op.batch_alter_table('users', recreate='always'): pass")

    assert session.scalars(select(Listing.id)).all() == [listing.id]


def test_migration_that_violates_a_foreign_key_is_rolled_back(session, run_extra_migration):
    listing = create_listing(session)

    with pytest.raises(RuntimeError, match="violates foreign keys"):
        run_extra_migration("op.execute('DELETE FROM users')")

    assert session.scalars(select(User.id)).all() == [listing.seller_id]
