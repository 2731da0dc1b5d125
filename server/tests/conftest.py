import os
import shutil
from datetime import timedelta

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from dev.mail import ConsoleMailer
from dev.receipts import verify_fake_receipt
from tailscope.accounts.service import start_user_session
from tailscope.app import create_app
from tailscope.database import create_database_engine
from tailscope.migrations import upgrade_database
from tailscope.services import Services
from tailscope.settings import ServerSettings
from tests.accounts.factories import build_receipt, create_user
from tests.clock import FakeClock
from tests.traffic.factories import MockProvider

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in [name for name in os.environ if name.startswith("TAILSCOPE_")]:
        monkeypatch.delenv(name)


@pytest.fixture(scope="session")
def migrated_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("migrated")
    upgrade_database(directory)
    return directory


@pytest.fixture
def data_directory(migrated_directory, tmp_path):
    return shutil.copytree(migrated_directory, tmp_path / "data")


@pytest.fixture
def settings(data_directory):
    return ServerSettings(data_directory=data_directory, secret_key="test-secret-key-" * 2)


@pytest.fixture
def engine(data_directory):
    engine = create_database_engine(data_directory)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A session apart from the application's. Commit before sending a request."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def traffic_provider(clock):
    return MockProvider(clock)


@pytest.fixture
def services(settings, clock, mailer, traffic_provider):
    return Services(
        clock=clock,
        mailer=mailer,
        receipt_verifier=verify_fake_receipt,
        traffic_feed=traffic_provider.create_feed(settings),
    )


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def sign_in(session, settings, clock):
    """A function that returns the request headers of the user of `email`, created if absent."""

    def create_session_headers(email="pilot@example.com"):
        result = start_user_session(session, settings, create_user(session, email), now=clock())
        session.commit()
        return {"Authorization": f"Bearer {result.token}"}

    return create_session_headers


@pytest.fixture
def paid_headers(client, clock):
    receipt = build_receipt("pro", clock() + timedelta(days=30))
    response = client.post("/entitlements", json={"receipt": receipt})
    return {"X-Entitlement": response.json()["token"]}
