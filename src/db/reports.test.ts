import { listItems } from '@/core/reports/sections';
import { addApplicability } from '@/core/reports/updates';
import { addDirective } from '@/core/reports/editing';
import { buildDirectiveDetail } from '@test/fixtures/directives';
import { buildNumberedDirectives, buildReport } from '@test/fixtures/reports';

import { reportStore } from './reports';

async function saveAndReopen(report) {
  await reportStore.saveRecord(report.id, report);
  return reportStore.getRecord(report.id);
}

test('500 items with long applicability texts fit in one record', async () => {
  const directives = buildNumberedDirectives(500);
  const items = directives.items.map((directive) => ({
    directive,
    applicability: 'Serial numbers 1–99. '.repeat(1000),
  }));

  const report = await saveAndReopen(addApplicability(buildReport({ directives }), { items }));

  expect(listItems(report).filter(({ applicability }) => applicability.length > 1500)).toHaveLength(
    500,
  );
});

test('a snapshot omits the full regulatory text', async () => {
  const directive = buildDirectiveDetail({ number: '2020-18-01', fullText: 'The regulatory text' });

  const report = await saveAndReopen(addDirective(buildReport(), directive));

  expect(JSON.stringify(report)).not.toContain('The regulatory text');
});
