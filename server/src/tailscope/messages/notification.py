"""The one mail that a seller receives per thread."""

import logging

from sqlalchemy import update
from sqlalchemy.orm import Session, sessionmaker

from tailscope.mail import Mail, Mailer, MailError
from tailscope.messages.models import Thread

logger = logging.getLogger(__name__)


def build_seller_mail(thread: Thread, message_text: str) -> Mail:
    """No header holds users' text. The quoting keeps `message_text` from passing as our own."""
    quotation = "\n".join(f"> {line}" for line in message_text.splitlines())
    return Mail(
        recipient=thread.seller.email,
        subject="A buyer wrote about your Tailscope listing",
        text=(
            f"Listing: {thread.listing_title}\n"
            f"Buyer: {thread.buyer.display_name}\n\n"
            f"{quotation}\n\n"
            "To answer, open Tailscope and go to Classifieds, then Messages. "
            "A reply to this email doesn’t reach the buyer, who can’t see your address.\n\n"
            "Tailscope never asks for a payment and has no escrow service.\n"
        ),
    )


def notify_seller(
    session_factory: sessionmaker[Session], mailer: Mailer, thread_id: str, mail: Mail
) -> None:
    """Send `mail` unless the thread's seller has had one. After a failure, the next call sends."""
    statement = update(Thread).where(Thread.id == thread_id)
    # Of concurrent calls, only one sets the flag. It is committed before the slow SMTP exchange.
    with session_factory.begin() as session:
        claim = statement.where(~Thread.is_seller_notified).values(is_seller_notified=True)
        if session.scalar(claim.returning(Thread.id)) is None:
            return
    try:
        mailer.send_mail(mail)
    except MailError as error:
        logger.error("The mail for thread %s was not sent: %s", thread_id, error)
        with session_factory.begin() as session:
            session.execute(statement.values(is_seller_notified=False))
