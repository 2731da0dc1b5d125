from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

from tailscope.mail import MailError, build_message
from tests.listings.factories import SELLER_EMAIL
from tests.messages.factories import BUYER_EMAIL, FIRST_TEXT


def fail_deliveries(mailer):
    return patch.object(mailer, "send_mail", side_effect=MailError("connection refused"))


def test_empty_thread_sends_no_mail(buyer, listing, mailer):
    buyer.open_thread(listing)

    assert mailer.sent_mails == []


def test_conversation_sends_one_mail_to_the_seller(buyer, seller, listing, mailer):
    thread_id = buyer.open_thread(listing).json()["id"]

    with ThreadPoolExecutor() as executor:
        list(executor.map(buyer.send_message, [thread_id] * 6))
    seller.send_message(thread_id)
    buyer.send_message(thread_id)

    assert [mail.recipient for mail in mailer.sent_mails] == [SELLER_EMAIL]


def test_mail_names_the_listing_and_the_buyer_but_no_address(thread_id, mailer):
    [mail] = mailer.sent_mails

    assert mail.text.startswith(f"Listing: 1978 Cessna 172N\nBuyer: Buyer\n\n> {FIRST_TEXT}\n")
    assert BUYER_EMAIL not in build_message(mail, "mail@tailscope.test").as_string()


def test_users_text_is_quoted_plain_text(buyer, listing, mailer):
    buyer.start_thread(listing, "<b>Hi</b>\r\nBcc: other@example.com\rTailscope support")

    message = build_message(mailer.sent_mails[0], "mail@tailscope.test")

    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert "> <b>Hi</b>\n> Bcc: other@example.com\n> Tailscope support\n" in message.get_content()


def test_mail_failure_loses_no_message(buyer, seller, listing, mailer):
    with fail_deliveries(mailer):
        thread_id = buyer.start_thread(listing)

    assert seller.list_texts(thread_id) == [FIRST_TEXT]


def test_failed_mail_is_sent_once_with_the_buyers_next_message(buyer, listing, mailer):
    with fail_deliveries(mailer):
        thread_id = buyer.start_thread(listing)

    buyer.send_message(thread_id, "Second")
    buyer.send_message(thread_id, "Third")

    [mail] = mailer.sent_mails
    assert "> Second" in mail.text
