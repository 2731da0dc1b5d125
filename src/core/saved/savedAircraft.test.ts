import { buildAircraftDetail } from '@test/fixtures/aircraft';
import { buildAircraftDirective, buildAircraftDirectives } from '@test/fixtures/research';

import {
  createSavedAircraft,
  listNewDirectiveIds,
  markDirectivesSeen,
  searchSavedAircraft,
  setMissingBaselines,
} from './savedAircraft';

const aircraft = createSavedAircraft(buildAircraftDetail(), new Date());
const firstList = buildAircraftDirectives();
const laterList = buildAircraftDirectives({
  items: [...firstList.items, buildAircraftDirective({ number: '2027-01-01' })],
});

test('a directive added after the first list is new', () => {
  const saved = [firstList, laterList].reduce(setMissingBaselines, aircraft);

  expect(listNewDirectiveIds(saved, laterList)).toEqual(['id-2027-01-01']);
});

test('a seen directive is no longer new', () => {
  const saved = markDirectivesSeen(setMissingBaselines(aircraft, firstList), laterList);

  expect(listNewDirectiveIds(saved, laterList)).toEqual([]);
});

test('directives that a purchase unlocks are not new', () => {
  const saved = setMissingBaselines(aircraft, buildAircraftDirectives({ isPaid: false }));

  expect(listNewDirectiveIds(saved, firstList)).toEqual([]);
});

test.each(['n-123', 'I2345', 'skyhawk cessna', '1978 172 n'])(
  'offline search finds %j',
  (queryText) => {
    expect(searchSavedAircraft([aircraft], queryText)).toEqual([aircraft]);
  },
);

test('offline search requires every word', () => {
  expect(searchSavedAircraft([aircraft], 'cessna 182')).toEqual([]);
});
