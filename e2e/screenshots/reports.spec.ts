import { becomePaid, updateCredentials, updateStoreAccount } from '../support/account';
import { buildReport, fillFields, openFirstOpenItem, submitReportForm } from '../support/reports';
import { captureScreen, expect, failRequests, test } from '../support/test';

/** Makes the stored report look older than the server's data: an item absent, one changed, another engine. */
async function backdateReport(page) {
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('reports/'));
    const record = JSON.parse(localStorage.getItem(key));
    const { items } = record.value.sections[0];
    items.shift();
    items[0].directive.contentHash = 'earlier';
    record.value.sections[1].listedFor = 'Lycoming O-320-E2D';
    localStorage.setItem(key, JSON.stringify(record));
  });
}

test('report and its forms @dense', async ({ page }) => {
  await buildReport(page);
  await page.getByRole('button', { name: 'Edit report details' }).click();
  await fillFields(page, { Title: '2027 annual inspection', 'Total time': '4,312.6' });
  await captureScreen(page, 'report-details');
  await submitReportForm(page);

  await openFirstOpenItem(page);
  await page.getByRole('radio', { name: 'Not applicable' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Say why it doesn’t apply')).toBeVisible();
  await captureScreen(page, 'report-item-error');
  await page.getByRole('button', { name: 'Part not installed' }).click();
  await submitReportForm(page);

  for (const nextDueHours of ['5,205', '4,305']) {
    await openFirstOpenItem(page);
    await page.getByRole('radio', { name: 'Complied' }).click();
    await page.getByRole('radio', { name: 'Recurring' }).click();
    await fillFields(page, {
      'Method of compliance': 'Inspected, no defects found.',
      Date: '3/4/26',
      'Aircraft hours': '4205',
      'Next due hours': nextDueHours,
    });
    await captureScreen(page, 'report-item');
    await submitReportForm(page);
  }
  await page.getByRole('heading', { name: '2027 annual inspection' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report');
});

test('report menu, selection and section @dense', async ({ page }) => {
  await buildReport(page, 'N58TS');
  await page.getByRole('button', { name: 'Report options' }).click();
  await expect(page.getByText('Delete report')).toBeVisible();
  await captureScreen(page, 'report-menu');
  await page.getByRole('button', { name: 'Select all open' }).click();
  await captureScreen(page, 'report-selection');
  await page.getByRole('button', { name: /^Mark \d+/ }).click();
  await page.getByRole('radio', { name: 'Complied' }).click();
  await captureScreen(page, 'report-bulk-edit');
  await submitReportForm(page);
  await page.getByRole('button', { name: 'Listed for Beech' }).click();
  await expect(page.getByRole('textbox', { name: 'Make' })).toBeVisible();
  await captureScreen(page, 'report-section');
});

test('report with updates, offline, failed and lapsed @dense', async ({ page, context }) => {
  await buildReport(page);
  await context.setOffline(true);
  await expect(page.getByText('will be checked when you reconnect')).toBeVisible();
  await captureScreen(page, 'report-offline');
  await backdateReport(page);
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await captureScreen(page, 'report-with-updates');
  const reportUrl = page.url();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Update report' })).toBeVisible();
  await captureScreen(page, 'report-updates');

  await failRequests(page, '/directives/lookup');
  await updateStoreAccount(page, { subscription: null });
  await updateCredentials(page, { purchase: null });
  await page.goto(reportUrl);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'report-lapsed-and-failed');
  await openFirstOpenItem(page);
  await expect(page.getByRole('button', { name: 'Edit with Pro' })).toBeVisible();
  await captureScreen(page, 'report-item-lapsed');
});

test('adding one directive', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/aircraft/N12345/directives');
  const addButton = page.getByRole('button', { name: /to a report$/ }).first();
  await addButton.click();
  await page.getByRole('button', { name: 'New report' }).click();
  await expect(page.getByRole('button', { name: /to another report$/ })).toBeVisible();
  await captureScreen(page, 'report-added');
  await addButton.click();
  await expect(page.getByText('Your reports')).toBeVisible();
  await captureScreen(page, 'report-add');
  await page.getByRole('button', { name: '1 directive' }).click();
  await expect(page.getByRole('button', { name: 'Build report' })).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await captureScreen(page, 'report-partial');
  await page.getByRole('button', { name: 'Edit report details' }).click();
  await fillFields(page, { 'Tail number': 'N172AB' });
  await captureScreen(page, 'report-details-other-aircraft');
  await submitReportForm(page);
  await captureScreen(page, 'report-without-aircraft');
});
