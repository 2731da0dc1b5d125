"""Delivery to a local SMTP server that requires TLS and a login."""

import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tailscope.mail import Mail, MailError, SmtpMailer

MAIL = Mail(recipient="pilot@example.com", subject="Code", text="123456")
USERNAME = "codes@example.com"
PASSWORD = "contraseña 123"

# aiosmtpd counts only STARTTLS as TLS, and warns about a login over implicit TLS.
pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp"
        " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture(params=["starttls", "tls"])
def smtp_settings(request, smtp_settings):
    return smtp_settings.model_copy(
        update={
            "smtp_security": request.param,
            "smtp_username": USERNAME,
            "smtp_password": SecretStr(PASSWORD),
        }
    )


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def smtp_inbox(start_smtp_server, smtp_settings, certificate_directory, monkeypatch):
    certificate_path = certificate_directory / "certificate.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_directory / "key.pem")
    options_by_security = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }
    return start_smtp_server(
        authenticator=authenticate_client,
        auth_required=True,
        **options_by_security[smtp_settings.smtp_security],
    )


def test_mail_is_delivered(smtp_settings, smtp_inbox):
    SmtpMailer(smtp_settings).send_mail(MAIL)

    assert smtp_inbox.recipients == ["pilot@example.com"]


@pytest.mark.usefixtures("smtp_inbox")
def test_wrong_password_is_reported_without_its_value(smtp_settings):
    settings = smtp_settings.model_copy(update={"smtp_password": SecretStr("wrong-password")})

    with pytest.raises(MailError, match="SMTPAuthenticationError") as exception_info:
        SmtpMailer(settings).send_mail(MAIL)

    assert "wrong-password" not in str(exception_info.value)


@pytest.mark.usefixtures("smtp_inbox")
def test_untrusted_certificate_is_refused(smtp_settings, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"):
        SmtpMailer(smtp_settings).send_mail(MAIL)


@pytest.mark.usefixtures("smtp_inbox")
def test_certificate_of_another_host_is_refused(smtp_settings):
    settings = smtp_settings.model_copy(update={"smtp_host": "localhost"})

    with pytest.raises(MailError, match="Hostname mismatch"):
        SmtpMailer(settings).send_mail(MAIL)
