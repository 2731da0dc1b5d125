import pytest

from dev.samples.registry import load_sample_registry


@pytest.fixture
def sample_registry(session, settings):
    load_sample_registry(session, settings)
    session.commit()
