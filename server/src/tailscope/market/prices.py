"""The market value rule."""

import numpy as np
from numpy.typing import NDArray

from tailscope.market.schemas import PriceEstimate

MIN_PRICE_USD = 5_000
MAX_PRICE_USD = 20_000_000
MAX_YEAR_DIFFERENCE = 5
MIN_COMPARABLE_COUNT = 3
OUTLIER_FACTOR = 5

# In ascending order.
SortedPrices = NDArray[np.int64]


def is_comparable_price(price_usd: int) -> bool:
    return MIN_PRICE_USD <= price_usd <= MAX_PRICE_USD


def compute_percentile(prices_usd: SortedPrices, percent: int) -> float:
    """Interpolate between the two nearest ranks. np.percentile would scan every price."""
    index, remainder = divmod((len(prices_usd) - 1) * percent, 100)
    neighbors_usd = prices_usd[index : index + 2]
    return float(neighbors_usd[0] + (neighbors_usd[-1] - neighbors_usd[0]) * remainder / 100)


def compute_deviation_factor(price_usd: int, median_usd: float) -> float:
    """Return 2 for a price of twice the median, and also for one of half the median."""
    return max(price_usd / median_usd, median_usd / price_usd)


def find_inlier_slice(prices_usd: SortedPrices) -> slice:
    """Exclude outliers, the most extreme first, while MIN_COMPARABLE_COUNT prices remain."""
    start, stop = 0, len(prices_usd)
    while stop - start > MIN_COMPARABLE_COUNT:
        # The median of the remaining prices, which is the one that the user sees.
        median_usd = compute_percentile(prices_usd[start:stop], 50)
        low_factor = compute_deviation_factor(prices_usd[start], median_usd)
        high_factor = compute_deviation_factor(prices_usd[stop - 1], median_usd)
        if max(low_factor, high_factor) <= OUTLIER_FACTOR:
            break
        if low_factor > high_factor:
            start += 1
        else:
            stop -= 1
    return slice(start, stop)


def estimate_price(prices_usd: SortedPrices) -> PriceEstimate | None:
    """Return None for fewer than MIN_COMPARABLE_COUNT prices."""
    if len(prices_usd) < MIN_COMPARABLE_COUNT:
        return None
    inliers_usd = prices_usd[find_inlier_slice(prices_usd)]
    median_usd = compute_percentile(inliers_usd, 50)
    return PriceEstimate(
        low_usd=round(compute_percentile(inliers_usd, 10)),
        median_usd=round(median_usd),
        high_usd=round(compute_percentile(inliers_usd, 90)),
        comparable_count=len(inliers_usd),
        includes_outlier=any(
            compute_deviation_factor(price_usd, median_usd) > OUTLIER_FACTOR
            for price_usd in (inliers_usd[0], inliers_usd[-1])
        ),
    )
