import { buildModelSummary } from '@test/fixtures/aircraft';

import { describeModel, formatAircraftName } from './format';

test.each([
  [{}, '1977–1980 · 160 hp · 4 seats'],
  [{ yearTo: null }, 'Since 1977 · 160 hp · 4 seats'],
  [{ yearTo: 1977, seatCount: 1 }, '1977 · 160 hp · 1 seat'],
  [{ yearFrom: null, yearTo: null, horsepower: null, seatCount: null }, '3,136 registered'],
])('a model with %j is described as "%s"', (overrides, expected) => {
  expect(describeModel(buildModelSummary(overrides)).replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  ['Cessna', '172N', 1978, '1978 Cessna 172N'],
  ['Cessna', '172N', null, 'Cessna 172N'],
  ['Sonex', 'Sonex', null, 'Sonex'],
])('%s %s of %s is named "%s"', (make, model, year, expected) => {
  expect(formatAircraftName({ make, model }, year)).toBe(expected);
});
