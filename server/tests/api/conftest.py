"""Gives each test of the whole API its own copy of the sample data."""

import shutil

import pytest

from dev.samples import load_sample_data
from tailscope.settings import Settings


@pytest.fixture(scope="session")
def sample_directory(migrated_directory, tmp_path_factory):
    directory = shutil.copytree(migrated_directory, tmp_path_factory.mktemp("samples") / "data")
    load_sample_data(Settings(data_directory=directory))
    return directory


@pytest.fixture
def data_directory(sample_directory, tmp_path):
    return shutil.copytree(sample_directory, tmp_path / "data")


class UnlimitedRateLimiter:
    def enforce_limit(self, limit, key):
        """A 429 reply would hide a fault in the route."""


@pytest.fixture
def app(app):
    app.state.rate_limiter = UnlimitedRateLimiter()
    return app
