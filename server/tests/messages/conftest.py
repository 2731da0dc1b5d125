import pytest

from tests.listings.factories import SELLER_EMAIL, create_listing
from tests.messages.factories import BUYER_EMAIL, MessagingClient


@pytest.fixture
def buyer(client, sign_in):
    return MessagingClient(client, sign_in(BUYER_EMAIL))


@pytest.fixture
def seller(client, sign_in):
    return MessagingClient(client, sign_in(SELLER_EMAIL))


@pytest.fixture
def third_user(client, sign_in):
    return MessagingClient(client, sign_in("third@example.com"))


@pytest.fixture
def listing(session):
    return create_listing(session)


@pytest.fixture
def thread_id(buyer, listing):
    """A thread with one message from the buyer."""
    return buyer.start_thread(listing)
