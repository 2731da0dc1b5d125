from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.listings.factories import SELLER_EMAIL, create_listing
from tests.moderation import run_documented_sql

REPORTER_EMAILS = ["first@example.com", "second@example.com", "third@example.com"]


@pytest.fixture
def send_reports(client, sign_in):
    """A function that sends one report per address, concurrently, and returns the statuses."""

    def send_concurrently(listing, emails):
        def send_report(headers):
            body = {"reason": "scam", "comment": "Asked for a deposit by wire."}
            return client.post(f"/listings/{listing.id}/reports", json=body, headers=headers)

        with ThreadPoolExecutor() as executor:
            responses = executor.map(send_report, [sign_in(email) for email in emails])
        return [response.status_code for response in responses]

    return send_concurrently


@pytest.mark.parametrize(
    ("emails", "expected_state"),
    [
        (REPORTER_EMAILS[:2], "active"),
        (REPORTER_EMAILS[:2] * 2, "active"),
        (REPORTER_EMAILS, "hidden"),
    ],
)
def test_three_distinct_reporters_hide_a_listing(
    session, seller, send_reports, emails, expected_state
):
    listing = create_listing(session)

    assert set(send_reports(listing, emails)) == {204}
    assert seller.get_listing(listing.id)["state"] == expected_state


def test_seller_sees_the_reasons_but_not_the_reporters(session, seller, send_reports):
    listing = create_listing(session)

    send_reports(listing, REPORTER_EMAILS)

    assert seller.get_listing(listing.id)["moderation"] == {"reportCount": 3, "reasons": ["scam"]}


def test_only_the_reporter_sees_the_report(client, session, sign_in, send_reports):
    listing = create_listing(session)
    send_reports(listing, REPORTER_EMAILS[:1])

    bodies = [
        client.get(f"/listings/{listing.id}", headers=sign_in(email)).json()
        for email in REPORTER_EMAILS[:2]
    ]

    assert [body["isReportedByViewer"] for body in bodies] == [True, False]


def test_seller_cannot_report_their_own_listing(session, send_reports):
    assert send_reports(create_listing(session), [SELLER_EMAIL]) == [403]


def test_another_users_draft_cannot_be_reported(session, send_reports):
    assert send_reports(create_listing(session, state="draft"), REPORTER_EMAILS[:1]) == [404]


def test_report_requires_sign_in(client, session):
    url = f"/listings/{create_listing(session).id}/reports"

    assert client.post(url, json={"reason": "scam"}).status_code == 401


def test_reports_are_rate_limited(session, send_reports):
    statuses = send_reports(create_listing(session), REPORTER_EMAILS[:1] * 21)

    assert sorted(statuses) == [204] * 20 + [429]


def test_documented_review_lists_open_reports(session, send_reports):
    listing = create_listing(session)
    send_reports(listing, REPORTER_EMAILS)

    rows = run_documented_sql(session, "Review reported listings")

    assert [(row.id, row.state, row.reason) for row in rows] == [(listing.id, "hidden", "scam")] * 3


@pytest.mark.parametrize("state", ["active", "sold"])
def test_documented_restore_is_not_undone_by_the_same_reporters(
    client, session, send_reports, state
):
    listing = create_listing(session, state=state)
    send_reports(listing, REPORTER_EMAILS)

    run_documented_sql(session, "Restore a listing", listing_id=listing.id)
    send_reports(listing, [*REPORTER_EMAILS, "fourth@example.com"])

    assert client.get(f"/listings/{listing.id}").json()["state"] == state


def test_documented_removal_closes_the_review(session, seller, send_reports):
    listing = create_listing(session)
    send_reports(listing, REPORTER_EMAILS)

    run_documented_sql(session, "Remove a listing", listing_id=listing.id)

    assert seller.get_listing(listing.id)["state"] == "removed"
    assert run_documented_sql(session, "Review reported listings") == []
