import { TRUNCATION_NOTICE } from '@/core/reports/applicability';
import { addDirective, findItemKeys, updateCompliance } from '@/core/reports/editing';
import { listItems, mapItems } from '@/core/reports/sections';
import { buildDirectiveDetail } from '@test/fixtures/directives';
import { buildNumberedDirectives, buildReport } from '@test/fixtures/reports';

import { reportStore } from './reports';

async function saveAndReopen(report) {
  await reportStore.saveRecord(report.id, report);
  return reportStore.getRecord(report.id);
}

const LONG_TEXT = 'Serial numbers 1–99. '.repeat(1000);

function buildLargeReport(getApplicability) {
  return mapItems(buildReport({ directives: buildNumberedDirectives(500) }), (item) => ({
    ...item,
    applicability: getApplicability(item.directive),
  }));
}

test('500 long applicability texts are shortened to fit in one record', async () => {
  const report = await saveAndReopen(buildLargeReport(() => LONG_TEXT));

  expect(listItems(report).map(({ applicability }) => applicability)).toEqual(
    Array(500).fill(LONG_TEXT.slice(0, LONG_TEXT.length / 8) + TRUNCATION_NOTICE),
  );
});

test('a long applicability text stays whole while the record has room', async () => {
  const report = await saveAndReopen(
    buildLargeReport(({ number }) => (number === '2020-01-1' ? LONG_TEXT : 'All serial numbers.')),
  );

  expect(listItems(report)[0].applicability).toBe(LONG_TEXT);
});

test('compliance records take priority over applicability texts', async () => {
  const report = await saveAndReopen(buildLargeReport(() => LONG_TEXT));
  const keys = findItemKeys(report, () => true);
  const method = 'x'.repeat(1000);

  const editedReport = await saveAndReopen(updateCompliance(report, keys, { method }));

  expect(listItems(editedReport).map(({ compliance }) => compliance.method)).toEqual(
    Array(500).fill(method),
  );
});

test('a snapshot omits the full regulatory text', async () => {
  const directive = buildDirectiveDetail({ number: '2020-18-01', fullText: 'The regulatory text' });

  const report = await saveAndReopen(addDirective(buildReport(), directive));

  expect(JSON.stringify(report)).not.toContain('The regulatory text');
});
