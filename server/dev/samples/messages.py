"""One fictional conversation: the Test Buyer login asks about the first sample listing."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.accounts.service import get_or_create_user
from tailscope.clock import get_system_time
from tailscope.listings.models import Listing
from tailscope.messages.models import Thread
from tailscope.messages.schemas import MessageCreate
from tailscope.messages.service import add_message, get_or_create_thread, mark_messages_read
from tailscope.settings import Settings

from .listings import get_sample_id

MESSAGE_INTERVAL = timedelta(minutes=17)
# The buyer and the seller alternate.
MESSAGE_TEXTS = [
    "Hello, is the Skyhawk still available? When was its last annual?",
    "It is. The annual was signed off in October, with compressions of 74, 76, 75 and 77.",
    "Good. Could my mechanic do a pre-buy at your field next week?",
    "Tuesday or Thursday morning works. I’ll have the cowling off and the logbooks out.",
]


def load_sample_thread(session: Session, _settings: Settings) -> None:
    listing = session.get(Listing, get_sample_id(0))
    if listing is None or listing.state != "active" or session.scalar(select(Thread.id).limit(1)):
        return
    start_time = get_system_time() - len(MESSAGE_TEXTS) * MESSAGE_INTERVAL
    buyer = get_or_create_user(session, "buyer@example.com", now=start_time)
    buyer.display_name = "Test Buyer"
    thread = get_or_create_thread(session, listing.id, buyer, now=start_time)
    for index, text in enumerate(MESSAGE_TEXTS):
        sender = thread.seller if index % 2 else buyer
        body = MessageCreate(client_id=uuid4(), text=text)
        sent_at = start_time + index * MESSAGE_INTERVAL
        message = add_message(session, thread, sender, body, now=sent_at)
        mark_messages_read(session, thread, sender, message.id)
    thread.is_seller_notified = True
