import { becomePaid } from '../support/account';
import { SERVER_URL } from '../support/addresses';
import {
  buildReport,
  fillFields,
  openFirstOpenItem,
  submitReportForm,
  swipeRowLeft,
} from '../support/reports';
import { expect, test } from '../support/test';

test('four taps lead from a search result to the exported report', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/search');
  await page.getByRole('textbox', { name: 'Search aircraft' }).fill('N12345');
  const popupPromise = page.waitForEvent('popup');

  await page.getByRole('button', { name: 'N12345' }).click();
  await page.getByRole('button', { name: /^Directives,/ }).click();
  await page.getByRole('button', { name: 'Build report' }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();

  const reportDocument = await popupPromise;
  await expect(reportDocument.getByText('2011-10-09')).toBeVisible();
});

test('a compliance record survives a restart', async ({ page }) => {
  await buildReport(page);
  await openFirstOpenItem(page);
  await page.getByRole('radio', { name: 'Complied' }).click();
  await fillFields(page, { 'Method of compliance': 'Replaced the bracket' });
  await submitReportForm(page);

  await page.goto('/saved');
  await page.getByRole('radio', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'directive report' }).click();

  await expect(page.getByText('Replaced the bracket')).toBeVisible();
});

test('a report that is swiped away returns with Undo', async ({ page }) => {
  await buildReport(page);
  await page.goto('/saved');
  await page.getByRole('radio', { name: 'Reports' }).click();
  const row = page.getByRole('button', { name: 'directive report' });

  await swipeRowLeft(page, row);
  await page.getByText('Delete', { exact: true }).click();
  await expect(page.getByText('No reports yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
});

test('a saved aircraft shows its directives after a restart without the server', async ({
  page,
}) => {
  await page.goto('/aircraft/N12345');
  await expect(page.getByText(/\d+ airframe/)).toBeVisible();
  await page.getByRole('button', { name: 'Save aircraft' }).click();
  await expect(page.getByRole('button', { name: 'Unsave aircraft' })).toBeVisible();
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());

  await page.goto('/saved');
  await page.getByRole('button', { name: 'N12345' }).click();
  await page.getByRole('button', { name: /^Directives,/ }).click();

  await expect(page.getByText('2011-10-09', { exact: true })).toBeAttached();
});
