from io import StringIO

from alembic import command

from tailscope.migrations import create_alembic_config


def test_migrations_match_the_models(data_directory):
    config = create_alembic_config(data_directory)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
