import { buildCompliedReport, buildReport, CREATED_AT, listNumbers } from '@test/fixtures/reports';
import { buildAircraftDirectives } from '@test/fixtures/research';

import { openRecord } from './compliance';
import { duplicateReport } from './creation';
import { updateSection } from './editing';
import {
  addSection,
  describeResearch,
  getSectionTitle,
  isRemovable,
  isResearched,
  listItems,
} from './sections';

function buildReportFor(overrides) {
  return buildReport({ directives: buildAircraftDirectives(overrides) });
}

function listTitles(report, predicate = () => true) {
  return report.sections.filter(predicate).map((section) => getSectionTitle(report, section));
}

test('the aircraft fills the header', () => {
  const { tailNumber, sections } = buildReport();

  expect({ tailNumber, ...sections[0] }).toMatchObject({
    tailNumber: 'N12345',
    make: 'Cessna',
    model: '172N',
    serialNumber: '17270569',
  });
});

test('every item starts open, also a recurring one and one outside the serial range', () => {
  expect(listItems(buildReport()).map(({ compliance }) => compliance)).toEqual([
    openRecord,
    openRecord,
    openRecord,
  ]);
});

test('each engine of a twin has the engine’s directives', () => {
  const { sections } = buildReportFor({ aircraft: { engineCount: 2 } });

  expect(sections.filter(({ product }) => product === 'engine').map(listNumbers)).toEqual([
    ['80-14-07'],
    ['80-14-07'],
  ]);
});

test('a jet has no propeller section', () => {
  const report = buildReportFor({
    aircraft: { engineCount: 2 },
    propeller: { state: 'not_installed' },
  });

  expect(listTitles(report)).toEqual(['Airframe', 'Engine 1', 'Engine 2', 'Appliances']);
});

test('only identified products count as researched', () => {
  expect(listTitles(buildReport(), isResearched)).toEqual(['Airframe', 'Engine']);
});

test('a locked product does not count as researched', () => {
  expect(listTitles(buildReportFor({ isPaid: false }), isResearched)).toEqual(['Airframe']);
});

test('the most common engine of a model is not named as the installed one', () => {
  const [, engine] = buildReportFor({ engine: { source: 'typical' } }).sections;

  expect(engine).toMatchObject({ model: '', listedFor: null });
});

test('a list for similar models says so', () => {
  const [airframe] = buildReportFor({ airframe: { closestModels: ['172M'] } }).sections;

  expect(describeResearch(airframe)).toBe(
    'Listed for the closest models, as no directive names Cessna 172N.',
  );
});

test('only a section that the user added is removable', () => {
  const jet = buildReportFor({
    aircraft: { engineCount: 2 },
    propeller: { state: 'not_installed' },
  });
  const report = { ...jet, sections: addSection(jet.sections, 'propeller') };

  expect(listTitles(report, (section) => isRemovable(report, section))).toEqual(['Propeller']);
});

test('a duplicate does not inherit the user’s own research', () => {
  const report = updateSection(buildReport(), 'propeller-1', { isResearchedByUser: true });

  expect(listTitles(duplicateReport(report, CREATED_AT), isResearched)).toEqual([
    'Airframe',
    'Engine',
  ]);
});

test('a duplicate keeps the compliance records', () => {
  const report = buildCompliedReport();

  expect(listItems(duplicateReport(report, CREATED_AT))).toEqual(listItems(report));
});

test('a duplicate has no total time', () => {
  expect(duplicateReport(buildReport({ totalTimeHr: 4312 }), CREATED_AT).totalTimeHr).toBeNull();
});

test.each([
  ['2027 annual', '2028 annual'],
  ['2005 Cirrus, 2026 annual', '2005 Cirrus, 2027 annual'],
  ['Falcon 2000', 'Falcon 2000 (copy)'],
  ['AD 2011-10-09', 'AD 2011-10-09 (copy)'],
])('the duplicate of %j is titled %j', (title, expected) => {
  expect(duplicateReport(buildReport({ title }), CREATED_AT).title).toBe(expected);
});
