import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from tailscope.accounts.codes import INVALID_CODE_MESSAGE
from tailscope.accounts.models import SignInCode
from tailscope.accounts.schemas import normalize_email
from tests.accounts.factories import create_user, extract_code

EMAIL = "pilot@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def receive_code(client, mailer):
    request_code(client)
    return extract_code(mailer.sent_mails[-1].text)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def verify_concurrently(client, code, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _: verify_code(client, code), range(request_count)))


@pytest.fixture
def code(client, mailer):
    return receive_code(client, mailer)


def test_first_sign_in_creates_an_account_that_needs_a_display_name(client, code):
    user = verify_code(client, code, acceptedDisclaimerAt="2027-01-02T03:04:05Z").json()["user"]

    assert user["needsDisplayName"] is True
    assert user["entitlement"] == "free"
    assert user["acceptedDisclaimerAt"] == "2027-01-02T03:04:05Z"


def test_later_sign_in_returns_the_same_account(client, session, code):
    existing_user = create_user(session, EMAIL)

    user = verify_code(client, code).json()["user"]

    assert (user["id"], user["needsDisplayName"]) == (existing_user.id, False)


def test_known_and_unknown_addresses_get_the_same_reply(client, session):
    create_user(session, EMAIL)

    known, unknown = request_code(client), request_code(client, "new@example.com")

    assert known.status_code == unknown.status_code == 204
    assert known.headers == unknown.headers


def test_case_and_surrounding_spaces_are_ignored(client, mailer):
    request_code(client, "  Pilot@EXAMPLE.com ")
    [mail] = mailer.sent_mails

    response = verify_code(client, extract_code(mail.text), email="PILOT@example.com\n")

    assert mail.recipient == response.json()["user"]["email"] == EMAIL


@given(st.from_regex(r"[a-z0-9+_'-]{1,20}@[a-z]{1,20}\.(com|aero)", fullmatch=True))
def test_normalization_restores_any_lowercase_address(email):
    assert normalize_email(f" {email.upper()}\t") == email


@pytest.mark.parametrize(
    "email", ["", "pilot", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"]
)
def test_invalid_address_is_refused_without_mail(client, mailer, email):
    response = request_code(client, email)

    assert response.json()["fieldErrors"] == {"email": "Enter a valid email address."}
    assert mailer.sent_mails == []


@pytest.mark.parametrize("separator", [" ", "-"])
def test_code_may_contain_a_separator(client, code, separator):
    assert verify_code(client, f" {code[:3]}{separator}{code[3:]} ").status_code == 200


def test_code_is_stored_as_a_hash(session, code):
    code_hash = session.get(SignInCode, EMAIL).code_hash

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


def test_code_and_token_are_not_logged(client, mailer, caplog):
    caplog.set_level(logging.DEBUG, logger="tailscope")
    code = receive_code(client, mailer)

    token = verify_code(client, code).json()["token"]

    assert "/auth/verify" in caplog.text
    assert code not in caplog.text
    assert token not in caplog.text


def test_code_works_once(client, code):
    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 422]


def test_code_works_once_under_concurrent_requests(client, code):
    responses = verify_concurrently(client, code, 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}


def test_code_works_only_for_its_address(client, code):
    assert verify_code(client, code, email="other@example.com").status_code == 422


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_is_valid_for_10_minutes(client, clock, code, age_seconds, expected_status):
    clock.advance_time(seconds=age_seconds)

    assert verify_code(client, code).status_code == expected_status


def test_resend_replaces_the_code(client, mailer, code):
    new_code = receive_code(client, mailer)

    assert verify_code(client, code).status_code == 422
    assert verify_code(client, new_code).status_code == 200


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_five_wrong_attempts_void_the_code(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_only_five_of_many_concurrent_attempts_are_compared(client, code):
    responses = verify_concurrently(client, build_wrong_code(code), 14)

    messages = [response.json()["message"] for response in responses]
    assert messages.count(INVALID_CODE_MESSAGE) == 14 - 5
    assert verify_code(client, code).json()["message"] == INVALID_CODE_MESSAGE


def test_address_gets_six_codes_an_hour_from_any_clients(app, mailer):
    clients = [TestClient(app, client=(f"client-{index}", 1)) for index in range(7)]

    statuses = [request_code(client).status_code for client in clients]

    assert statuses == [204] * 6 + [429]
    assert len(mailer.sent_mails) == 6


def test_client_gets_30_codes_an_hour(app, client):
    statuses = [request_code(client, f"{index}@example.com").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]
    assert request_code(TestClient(app, client=("other-client", 1))).status_code == 204


def test_resend_does_not_reset_the_15_attempts_per_address(client, mailer):
    statuses = []
    for _ in range(3):
        wrong_code = build_wrong_code(receive_code(client, mailer))
        statuses += [verify_code(client, wrong_code).status_code for _ in range(5)]

    response = verify_code(client, receive_code(client, mailer))

    assert [*statuses, response.status_code] == [422] * 15 + [429]
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_client_gets_60_attempts_an_hour(client):
    emails = [f"{index}@example.com" for index in range(61)]

    statuses = [verify_code(client, "000000", email=email).status_code for email in emails]

    assert statuses == [422] * 60 + [429]
