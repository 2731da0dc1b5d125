import {
  buildModelSummary,
  buildRegistrationSummary,
  buildSearchResults,
} from '@test/fixtures/aircraft';

import { buildResultItems } from './search';

const registrations = [buildRegistrationSummary()];

function buildModels(count) {
  return Array.from({ length: count }, (_, index) => buildModelSummary({ id: `model-${index}` }));
}

function countModelRows(items) {
  return items.filter((item) => item.type === 'model').length;
}

test.each([
  ['152', ['Models', 'Registrations']],
  ['n-152', ['Registrations', 'Models']],
])('the query "%s" orders the groups as %j', (queryText, expected) => {
  const results = buildSearchResults({ models: buildModels(1), registrations });

  const items = buildResultItems(results, queryText, []);

  expect(items.filter((item) => item.type === 'header').map((item) => item.title)).toEqual(
    expected,
  );
});

test.each([
  [[], 10],
  [registrations, 4],
])('a collapsed group is shorter beside another group (%#)', (otherResults, expected) => {
  const results = buildSearchResults({
    models: buildModels(10),
    modelCount: 30,
    registrations: otherResults,
  });

  const items = buildResultItems(results, '172', []);

  expect(countModelRows(items)).toBe(expected);
  expect(items[expected + 1]).toMatchObject({ label: 'Show all 30 models', isLast: true });
});

test('expanding one group leaves the other collapsed', () => {
  const results = buildSearchResults({ models: buildModels(30), registrations });

  expect(countModelRows(buildResultItems(results, '172', ['registrations']))).toBe(4);
  expect(countModelRows(buildResultItems(results, '172', ['models']))).toBe(30);
});

test('a group past the server limit states how much of it is shown', () => {
  const results = buildSearchResults({ models: buildModels(500), modelCount: 1200 });

  expect(buildResultItems(results, 'ce', []).at(-1)).toMatchObject({
    label: 'Show 500 of 1,200 models',
  });
  expect(buildResultItems(results, 'ce', ['models']).at(-1)).toMatchObject({
    label: '500 of 1,200 models. Type more to see the rest.',
  });
});
