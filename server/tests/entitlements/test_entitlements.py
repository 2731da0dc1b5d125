from datetime import datetime, timedelta

import jwt
import pytest
from pydantic import SecretStr

from tailscope.entitlements.service import grant_entitlement
from tailscope.tokens import encode_token
from tests.accounts.factories import add_paid_route, build_receipt, create_user

BOUNDARY_CASES = [(-1, 200), (0, 403)]


@pytest.fixture
def app(app):
    return add_paid_route(app)


def redeem_receipt(client, receipt):
    return client.post("/entitlements", json={"receipt": receipt})


def request_paid_route(client, token):
    return client.get("/paid", headers={"X-Entitlement": token})


def test_free_caller_gets_the_paid_tier_error_code(client):
    response = client.get("/paid")

    assert (response.status_code, response.json()["code"]) == (403, "paid_tier_required")


@pytest.mark.parametrize("tier", ["trial", "pro"])
def test_receipt_unlocks_its_tier_without_an_account(client, clock, tier):
    body = redeem_receipt(client, build_receipt(tier, clock() + timedelta(days=7))).json()

    assert body["tier"] == request_paid_route(client, body["token"]).json() == tier


@pytest.mark.parametrize(("receipt_hours", "token_hours"), [(71, 71), (72, 72), (73, 72)])
@pytest.mark.parametrize(("offset_seconds", "expected_status"), BOUNDARY_CASES)
def test_token_ends_at_the_earlier_of_72_hours_and_the_receipt_expiry(
    client, clock, receipt_hours, token_hours, offset_seconds, expected_status
):
    receipt = build_receipt("pro", clock() + timedelta(hours=receipt_hours))
    body = redeem_receipt(client, receipt).json()
    assert datetime.fromisoformat(body["expiresAt"]) == clock() + timedelta(hours=token_hours)

    clock.advance_time(hours=token_hours, seconds=offset_seconds)

    assert request_paid_route(client, body["token"]).status_code == expected_status


def test_expired_token_is_renewed_from_the_receipt(client, clock):
    receipt = build_receipt("pro", clock() + timedelta(days=30))
    expired_token = redeem_receipt(client, receipt).json()["token"]
    clock.advance_time(days=4)

    renewed_token = redeem_receipt(client, receipt).json()["token"]

    assert request_paid_route(client, expired_token).status_code == 403
    assert request_paid_route(client, renewed_token).status_code == 200


@pytest.mark.parametrize(("remaining_seconds", "expected_status"), [(1, 200), (0, 422)])
def test_receipt_is_accepted_until_its_expiry(client, clock, remaining_seconds, expected_status):
    receipt = build_receipt("trial", clock() + timedelta(seconds=remaining_seconds))

    assert redeem_receipt(client, receipt).status_code == expected_status


@pytest.mark.parametrize("receipt", ["x", "fake:free:9999999999", f"fake:pro:{'9' * 30}"])
def test_malformed_receipt_is_refused(client, receipt):
    assert redeem_receipt(client, receipt).json()["code"] == "receipt_refused"


def test_client_may_send_120_receipts_a_minute(client):
    assert [redeem_receipt(client, "x").status_code for _ in range(121)] == [422] * 120 + [429]


def test_token_signed_with_another_key_counts_as_free(client, settings, clock):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})
    expires_at = clock() + timedelta(hours=1)
    token = encode_token(other_settings, "pro", audience="entitlement", expires_at=expires_at)

    assert request_paid_route(client, token).json()["code"] == "paid_tier_required"


def test_unsigned_token_counts_as_free(client, clock):
    claims = {"sub": "pro", "aud": "entitlement", "exp": clock() + timedelta(hours=1)}
    token = jwt.encode(claims, None, algorithm="none")

    assert request_paid_route(client, token).json()["code"] == "paid_tier_required"


@pytest.mark.parametrize("token", [b"", b"x", b"x.y.z", b"\xff.\xfe.\xfd"])
def test_malformed_token_counts_as_free(client, token):
    assert request_paid_route(client, token).json()["code"] == "paid_tier_required"


def test_session_token_is_not_an_entitlement_token(client, sign_in):
    token = sign_in()["Authorization"].removeprefix("Bearer ")

    assert request_paid_route(client, token).status_code == 403


def test_purchase_outlasts_account_deletion(client, sign_in, paid_headers):
    headers = {**sign_in(), **paid_headers}

    client.delete("/me", headers=headers)

    assert client.get("/paid", headers=headers).json() == "pro"


@pytest.mark.parametrize(("offset_seconds", "expected_status"), BOUNDARY_CASES)
def test_grant_applies_until_its_expiry(
    client, session, sign_in, clock, offset_seconds, expected_status
):
    grant_entitlement(create_user(session), expires_at=clock() + timedelta(days=30))
    headers = sign_in()

    clock.advance_time(days=30, seconds=offset_seconds)

    assert client.get("/paid", headers=headers).status_code == expected_status


def test_grant_does_not_apply_to_another_user(client, session, sign_in, clock):
    grant_entitlement(create_user(session), expires_at=clock() + timedelta(days=30))

    assert client.get("/paid", headers=sign_in("other@example.com")).status_code == 403
