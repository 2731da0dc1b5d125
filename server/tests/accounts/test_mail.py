import socket

import pytest

from tailscope.mail import Mail, MailError, SmtpMailer, list_smtp_errors
from tests.commands import run_command

MAIL = Mail(recipient="pilot@example.com", subject="Pat’s Cessna", text="<b>Señor</b> & co.\n")


def test_smtp_server_receives_the_mail_as_plain_text(smtp_settings, smtp_inbox):
    SmtpMailer(smtp_settings).send_mail(MAIL)

    [message] = smtp_inbox.messages
    assert smtp_inbox.recipients == ["pilot@example.com"]
    assert message["From"] == "Tailscope <codes@example.com>"
    assert message["Subject"] == "Pat’s Cessna"
    assert message.get_content_type() == "text/plain"
    assert message.get_content().strip() == "<b>Señor</b> & co."


def test_refused_mail_raises_with_the_server_reply(smtp_settings, smtp_inbox):
    smtp_inbox.reply = "554 Quota exceeded"

    with pytest.raises(MailError, match="Quota exceeded"):
        SmtpMailer(smtp_settings).send_mail(MAIL)


def test_starttls_does_not_fall_back_to_cleartext(smtp_settings, smtp_inbox):
    mailer = SmtpMailer(smtp_settings.model_copy(update={"smtp_security": "starttls"}))

    with pytest.raises(MailError, match="STARTTLS"):
        mailer.send_mail(MAIL)

    assert smtp_inbox.messages == []


def test_unresponsive_server_times_out(smtp_settings):
    address = (smtp_settings.smtp_host, smtp_settings.smtp_port)

    with socket.create_server(address), pytest.raises(MailError, match="Timeout"):
        SmtpMailer(smtp_settings, timeout_seconds=0.1).send_mail(MAIL)


def test_absent_and_complete_smtp_settings_are_consistent(settings, smtp_settings):
    assert list_smtp_errors(settings) == []
    assert list_smtp_errors(smtp_settings) == []


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"HOST": ""}, "TAILSCOPE_SMTP_HOST: required"),
        ({"SENDER": ""}, "TAILSCOPE_SMTP_SENDER: must be an email address, got None"),
        ({"SENDER": "Tailscope"}, "TAILSCOPE_SMTP_SENDER: must be an email address"),
        ({"USERNAME": "codes"}, "set both or neither"),
        ({"USERNAME": "codes", "PASSWORD": "x", "SECURITY": "none"}, "password unencrypted"),
        ({"PORT": "70000"}, "TAILSCOPE_SMTP_PORT"),
    ],
)
def test_serve_refuses_inconsistent_smtp_settings(settings, variables, expected_message):
    smtp_variables = {"HOST": "127.0.0.1", "SENDER": "codes@example.com", **variables}
    result = run_command(
        "serve",
        data_directory=settings.data_directory,
        secret_key=settings.secret_key.get_secret_value(),
        **{f"smtp_{name}": value for name, value in smtp_variables.items()},
    )

    assert result.exit_code == 1
    assert expected_message in result.stderr
