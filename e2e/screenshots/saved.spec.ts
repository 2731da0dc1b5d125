import { buildReport, swipeRowLeft } from '../support/reports';
import { captureScreen, expect, test } from '../support/test';

test('saved, empty', async ({ page }) => {
  await page.goto('/saved');
  await expect(page.getByText('No saved aircraft')).toBeVisible();
  await captureScreen(page, 'saved-aircraft-empty');
  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(page.getByText('Reports are part of Pro')).toBeVisible();
  await captureScreen(page, 'saved-reports-locked');
});

test('saved items and offline search @dense', async ({ page, context }) => {
  for (const aircraftId of ['N444RH', 'N12345']) {
    await page.goto(`/aircraft/${aircraftId}`);
    await page.getByRole('button', { name: 'Save aircraft' }).click();
    await expect(page.getByRole('button', { name: 'Unsave aircraft' })).toBeVisible();
  }
  await buildReport(page);
  await page.goto('/saved');
  await swipeRowLeft(page, page.getByRole('button', { name: 'N444RH' }));
  await captureScreen(page, 'saved-aircraft');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(page.getByText('directive report')).toBeVisible();
  await captureScreen(page, 'saved-reports-offline');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox', { name: 'Search aircraft' }).fill('172');
  await expect(page.getByText('Searching your saved aircraft only.')).toBeVisible();
  await captureScreen(page, 'saved-offline-search');
});
