import {
  createRangeSchema,
  describeRange,
  parseFilters,
  rangeFilters,
  searchFacets,
} from './filters';

const [priceFilter] = rangeFilters;

test.each([
  [{}, null],
  [{ minPriceUsd: 50_000 }, 'From $50,000'],
  [{ maxPriceUsd: 90_000 }, 'Up to $90,000'],
  [{ minPriceUsd: 0, maxPriceUsd: 90_000 }, '$0–$90,000'],
])('the price range %j reads %j', (params, expected) => {
  expect(describeRange(priceFilter, params)).toBe(expected);
});

test('limits typed in reverse order are swapped', () => {
  const range = createRangeSchema(priceFilter.schema).parse({ min: '$90,000', max: '50000' });

  expect(range).toEqual({ min: 50_000, max: 90_000 });
});

test('an invalid limit in a deep link is ignored', () => {
  expect(parseFilters({ minYear: 'old', maxYear: '1980' })).toEqual({ maxYear: 1980 });
});

test('searching the options ignores case, spaces and dashes', () => {
  const archer = { make: 'Piper', model: 'PA-28-181' };

  expect(searchFacets([archer, { make: 'Cessna', model: '172N' }], 'piper pa28')).toEqual([archer]);
});
