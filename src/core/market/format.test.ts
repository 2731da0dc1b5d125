import { computeDifferencePercent, describeDifference, formatCompactPrice } from './format';

test.each([
  [0, '$0'],
  [84_000, '$84k'],
  [104_500, '$104.5k'],
  [999_949, '$999.9k'],
  [999_950, '$1M'],
  [1_254_000, '$1.25M'],
])('%d dollars is abbreviated as %s', (priceUsd, expected) => {
  expect(formatCompactPrice(priceUsd)).toBe(expected);
});

test.each([
  [94_000, '6% below median'],
  [99_600, 'At median'],
  [100_400, 'At median'],
  [112_000, '12% above median'],
])('%d dollars against a median of 100000 is "%s"', (priceUsd, expected) => {
  expect(describeDifference(computeDifferencePercent(priceUsd, 100_000))).toBe(expected);
});
