import statistics

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tailscope.market.prices import compute_percentile, estimate_price

sorted_prices = st.lists(st.integers(5_000, 20_000_000), min_size=3, max_size=30).map(sorted)


@pytest.mark.parametrize("prices_usd", [[], [80_000], [80_000, 100_000]])
def test_fewer_than_three_prices_have_no_estimate(prices_usd):
    assert estimate_price(prices_usd) is None


@pytest.mark.parametrize(
    ("price_usd", "expected_count"), [(19_999, 3), (20_000, 4), (500_000, 4), (500_001, 3)]
)
def test_an_outlier_is_beyond_a_factor_of_five_from_the_median(price_usd, expected_count):
    estimate = estimate_price(sorted([100_000, 100_000, 100_000, price_usd]))

    assert (estimate.comparable_count, estimate.includes_outlier) == (expected_count, False)


def test_an_outlier_is_counted_and_flagged_if_only_two_prices_would_remain():
    estimate = estimate_price([80_000, 100_000, 20_000_000])

    assert (estimate.comparable_count, estimate.includes_outlier) == (3, True)


def test_the_most_extreme_outlier_is_excluded_first():
    estimate = estimate_price([10_000, 100_000, 110_000, 20_000_000])

    assert (estimate.median_usd, estimate.high_usd) == (100_000, 108_000)


def test_an_outlier_is_measured_against_the_reported_median():
    estimate = estimate_price([5_000, 5_000, 21_000, 100_000, 110_000, 120_000, 130_000])

    assert (estimate.comparable_count, estimate.median_usd) == (4, 115_000)


@given(sorted_prices)
def test_an_outlier_is_counted_only_among_three_comparables(prices_usd):
    estimate = estimate_price(prices_usd)

    assert estimate.comparable_count == 3 or not estimate.includes_outlier


@given(sorted_prices, st.integers(1, 99))
def test_percentiles_equal_those_of_the_standard_library(prices_usd, percent):
    expected = statistics.quantiles(prices_usd, n=100, method="inclusive")[percent - 1]

    assert compute_percentile(prices_usd, percent) == pytest.approx(expected)


@given(sorted_prices)
def test_an_estimate_is_ordered_and_has_three_comparables(prices_usd):
    estimate = estimate_price(prices_usd)

    assert estimate.comparable_count >= 3
    assert prices_usd[0] <= estimate.low_usd <= estimate.median_usd
    assert estimate.median_usd <= estimate.high_usd <= prices_usd[-1]
