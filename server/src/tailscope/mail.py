"""Outgoing mail."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from tailscope.settings import ServerSettings

# Below the app's 10 s request timeout, so that the user sees the mail failure.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    """One line."""
    text: str


class MailError(Exception):
    """The mail was not sent. The message names the cause for the operator."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Send `mail` or raise MailError. Blocks, so do not call it from a coroutine."""


def list_smtp_errors(settings: ServerSettings) -> list[str]:
    """Return one message per inconsistency. Setting no SMTP variable at all is consistent."""
    errors = []
    has_credentials = bool(settings.smtp_username or settings.smtp_password)
    if not settings.smtp_host and (settings.smtp_sender or has_credentials):
        errors.append("TAILSCOPE_SMTP_HOST: required when a sender or credentials are set")
    if settings.smtp_host and "@" not in parseaddr(settings.smtp_sender or "")[1]:
        errors.append(
            f"TAILSCOPE_SMTP_SENDER: must be an email address, got {settings.smtp_sender!r}"
        )
    if bool(settings.smtp_username) != bool(settings.smtp_password):
        errors.append("TAILSCOPE_SMTP_USERNAME and TAILSCOPE_SMTP_PASSWORD: set both or neither")
    if has_credentials and settings.smtp_security == "none":
        errors.append("TAILSCOPE_SMTP_SECURITY: 'none' would send the password unencrypted")
    return errors


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.text)
    return message


@dataclass(frozen=True)
class SmtpMailer:
    settings: ServerSettings
    timeout_seconds: float = SMTP_TIMEOUT_SECONDS

    def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        if settings.smtp_host is None or settings.smtp_sender is None:
            raise MailError("TAILSCOPE_SMTP_HOST and TAILSCOPE_SMTP_SENDER are not set")
        delivery = aiosmtplib.send(
            build_message(mail, settings.smtp_sender),
            # Without this, the recipient is parsed from the To header, which decodes "=?...?=".
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )
        try:
            asyncio.run(asyncio.wait_for(delivery, self.timeout_seconds))
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(f"{settings.smtp_host}: {error!r}") from error
