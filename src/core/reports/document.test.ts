import * as fc from 'fast-check';

import { directivesDataset } from '@test/fixtures/directives';
import { buildCompliedReport, buildReport } from '@test/fixtures/reports';

import { createReportDocument } from './document';
import { updateSection } from './editing';

const TODAY = '2027-01-09';

function renderText(report) {
  return createReportDocument(report, TODAY)
    .html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

function listTags(text) {
  const report = buildCompliedReport({ method: text }, { title: text, notes: text });
  const { html } = createReportDocument(
    updateSection(report, 'airframe-1', { make: text, serialNumber: text }),
    TODAY,
  );
  return html.match(/<[^>]*>/g);
}

test.each([
  'Inspected rails',
  'Mar 4, 2026 4,205.0 h',
  'X Recurring',
  'OVERDUE 4,305.0 h or Mar 31, 2027, whichever comes first',
  '2011-10-09 Amdt. 39-16690 Effective Jun 17, 2011',
  'FAA data of Aug 30, 2026',
  'Generated Jan 9, 2027',
  'Certificate type and number',
])('the document contains %j', (expected) => {
  const record = {
    date: '2026-03-04',
    aircraftTimeHr: 4205,
    recurrence: 'recurring',
    nextDueHr: 4305,
    nextDueDate: '2027-03-31',
  };

  expect(renderText(buildCompliedReport(record, { totalTimeHr: 4312.6 }))).toContain(expected);
});

test('a partial report names the sections that are not researched', () => {
  expect(renderText(buildReport())).toContain(
    'Partial report. Not researched: Propeller, Appliances.',
  );
});

test('the signature block names the aircraft and the unresearched sections', () => {
  expect(renderText(buildReport())).toMatch(
    /N12345 · FAA data of Aug 30, 2026 When printed: .* Not researched: Propeller, Appliances Signature/,
  );
});

test('sample data is marked', () => {
  expect(renderText(buildReport({ dataset: { ...directivesDataset, state: 'sample' } }))).toContain(
    'Sample directives',
  );
});

test.each([
  ['2027-01-02', false],
  ['2027-01-01', true],
])(
  'data of %s that was current when saved is marked as out of date: %s',
  (sourceDate, expected) => {
    const report = buildReport({ dataset: { ...directivesDataset, state: 'current', sourceDate } });

    expect(renderText(report).includes('Directive data is out of date')).toBe(expected);
  },
);

test('user text adds no markup', () => {
  const texts = fc.string({
    unit: fc.constantFrom('<b>', '</td>', '&', '"', '<', '>', 'ë'),
    minLength: 1,
  });
  fc.assert(
    fc.property(texts, (text) => {
      expect(listTags(text)).toEqual(listTags('plain'));
    }),
  );
});

test.each([
  ['2027 annual inspection', 'N12345-2027-annual-inspection-2027-01-09.pdf'],
  ['N12345 ../Zoë', 'N12345-Zoe-2027-01-09.pdf'],
  ['✈️', 'N12345-report-2027-01-09.pdf'],
])('the title %j gives the file name %s', (title, expected) => {
  expect(createReportDocument(buildReport({ title }), TODAY).fileName).toBe(expected);
});
