import { enterQuery, openSearchResult } from '../support/search';
import { expect, test } from '../support/test';

test('a typed tail number opens its aircraft and stays in the recent lookups', async ({ page }) => {
  await openSearchResult(page, 'n-12345', /N12345/);
  await expect(page.getByText(/17270569/).first()).toBeVisible();

  await page.goto('/search');

  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await expect(page.getByRole('button', { name: /N12345.*1978 Cessna 172N/ })).toBeVisible();
});

test('models are found as people type them', async ({ page }) => {
  await page.goto('/search');
  for (const [queryText, expected] of [
    ['beechcraft bonanza', 'Beech A36 Bonanza'],
    ['1978 cesna 172', 'Cessna 172N Skyhawk'],
    ['vans rv7', "Van's RV-7"],
    ['B738', 'Boeing 737-800'],
  ]) {
    await enterQuery(page, queryText);
    await expect(page.getByRole('heading', { name: 'Models', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: expected })).toBeVisible();
  }
});

test('Show all lists the rest of a group', async ({ page }) => {
  await page.goto('/search');
  await enterQuery(page, 'N1');

  await page.getByRole('button', { name: /Show all \d+ registrations/ }).click();

  await expect(page.getByRole('button', { name: /N18TS/ })).toBeAttached();
});
