import pytest

from tests.listings.factories import SELLER_EMAIL, SellerClient


@pytest.fixture
def seller(client, sign_in):
    return SellerClient(client, sign_in(SELLER_EMAIL))
