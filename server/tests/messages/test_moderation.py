from tests.messages.factories import FIRST_TEXT
from tests.moderation import run_documented_sql


def list_open_reports(session):
    rows = run_documented_sql(session, "Review reported conversations")
    return [(row.thread_id, row.listing_title, row.reason) for row in rows]


def test_repeated_report_is_stored_once(session, buyer, thread_id):
    for reason in ["scam", "scam", "harassment"]:
        buyer.report_thread(thread_id, reason)

    assert [reason for _, _, reason in list_open_reports(session)] == ["scam", "harassment"]


def test_evidence_survives_the_deletion_of_the_listing(session, buyer, seller, listing, thread_id):
    seller.send_message(thread_id, "Wire a deposit.")
    buyer.report_thread(thread_id)

    seller.send_request("DELETE", f"/listings/{listing.id}").raise_for_status()

    rows = run_documented_sql(session, "Read a conversation", thread_id=thread_id)
    assert list_open_reports(session) == [(thread_id, "1978 Cessna 172N", "scam")]
    assert [(row.display_name, row.text) for row in rows] == [
        ("Buyer", FIRST_TEXT),
        ("Seller", "Wire a deposit."),
    ]


def test_thread_can_be_reported_again_after_its_review(session, buyer, thread_id):
    buyer.report_thread(thread_id)

    run_documented_sql(session, "Close the reports of a conversation", thread_id=thread_id)
    assert list_open_reports(session) == []

    buyer.report_thread(thread_id)
    assert len(list_open_reports(session)) == 1


def test_reports_are_rate_limited(buyer, thread_id):
    statuses = [buyer.report_thread(thread_id).status_code for _ in range(21)]

    assert statuses == [204] * 20 + [429]
