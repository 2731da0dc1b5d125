import pytest

from tests.aircraft.factories import create_model
from tests.listings.factories import create_listing


@pytest.fixture
def skyhawk_models(session):
    for model in ("172M", "172N"):
        create_model(session, "Cessna", model, family="Cessna 172", marketing_name="Skyhawk")
    session.commit()


@pytest.fixture
def comparables(session, skyhawk_models):
    """Three listings of a 1978 Cessna 172N."""
    return [create_listing(session, price_usd=price) for price in (80_000, 100_000, 120_000)]
