import pytest

from tailscope.traffic.airports import MAX_RESULT_COUNT, find_airports


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("SFO", "SFO"),
        (" ksfo ", "SFO"),
        ("k-pao", "PAO"),
        ("1c5", "1C5"),
        ("K1C5", "1C5"),
        ("LHR", "EGLL"),
        ("palo alto", "PAO"),
        ("O’Hare", "ORD"),
        ("ohare", "ORD"),
        ("oshkosh, wisconsin", "OSH"),
        ("austin, tx", "AUS"),
        ("Portland ME", "PWM"),
        ("saint louis", "STL"),
        ("Ft. Lauderdale", "FLL"),
        ("denver intl", "DEN"),
        ("jfk airport", "JFK"),
        ("MLH", "MLH"),
    ],
)
def test_first_result(query, expected):
    assert find_airports(query)[0].identifier == expected


def test_faa_identifier_precedes_the_same_iata_code():
    assert [airport.identifier for airport in find_airports("HND")] == ["HND", "RJTT"]


def test_city_precedes_the_state_of_the_same_name():
    assert {"JFK", "LGA"} <= {airport.identifier for airport in find_airports("new york")[:3]}


@pytest.mark.parametrize("query", ["", " - ", "qqqqzz"])
def test_unknown_query_finds_nothing(query):
    assert find_airports(query) == []


def test_result_count_is_limited():
    assert len(find_airports("municipal")) == MAX_RESULT_COUNT


def test_route_returns_the_position(client):
    airport = client.get("/airports", params={"q": "E16"}).json()["items"][0]

    assert airport["location"] == "San Martin, California"
    assert (airport["lat"], airport["lon"]) == pytest.approx((37.0816, -121.5968), abs=0.001)
