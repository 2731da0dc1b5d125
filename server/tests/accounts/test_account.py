import pytest
from sqlalchemy import select

from tailscope.accounts.models import SignInCode, User, UserSession
from tailscope.database import Base


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x.y.z"}, {"Authorization": "x"}])
def test_request_without_a_valid_token_gets_401(client, headers):
    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_entitlement_token_is_not_a_session_token(client, paid_headers):
    headers = {"Authorization": f"Bearer {paid_headers['X-Entitlement']}"}

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
def test_session_lasts_180_days(client, sign_in, clock, offset_seconds, expected_status):
    headers = sign_in()

    clock.advance_time(days=180, seconds=offset_seconds)

    assert client.get("/me", headers=headers).status_code == expected_status


def test_sign_out_revokes_only_that_token(client, sign_in):
    phone_headers, tablet_headers = sign_in(), sign_in()

    client.delete("/auth/session", headers=phone_headers)

    assert client.get("/me", headers=phone_headers).status_code == 401
    assert client.get("/me", headers=tablet_headers).status_code == 200


def test_repeated_sign_out_succeeds(client, sign_in):
    headers = sign_in()
    client.delete("/auth/session", headers=headers)

    assert client.delete("/auth/session", headers=headers).status_code == 204


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("  Pat \n O’Neil ", "Pat O’Neil"), ("<b>A&P</b>", "<b>A&P</b>"), ("é" * 50, "é" * 50)],
)
def test_display_name_is_normalized_and_saved(client, sign_in, display_name, expected_name):
    headers = sign_in()

    client.patch("/me", json={"displayName": display_name}, headers=headers)

    assert client.get("/me", headers=headers).json()["displayName"] == expected_name


@pytest.mark.parametrize(
    ("display_name", "expected_message"),
    [
        ("  ", "Enter a name."),
        ("\u200b", "Enter a name."),
        ("Tailscope user", "Choose a name of your own."),
        ("a" * 51, "Use at most 50 characters."),
        ("Pat\x00", "The name contains a character that can’t be shown."),
    ],
)
def test_invalid_display_name_is_refused(client, sign_in, display_name, expected_message):
    response = client.patch("/me", json={"displayName": display_name}, headers=sign_in())

    assert response.json()["fieldErrors"] == {"displayName": expected_message}


def test_deletion_revokes_every_token_of_the_account(client, sign_in):
    phone_headers, tablet_headers = sign_in(), sign_in()

    assert client.delete("/me", headers=phone_headers).status_code == 204

    assert client.get("/me", headers=phone_headers).status_code == 401
    assert client.get("/me", headers=tablet_headers).status_code == 401


def test_deletion_removes_only_the_rows_of_that_account(client, sign_in, session):
    sign_in("other@example.com")
    client.post("/auth/code", json={"email": "pilot@example.com"})

    client.delete("/me", headers=sign_in("pilot@example.com"))

    assert session.scalars(select(User.email)).all() == ["other@example.com"]
    assert len(session.scalars(select(UserSession.id)).all()) == 1
    assert session.scalars(select(SignInCode.email)).all() == []


def test_deleted_user_id_is_not_reused(client, sign_in):
    headers = sign_in()
    deleted_id = client.get("/me", headers=headers).json()["id"]
    client.delete("/me", headers=headers)

    assert client.get("/me", headers=sign_in()).json()["id"] > deleted_id


def test_no_foreign_key_blocks_account_deletion():
    delete_rules = {
        foreign_key.ondelete
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    }

    assert delete_rules - {"SET NULL"} == {"CASCADE"}
