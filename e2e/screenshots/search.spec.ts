import { enterQuery, openSearchResult } from '../support/search';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

test('search before input @dense', async ({ page }) => {
  await openSearchResult(page, 'r44', /Robinson R44/);
  await expect(page.getByText(/IO-540/).first()).toBeVisible();
  await openSearchResult(page, 'N12345', /N12345/);
  await expect(page.getByText(/17270569/).first()).toBeVisible();

  await page.goto('/search');
  await expect(page.getByText('Popular models')).toBeVisible();
  await captureScreen(page, 'search-start');
});

test('search results @dense', async ({ page }) => {
  await page.goto('/search');
  for (const [name, queryText, expectedText] of [
    ['results', '172', 'N172AB'],
    ['statuses', 'N6', 'May be expired'],
    ['no-match', 'zeppelin', 'No match'],
  ]) {
    await enterQuery(page, queryText);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `search-${name}`);
  }
});

test('search while loading', async ({ page }) => {
  await suspendRequests(page, '/search*');
  await page.goto('/search');
  await expect(page.getByText('Popular models')).toBeVisible();
  await enterQuery(page, 'skyhawk');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');
});

test('search after a failure and offline', async ({ page, context }) => {
  await failRequests(page, '/search*');
  await page.goto('/search');
  await enterQuery(page, 'skyhawk');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'search-error');

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'search-offline');
});
