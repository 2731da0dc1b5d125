from datetime import timedelta

import pytest
from sqlalchemy import select, text

from tailscope.market.models import MarketRevision
from tests.listings.factories import SELLER_EMAIL, create_listing

pytestmark = pytest.mark.usefixtures("comparables")

DEFAULT_PARAMS = {"make": "Cessna", "model": "172N", "year": 1978}


def get_value(client, **overrides):
    return client.get("/market-value", params=DEFAULT_PARAMS | overrides).raise_for_status().json()


def test_reports_the_percentiles(client):
    assert get_value(client)["estimate"] == {
        "lowUsd": 84_000,
        "medianUsd": 100_000,
        "highUsd": 116_000,
        "comparableCount": 3,
        "includesOutlier": False,
    }


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"year": 1972}, 3),
        ({"year": 1973}, 4),
        ({"year": 1983}, 4),
        ({"year": 1984}, 3),
        ({"state": "sold"}, 4),
        ({"state": "draft"}, 3),
        ({"state": "hidden"}, 3),
        ({"state": "removed"}, 3),
        ({"make": "CESSNA", "model": "172-n"}, 4),
        ({"model": "Skyhawk 172N"}, 4),
        ({"model": "172M"}, 3),
        ({"make": "Piper"}, 3),
    ],
    ids=str,
)
def test_selects_comparables_by_year_state_and_model(client, session, overrides, expected_count):
    create_listing(session, **overrides)

    assert get_value(client)["comparableCount"] == expected_count


@pytest.mark.parametrize(
    ("price_usd", "expected_count"), [(4_999, 0), (5_000, 1), (20_000_000, 1), (20_000_001, 0)]
)
def test_selects_comparables_by_price(client, session, price_usd, expected_count):
    create_listing(session, model="172M", price_usd=price_usd)

    assert get_value(client, model="172M")["comparableCount"] == expected_count


def test_resolves_the_requested_model(client):
    value = get_value(client, make=" cessna ", model="c-172 n")

    assert (value["make"], value["model"], value["comparableCount"]) == ("Cessna", "172N", 3)


def test_an_unresolved_model_is_matched_by_its_text(client, session):
    for model in ("Sky Hopper", "SKYHOPPER", "sky-hopper"):
        create_listing(session, make="Acme", model=model)

    value = get_value(client, make="acme", model="Skyhopper")

    assert (value["isModelResolved"], value["comparableCount"]) == (False, 3)


def test_a_tail_number_counts_once_at_its_latest_price(client, session, clock):
    create_listing(session, tail_number="N1", price_usd=90_000)
    earlier_time = clock.now - timedelta(days=1)
    create_listing(session, tail_number="N1", price_usd=95_000, published_at=earlier_time)

    prices_usd = [point["priceUsd"] for point in get_value(client)["distribution"]]

    assert prices_usd == [80_000, 90_000, 100_000, 120_000]


def test_an_outlier_is_reported_and_does_not_move_the_estimate(client, session):
    outlier = create_listing(session, price_usd=20_000_000)

    value = get_value(client)

    assert (value["estimate"]["highUsd"], value["outlierCount"]) == (116_000, 1)
    assert [listing["id"] for listing in value["outliers"]] == [outlier.id]


def test_all_years_count_without_a_year(client, session):
    create_listing(session, year=1999)

    value = client.get("/market-value?make=Cessna&model=172N").json()

    assert (value["comparableCount"], value["yearFrom"]) == (4, None)


def test_two_comparables_give_only_the_family_estimate(client, session):
    for price_usd in (60_000, 70_000):
        create_listing(session, model="172M", price_usd=price_usd)

    value = get_value(client, model="172M")

    assert (value["estimate"], value["comparableCount"]) == (None, 2)
    assert value["family"]["name"] == "Cessna 172"
    assert value["family"]["estimate"]["medianUsd"] == 80_000


def test_a_name_of_several_models_gives_their_family(client):
    assert get_value(client, model="Skyhawk")["family"]["comparableCount"] == 3


@pytest.mark.parametrize("model", ["Skyhawk", "Skyhawk Penn Yan conversion"])
def test_an_unresolved_listing_counts_toward_its_family(client, session, model):
    create_listing(session, model=model)

    value = get_value(client, model="172M")

    assert (value["comparableCount"], value["family"]["comparableCount"]) == (0, 4)


@pytest.mark.parametrize("params", [{}, {"year": 2000}, {"model": "Unknown"}], ids=str)
def test_the_family_is_omitted_unless_it_alone_has_an_estimate(client, params):
    assert get_value(client, **params)["family"] is None


def test_a_large_result_lists_the_nearest_years_and_spans_all_prices(client, session):
    for index in range(60):
        create_listing(session, year=1980, price_usd=130_000 + index)

    value = get_value(client)

    assert value["comparableCount"] == 63
    assert [listing["year"] for listing in value["comparables"]] == [1978] * 3 + [1980] * 47
    prices_usd = [point["priceUsd"] for point in value["distribution"]]
    assert (len(prices_usd), prices_usd[0], prices_usd[-1]) == (60, 80_000, 130_059)


def test_reports_whether_samples_are_included(client, session):
    assert not get_value(client)["includesSamples"]

    create_listing(session, is_sample=True)

    assert get_value(client)["includesSamples"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE listings SET state = 'removed' WHERE price_usd = 80000",
        "UPDATE listings SET model_key = '172M' WHERE price_usd = 80000",
        "UPDATE listings SET make_key = 'PIPER' WHERE price_usd = 80000",
        "UPDATE listings SET year = 1999 WHERE price_usd = 80000",
        "UPDATE listings SET price_usd = 1 WHERE price_usd = 80000",
        "UPDATE listings SET tail_number = 'N1' WHERE price_usd < 120000",
        "DELETE FROM listings WHERE price_usd = 80000",
    ],
)
def test_a_change_in_sql_invalidates_the_cache(client, session, statement):
    get_value(client)

    session.execute(text(statement))
    session.commit()

    assert get_value(client)["comparableCount"] == 2


def test_a_change_to_an_uncached_column_keeps_the_revision(session):
    revision_query = select(MarketRevision.revision)
    expected_revision = session.scalar(revision_query)

    session.execute(text("UPDATE listings SET location = 'Ocala', updated_at = updated_at"))

    assert session.scalar(revision_query) == expected_revision


def test_account_deletion_invalidates_the_cache(client, sign_in):
    get_value(client)

    client.delete("/me", headers=sign_in(SELLER_EMAIL))

    assert get_value(client)["comparableCount"] == 0


@pytest.mark.parametrize(
    "params",
    [{"make": " "}, {"model": "-"}, {"model": "x" * 81}, {"year": 1902}, {"year": 10**30}],
    ids=str,
)
def test_rejects_an_invalid_parameter(client, params):
    response = client.get("/market-value", params=DEFAULT_PARAMS | params)

    assert response.status_code == 422
    assert f"Enter a {next(iter(params))}" in response.text
