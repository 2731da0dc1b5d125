import { buildDirectiveSummary } from '@test/fixtures/directives';
import {
  buildCompliedReport,
  buildLookup,
  buildReport,
  CREATED_AT,
  listNumbers,
  SEAT_RAILS_KEYS,
} from '@test/fixtures/reports';
import { buildAircraftDirective, buildAircraftDirectives } from '@test/fixtures/research';

import { openRecord } from './compliance';
import { createAircraftOutline } from './creation';
import { addDirective, removeItems } from './editing';
import { isResearched, listItems } from './sections';
import { acceptUpdates, findUpdates, refreshReport } from './updates';

const research = buildAircraftDirectives();
const noUpdates = { changed: [], added: [], equipmentChanges: [], missingIds: [] };
const successor = buildDirectiveSummary({ number: '2027-01-01' });
const supersedure = {
  lookup: buildLookup(research, {
    '2011-10-09': { status: 'superseded', contentHash: 'changed', successors: [successor] },
  }),
  research: buildAircraftDirectives({
    items: [buildAircraftDirective(successor), ...research.items.slice(1)],
    dataset: { sourceDate: '2027-01-08' },
  }),
};

function findItem(report, number) {
  return listItems(report).find(({ directive }) => directive.number === number);
}

test('unchanged data gives no updates', () => {
  expect(findUpdates(buildReport(), { lookup: buildLookup(), research })).toEqual(noUpdates);
});

test('a supersedure is one changed and one added directive', () => {
  expect(findUpdates(buildReport(), supersedure)).toMatchObject({
    changed: [{ number: '2011-10-09' }],
    added: [{ number: '2027-01-01' }],
  });
});

test('a report without an aircraft is offered the successor', () => {
  const updates = findUpdates(buildReport({ aircraft: null }), { ...supersedure, research: null });

  expect(updates.added).toEqual([successor]);
});

test('the old record stays with the superseded directive', () => {
  const report = acceptUpdates(buildCompliedReport(), supersedure);

  expect(findItem(report, '2011-10-09')).toMatchObject({
    directive: { status: 'superseded' },
    compliance: { status: 'complied', method: 'Inspected rails' },
  });
});

test('the successor of a complied directive enters as open', () => {
  expect(
    findItem(acceptUpdates(buildCompliedReport(), supersedure), '2027-01-01').compliance,
  ).toEqual(openRecord);
});

test('accepted updates are not offered again', () => {
  const report = acceptUpdates(buildReport(), supersedure);

  expect(findUpdates(report, supersedure)).toMatchObject({ changed: [], added: [] });
});

test('a directive that the user removed is not offered again', () => {
  const report = removeItems(buildReport(), SEAT_RAILS_KEYS);

  expect(findUpdates(report, { lookup: buildLookup(), research })).toEqual(noUpdates);
});

test('a directive that the server lacks is reported as missing', () => {
  const lookup = buildLookup({ items: research.items.slice(1) });

  expect(findUpdates(buildReport(), { lookup, research }).missingIds).toEqual(['id-2011-10-09']);
});

test('a propeller chosen later makes its section researched', () => {
  const laterResearch = buildAircraftDirectives({
    propeller: { state: 'no_match', name: 'McCauley 1C160' },
  });

  const report = acceptUpdates(buildReport(), { lookup: buildLookup(), research: laterResearch });

  expect(isResearched(report.sections[2])).toBe(true);
});

test('a new engine directive is added to each engine of a twin', () => {
  const aircraft = { engineCount: 2 };
  const newDirective = buildAircraftDirective({ number: '2027-01-02', product: 'engine' });
  const twinReport = buildReport({ directives: buildAircraftDirectives({ aircraft }) });

  const { sections } = acceptUpdates(twinReport, {
    lookup: buildLookup(),
    research: buildAircraftDirectives({ aircraft, items: [...research.items, newDirective] }),
  });

  expect(sections.slice(1, 3).map(listNumbers)).toEqual([
    ['80-14-07', '2027-01-02'],
    ['80-14-07', '2027-01-02'],
  ]);
});

describe('a report of single directives', () => {
  const report = addDirective(createAircraftOutline(research, CREATED_AT), research.items[0]);
  const current = {
    lookup: buildLookup(),
    research: buildAircraftDirectives({
      items: [...research.items, buildAircraftDirective({ number: '2027-01-02' })],
    }),
  };

  test('is offered only the directives listed since its creation', () => {
    expect(findUpdates(report, current).added).toMatchObject([{ number: '2027-01-02' }]);
  });

  test('remains unresearched after an update', () => {
    expect(acceptUpdates(report, current).sections.filter(isResearched)).toEqual([]);
  });
});

describe('after the equipment changes', () => {
  function buildCurrentData(engine) {
    return { lookup: buildLookup(), research: buildAircraftDirectives({ engine }) };
  }

  test('the section keeps its engine until the user accepts', () => {
    const report = refreshReport(buildReport(), buildCurrentData({ name: 'Lycoming O-360-A4M' }));

    expect(report.sections[1].model).toBe('Lycoming O-320 series');
  });

  test('a product that is no longer identified becomes unresearched', () => {
    const current = buildCurrentData({ state: 'not_identified', name: null });

    expect(isResearched(acceptUpdates(buildReport(), current).sections[1])).toBe(false);
  });
});

describe('the data date', () => {
  const dataset = { sourceDate: '2027-01-08' };

  test.each([
    [
      'advances when nothing changed',
      { research: buildAircraftDirectives({ dataset }) },
      '2027-01-08',
    ],
    ['stays while updates await review', supersedure, '2026-08-30'],
    ['stays without the aircraft’s list', { research: null }, '2026-08-30'],
    ['stays with a list from an earlier import', { research }, '2026-08-30'],
    [
      'stays when a listed product is no longer checked',
      { research: buildAircraftDirectives({ dataset, engine: { state: 'not_identified' } }) },
      '2026-08-30',
    ],
    [
      'stays with a free-tier list',
      { research: buildAircraftDirectives({ dataset, isPaid: false }) },
      '2026-08-30',
    ],
  ])('%s', (_behavior, current, expected) => {
    const lookup = { ...buildLookup(), dataset };

    expect(refreshReport(buildReport(), { lookup, ...current }).dataset.sourceDate).toBe(expected);
  });

  test('stays for a report without an aircraft', () => {
    const current = { lookup: { ...buildLookup(), dataset }, research: null };

    expect(refreshReport(buildReport({ aircraft: null }), current).dataset.sourceDate).toBe(
      '2026-08-30',
    );
  });
});
