import {
  createRangeSchema,
  describeRange,
  filterFacetsByMake,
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

const facets = [
  { make: 'Piper', model: 'PA-28-181', marketingName: 'Archer' },
  { make: 'Beech', model: 'A36', marketingName: 'Bonanza' },
  { make: 'Bell', model: '206B', marketingName: null },
  { make: 'Bellanca', model: '17-30A', marketingName: null },
];

test.each([
  ['piper pa28', ['PA-28-181']],
  ['Beechcraft', ['A36']],
  ['bonanza a36 ', ['A36']],
  ['beech58', []],
])('searching the options for %j finds %j', (searchText, expectedModels) => {
  expect(searchFacets(facets, searchText).map(({ model }) => model)).toEqual(expectedModels);
});

test('a make excludes the models of a make that contains its name', () => {
  expect(filterFacetsByMake(facets, 'bell')).toMatchObject([{ model: '206B' }]);
});
