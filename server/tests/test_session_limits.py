from concurrent.futures import ThreadPoolExecutor

from tests.listings.factories import SellerClient

# More than twice the size of the thread pool.
WRITER_COUNT = 100


def test_more_concurrent_writers_than_threads_all_succeed(client, sign_in):
    seller = SellerClient(client, sign_in())

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(seller.post_listing) for _ in range(WRITER_COUNT)]

    assert [future.result().status_code for future in futures] == [201] * WRITER_COUNT
