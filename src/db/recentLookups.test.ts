import { buildAircraftDetail } from '@test/fixtures/aircraft';

import { addLookup } from './recentLookups';

function listIdsAfterLookups(ids) {
  const lookups = ids.map((id) => buildAircraftDetail({ id })).reduce(addLookup, []);
  return lookups.map((lookup) => lookup.aircraftId);
}

test('a repeated lookup moves to the top instead of appearing twice', () => {
  expect(listIdsAfterLookups(['N1', 'N2', 'N1'])).toEqual(['N1', 'N2']);
});

test('only the five newest lookups are kept', () => {
  const ids = listIdsAfterLookups(['N1', 'N2', 'N3', 'N4', 'N5', 'N6']);

  expect(ids).toEqual(['N6', 'N5', 'N4', 'N3', 'N2']);
});

test('a model is listed with its marketing name and no tail number', () => {
  const aircraft = buildAircraftDetail({ id: 'cessna-172n', registration: null });

  expect(addLookup([], aircraft)).toMatchObject([
    { tailNumber: null, name: 'Cessna 172N Skyhawk' },
  ]);
});
