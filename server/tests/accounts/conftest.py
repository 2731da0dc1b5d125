from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from benchmarks.harness import find_free_port


class SmtpInbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return self.reply


@pytest.fixture
def smtp_settings(settings):
    return settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": find_free_port(),
            "smtp_security": "none",
            "smtp_sender": "Tailscope <codes@example.com>",
        }
    )


@pytest.fixture
def start_smtp_server(request, smtp_settings):
    """Starts a server at the address in `smtp_settings` and returns its inbox."""

    def start_server(**options):
        inbox = SmtpInbox()
        controller = Controller(
            inbox, hostname=smtp_settings.smtp_host, port=smtp_settings.smtp_port, **options
        )
        controller.start()
        request.addfinalizer(controller.stop)
        return inbox

    return start_server


@pytest.fixture
def smtp_inbox(start_smtp_server):
    return start_smtp_server()
