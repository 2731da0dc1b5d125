from dev.samples.listings import get_sample_id
from dev.samples.messages import MESSAGE_TEXTS, load_sample_thread
from tests.listings.factories import create_listing


def test_repeated_loading_gives_one_conversation_with_an_unread_reply(session, settings, buyer):
    create_listing(session, id=get_sample_id(0))

    for _ in range(2):
        load_sample_thread(session, settings)
        session.commit()

    [thread] = buyer.list_threads()
    assert thread["unreadCount"] == 1
    assert buyer.list_texts(thread["id"]) == MESSAGE_TEXTS
