import type { MarketValue } from '../api/generated';
import { formatNumber } from '../format';

/** Returns text such as "$104.5k" or "$1.4M". Hermes has no compact notation on iOS. */
export function formatCompactPrice(priceUsd: number): string {
  if (priceUsd === 0) return '$0';
  const thousands = Math.round(priceUsd / 100) / 10;
  return thousands < 1000 ? `$${thousands}k` : `$${Math.round(priceUsd / 10_000) / 100}M`;
}

export function describeYears({ yearFrom, yearTo }: MarketValue): string {
  // The word joiners keep the range on one line.
  return yearFrom === null || yearTo === null ? 'all years' : `${yearFrom}\u2060–\u2060${yearTo}`;
}

/** Returns a whole percentage, which is negative below the median. */
export function computeDifferencePercent(priceUsd: number, medianUsd: number): number {
  return Math.round(((priceUsd - medianUsd) / medianUsd) * 100);
}

export function describeDifference(differencePercent: number): string {
  if (differencePercent === 0) return 'At median';
  const direction = differencePercent < 0 ? 'below' : 'above';
  return `${formatNumber(Math.abs(differencePercent))}% ${direction} median`;
}

/** Never uses the family's figure, which needs its own label. */
export function summarizeMarketValue({ estimate, includesSamples, yearFrom }: MarketValue): string {
  if (!estimate) return 'Not enough data';
  const price = formatCompactPrice(estimate.medianUsd);
  if (includesSamples) return `${price} sample`;
  return `${price} ${yearFrom === null ? 'all years' : 'median'}`;
}
