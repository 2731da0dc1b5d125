import { buildDirectiveSummary } from '@test/fixtures/directives';
import {
  buildCompliedReport,
  buildNumberedDirectives,
  buildReport,
  listNumbers,
  SEAT_RAILS_KEYS,
} from '@test/fixtures/reports';

import {
  addDirective,
  countOverwrittenRecords,
  findItemKeys,
  moveItems,
  removeItems,
  updateDetails,
  updateSection,
} from './editing';
import { describeResearch, isResearched } from './sections';

const propellerDirective = buildDirectiveSummary({ number: '2009-22-03', kind: 'propeller' });

test('a directive is added to the section of its kind', () => {
  expect(listNumbers(addDirective(buildReport(), propellerDirective).sections[2])).toEqual([
    '2009-22-03',
  ]);
});

test('one added directive does not make its section researched', () => {
  expect(isResearched(addDirective(buildReport(), propellerDirective).sections[2])).toBe(false);
});

test('adding a directive again keeps its compliance record', () => {
  const report = buildCompliedReport();

  expect(addDirective(report, buildDirectiveSummary())).toEqual(report);
});

test('a section names the directives removed from it', () => {
  const [airframe] = removeItems(buildReport(), SEAT_RAILS_KEYS).sections;

  expect(describeResearch(airframe)).toBe(
    'Listed for Cessna 172N, with 1 directive removed: 2011-10-09.',
  );
});

test.each([
  ['3', 'up', '1324'],
  ['12', 'up', '1234'],
  ['12', 'down', '3124'],
  ['14', 'down', '2134'],
])('moving items %s %s gives the order %s', (movedDigits, direction, expected) => {
  const report = buildReport({ directives: buildNumberedDirectives(4) });
  const keys = findItemKeys(report, ({ directive }) =>
    movedDigits.includes(directive.number.at(-1)),
  );

  const numbers = listNumbers(moveItems(report, keys, direction).sections[0]);

  expect(numbers.map((number) => number.at(-1)).join('')).toBe(expected);
});

test('under another aircraft’s tail number no section is researched', () => {
  const report = updateDetails(buildReport(), { tailNumber: 'N172AB' }, false);

  expect(report.sections.filter(isResearched)).toEqual([]);
});

test.each([
  ['17270569', 'out_of_range'],
  ['17268000', 'unknown'],
])('with the airframe serial %s, an out-of-range label becomes %s', (serialNumber, expected) => {
  const [airframe] = updateSection(buildReport(), 'airframe-1', { serialNumber }).sections;

  expect(airframe.items.map(({ serialMatch }) => serialMatch)).toEqual(['all_serials', expected]);
});

test.each([
  [{ status: 'complied', aircraftTimeHr: 4205 }, 0],
  [{ status: 'complied', recurrence: 'one_time' }, 1],
  [{ status: 'open' }, 1],
  [{ status: 'not_applicable', reason: 'Part not installed' }, 1],
])('applying %j to all items overwrites %d records', (changes, expected) => {
  const report = buildCompliedReport({ nextDueHr: 4305 });
  const keys = findItemKeys(report, () => true);

  expect(countOverwrittenRecords(report, keys, changes)).toBe(expected);
});
