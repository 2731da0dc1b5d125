import pytest

from tests.directives.factories import add_directive


@pytest.fixture(autouse=True)
def directives(session):
    add_directive(session, "87-20-03 R2", subject="Seat tracks", is_historical=True)
    add_directive(session, "2011-10-09", predecessor_numbers=["87-20-03 R2"], amendment="39-16690")
    add_directive(
        session,
        "2013-02-13",
        subject="Stabilator cables",
        makes=["Piper Aircraft Inc."],
        models=["PA-28-181"],
        full_text="Remove the seat and inspect part 62701-02 for cracks.",
    )
    add_directive(
        session,
        "93-05-06",
        kinds=["appliance"],
        subject="Ignition switch",
        makes=["ACS Products"],
        models=["IGNITION SWITCHES"],
    )


@pytest.fixture
def search_numbers(client, paid_headers):
    def send_search(**parameters):
        page = client.get("/directives", params=parameters, headers=paid_headers).json()
        return [item["number"] for item in page["items"]]

    return send_search


def test_lists_the_newest_current_directives_by_default(search_numbers):
    assert search_numbers() == ["2013-02-13", "2011-10-09"]


def test_make_and_model_use_aliases(search_numbers):
    assert search_numbers(make="textron aviation", model="172n") == ["2011-10-09"]


def test_acceptance_check_4_historical_search_includes_superseded_directives(client, paid_headers):
    parameters = {"model": "172N", "status": "historical"}

    items = client.get("/directives", params=parameters, headers=paid_headers).json()["items"]

    assert [(item["number"], item["supersededBy"]) for item in items] == [
        ("2011-10-09", None),
        ("87-20-03 R2", "2011-10-09"),
    ]


@pytest.mark.parametrize(
    "query", ["kind=engine", "kind=propeller", "kind=appliance", "status=historical"]
)
def test_acceptance_check_3_paid_filter_is_refused_to_a_free_user(client, query):
    response = client.get(f"/directives?{query}")

    assert (response.status_code, response.json()["code"]) == (403, "paid_tier_required")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ad 11-10-9", ["2011-10-09"]),
        ("2011-10", ["2011-10-09"]),
        ("2011-10-0", ["2011-10-09"]),
        ("39-16690", ["2011-10-09"]),
        ("STABIL", ["2013-02-13"]),
        ("cracking", ["2013-02-13"]),
        ("62701-02", ["2013-02-13"]),
        ("pa28 cable", ["2013-02-13"]),
        ("piper seats", ["2013-02-13"]),
        ('"seat" (rails', ["2011-10-09"]),
        ("seat OR * NOT \0", []),
        ("--", []),
    ],
)
def test_finds_numbers_and_keywords(search_numbers, text, expected):
    assert search_numbers(q=text) == expected


def test_subject_matches_precede_newer_text_matches(search_numbers):
    assert search_numbers(q="seat") == ["2011-10-09", "2013-02-13"]


@pytest.mark.parametrize(
    ("text", "expected"), [("93-05-06", "93-05-06"), ("87-20-03", "87-20-03 R2")]
)
def test_whole_number_overrides_the_other_fields(search_numbers, text, expected):
    assert search_numbers(q=text, make="Piper") == [expected]


def test_free_user_sees_that_a_number_is_locked(client):
    page = client.get("/directives?q=93-05-06").json()

    assert (page["items"], page["lockedCount"]) == ([], 1)


def test_counts_keyword_matches_of_other_kinds(client):
    page = client.get("/directives?q=ignition+switches").json()

    assert page["otherKinds"] == [{"kind": "appliance", "count": 1}]


def test_counts_historical_matches(client):
    assert client.get("/directives?model=172N").json()["historicalCount"] == 1


@pytest.mark.parametrize(
    ("offset", "number", "next_offset"), [(0, "2013-02-13", 1), (1, "2011-10-09", None)]
)
def test_pages_the_results(client, offset, number, next_offset):
    page = client.get("/directives", params={"limit": 1, "offset": offset}).json()

    assert [item["number"] for item in page["items"]] == [number]
    assert (page["totalCount"], page["nextOffset"]) == (2, next_offset)


def test_search_sees_a_later_import(search_numbers, session):
    search_numbers()
    add_directive(session, "2026-01-01", subject="Rudder")

    assert search_numbers(q="rudder") == ["2026-01-01"]


@pytest.mark.parametrize("query", ["kind=boat", "limit=201", "offset=-1", f"q={'a' * 101}"])
def test_rejects_invalid_parameters(client, query):
    assert client.get(f"/directives?{query}").status_code == 422


def test_suggests_makes(client):
    assert client.get("/directives/makes?q=pi").json() == ["Piper"]


def test_suggests_the_models_of_a_make(client):
    assert client.get("/directives/models?make=Piper&q=pa28").json() == ["PA-28-181"]
