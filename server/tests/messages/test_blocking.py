from uuid import uuid4

from tests.listings.factories import create_listing
from tests.messages.factories import FIRST_TEXT


def test_block_stops_both_participants_and_keeps_the_history(buyer, seller, thread_id):
    seller.block_user(thread_id)

    assert buyer.send_message(thread_id).status_code == 403
    assert seller.send_message(thread_id).status_code == 403
    assert buyer.list_texts(thread_id) == [FIRST_TEXT]


def test_only_the_blocker_is_told_of_the_block(buyer, seller, thread_id):
    seller.block_user(thread_id)

    assert seller.get_thread(thread_id)["status"] == "blocked_by_viewer"
    assert buyer.get_thread(thread_id)["status"] == "closed"


def test_block_covers_the_sellers_other_listings(session, buyer, seller, thread_id):
    seller.block_user(thread_id)

    other_thread_id = buyer.open_thread(create_listing(session)).json()["id"]

    assert buyer.send_message(other_thread_id).status_code == 403


def test_block_does_not_affect_other_buyers(third_user, seller, listing, thread_id):
    seller.block_user(thread_id)

    assert seller.list_texts(third_user.start_thread(listing)) == [FIRST_TEXT]


def test_one_unblock_undoes_repeated_blocks(buyer, seller, thread_id):
    seller.block_user(thread_id)
    seller.block_user(thread_id).raise_for_status()

    seller.unblock_user(thread_id)

    assert buyer.send_message(thread_id).status_code == 201


def test_blocked_user_cannot_remove_the_block(buyer, seller, thread_id):
    seller.block_user(thread_id)

    buyer.unblock_user(thread_id)

    assert buyer.send_message(thread_id).status_code == 403


def test_retry_of_a_message_stored_before_the_block_succeeds(buyer, seller, thread_id):
    client_id = uuid4()
    expected_message = buyer.send_message(thread_id, client_id=client_id).json()
    seller.block_user(thread_id)

    assert buyer.send_message(thread_id, client_id=client_id).json() == expected_message


def test_blocks_and_unblocks_share_a_rate_limit_per_user(buyer, seller, thread_id):
    for _ in range(50):
        seller.block_user(thread_id).raise_for_status()
        seller.unblock_user(thread_id).raise_for_status()

    assert seller.block_user(thread_id).status_code == 429
    assert seller.unblock_user(thread_id).status_code == 429
    assert buyer.block_user(thread_id).status_code == 204
