import pytest

from tailscope.directives.schemas import MAX_LOOKUP_ID_COUNT
from tests.directives.factories import add_directive


@pytest.fixture
def chain(session):
    add_directive(session, "87-20-03", is_historical=True, predecessor_numbers=["80-01-01"])
    add_directive(session, "87-20-03 R2", is_historical=True, predecessor_numbers=["87-20-03"])
    add_directive(session, "2011-10-09", predecessor_numbers=["87-20-03 R2"], full_text="Inspect.")


def get_chain(client, directive_id):
    entries = client.get(f"/directives/{directive_id}").json()["supersedureChain"]
    return [(entry["number"], entry["directive"] is not None) for entry in entries]


def test_detail_has_the_full_text(client, chain):
    assert client.get("/directives/id-2011-10-09").json()["fullText"] == "Inspect."


def test_chain_is_oldest_first_and_includes_a_number_without_a_document(client, chain):
    assert get_chain(client, "id-2011-10-09") == [
        ("80-01-01", False),
        ("87-20-03", True),
        ("87-20-03 R2", True),
        ("2011-10-09", True),
    ]


def test_directive_without_relations_has_no_chain(client, session):
    add_directive(session, "2011-10-09")

    assert get_chain(client, "id-2011-10-09") == []


def test_cyclic_references_list_each_directive_once(client, session):
    add_directive(session, "90-01-01", predecessor_numbers=["91-01-01"])
    add_directive(session, "91-01-01", predecessor_numbers=["90-01-01"])

    assert get_chain(client, "id-90-01-01") == [("90-01-01", True), ("91-01-01", True)]


@pytest.mark.parametrize("columns", [{"kinds": ["engine"]}, {"is_historical": True}])
def test_detail_outside_the_free_tier_needs_payment(client, session, paid_headers, columns):
    path = f"/directives/{add_directive(session, **columns).id}"

    assert client.get(path).json()["code"] == "paid_tier_required"
    assert client.get(path, headers=paid_headers).status_code == 200


def test_unknown_id_is_not_found(client):
    assert client.get("/directives/missing").status_code == 404


def test_lookup_gives_the_current_successor_at_the_end_of_the_chain(client, chain):
    [item] = client.post("/directives/lookup", json={"ids": ["id-87-20-03"]}).json()["items"]

    assert item["directive"]["supersededBy"] == "87-20-03 R2"
    assert [successor["number"] for successor in item["successors"]] == ["2011-10-09"]


def test_lookup_keeps_the_order_and_omits_unknown_ids(client, chain):
    ids = ["id-2011-10-09", "missing", "id-87-20-03"]

    items = client.post("/directives/lookup", json={"ids": ids}).json()["items"]

    assert [item["directive"]["id"] for item in items] == ["id-2011-10-09", "id-87-20-03"]


@pytest.mark.parametrize(
    ("id_count", "expected_status"), [(MAX_LOOKUP_ID_COUNT, 200), (MAX_LOOKUP_ID_COUNT + 1, 422)]
)
def test_lookup_limits_the_number_of_ids(client, id_count, expected_status):
    ids = [f"{index:032}" for index in range(id_count)]

    assert client.post("/directives/lookup", json={"ids": ids}).status_code == expected_status
