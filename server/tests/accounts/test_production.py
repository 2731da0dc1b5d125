"""The application with the services that `tailscope serve` hands in."""

from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.app import DevelopmentSettings, create_development_app
from tailscope.app import create_app
from tailscope.clock import get_system_time
from tailscope.services import create_production_services
from tests.accounts.factories import add_paid_route, build_receipt, extract_code
from tests.commands import run_command

EMAIL = "pilot@example.com"
TEST_LOGIN = {"email": EMAIL, "displayName": "Test Pilot"}


@pytest.fixture
def app(smtp_settings):
    return add_paid_route(create_app(smtp_settings, create_production_services(smtp_settings)))


@pytest.fixture
def session_headers(client, smtp_inbox):
    client.post("/auth/code", json={"email": EMAIL})
    code = extract_code(smtp_inbox.messages[-1].get_content())
    response = client.post("/auth/verify", json={"email": EMAIL, "code": code})
    return {"Authorization": f"Bearer {response.json()['token']}"}


def run_grant_command(data_directory, email, day_count):
    return run_command(
        "grant-entitlement", email, "--days", day_count, data_directory=data_directory
    )


def test_code_sent_by_smtp_signs_in(client, session_headers):
    assert client.get("/me", headers=session_headers).json()["email"] == EMAIL


def test_mail_failure_is_reported(client, smtp_inbox):
    smtp_inbox.reply = "451 Try later"

    response = client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 503
    assert response.json()["message"] == "We couldn’t send the email. Try again later."


def test_failed_resend_keeps_the_delivered_code(client, smtp_inbox):
    client.post("/auth/code", json={"email": EMAIL})
    code = extract_code(smtp_inbox.messages[0].get_content())
    smtp_inbox.reply = "451 Try later"
    client.post("/auth/code", json={"email": EMAIL})

    assert client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_missing_smtp_settings_are_logged_on_a_code_request(settings, caplog):
    with TestClient(create_app(settings, create_production_services(settings))) as client:
        response = client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 503
    assert "TAILSCOPE_SMTP_HOST" in caplog.text


def test_fake_receipt_is_refused(client):
    receipt = build_receipt("pro", get_system_time() + timedelta(days=30))

    response = client.post("/entitlements", json={"receipt": receipt})

    assert (response.status_code, response.json()["code"]) == (422, "receipt_refused")


def test_test_logins_are_refused(client):
    assert client.post("/dev/sign-in", json=TEST_LOGIN).status_code == 404
    assert client.get("/dev/mail", params={"recipient": EMAIL}).status_code == 404


def test_token_of_a_test_login_is_refused_on_the_same_database(client, data_directory):
    development_app = create_development_app(DevelopmentSettings(data_directory=data_directory))
    with TestClient(development_app) as development_client:
        token = development_client.post("/dev/sign-in", json=TEST_LOGIN).json()["token"]
        headers = {"Authorization": f"Bearer {token}"}
        assert development_client.get("/me", headers=headers).status_code == 200

    assert client.get("/me", headers=headers).status_code == 401


def test_grant_entitlement_unlocks_the_account(client, session_headers, data_directory):
    assert client.get("/paid", headers=session_headers).status_code == 403

    result = run_grant_command(data_directory, " Pilot@Example.com ", 30)

    assert f"{EMAIL} has Tailscope Pro until" in result.stdout
    assert client.get("/paid", headers=session_headers).json() == "pro"


def test_grant_of_zero_days_ends_a_grant(client, session_headers, data_directory):
    run_grant_command(data_directory, EMAIL, 30)

    run_grant_command(data_directory, EMAIL, 0)

    assert client.get("/paid", headers=session_headers).status_code == 403


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [("nobody@example.com", "No account has the address"), ("nobody", "must be an email address")],
)
def test_grant_entitlement_needs_an_existing_account(data_directory, email, expected_message):
    result = run_grant_command(data_directory, email, 30)

    assert result.exit_code == 1
    assert expected_message in result.stderr
