import { becomePaid } from '../support/account';
import { getKeywordField, openTabWithSavedAircraft } from '../support/directives';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

test('Directives tab @dense', async ({ page }) => {
  await openTabWithSavedAircraft(page, 'N12345');
  await expect(page.getByText('Newest aircraft directives')).toBeVisible();
  await captureScreen(page, 'directives-newest');

  await getKeywordField(page).fill('seat');
  await expect(page.getByText('Also found')).toBeVisible();
  await captureScreen(page, 'directives-locked');

  await getKeywordField(page).fill('zeppelin');
  await expect(page.getByText('Nothing matches this search')).toBeVisible();
  await captureScreen(page, 'directives-empty');
});

test('historical search', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/directives');
  await page.getByRole('radio', { name: 'Historical' }).click();
  await page.getByRole('textbox', { name: 'Make' }).click();
  await expect(page.getByRole('button', { name: 'Piper', exact: true })).toBeVisible();
  await captureScreen(page, 'directives-suggestions');

  await page.getByRole('button', { name: 'Mooney', exact: true }).click();
  // The results for the make alone also have this badge, until a skeleton replaces them.
  const modelResponse = page.waitForResponse(/model=M20J/);
  await page.getByRole('button', { name: 'M20J', exact: true }).click();
  await modelResponse;
  await expect(page.getByText('Superseded by 2012-05-09')).toBeVisible();
  await captureScreen(page, 'directives-historical');
});

test('failed search', async ({ page }) => {
  await failRequests(page, '/directives?*');
  await page.goto('/directives');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'directives-error');
});

test('Directive Detail @dense', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/directives/sample-2011-10-09');
  await expect(page.getByRole('heading', { name: '2011-10-09' })).toBeVisible();
  await captureScreen(page, 'directive-detail');

  await page.getByText('Amendment').scrollIntoViewIfNeeded();
  await captureScreen(page, 'directive-history');
});

for (const [name, number] of [
  ['emergency', '2012-03-52'],
  ['rescinded', '95-26-05'],
]) {
  test(`${name} directive`, async ({ page }) => {
    await becomePaid(page);
    await page.goto(`/directives/sample-${number}`);
    await expect(page.getByRole('heading', { name: number })).toBeVisible();
    await captureScreen(page, `directive-${name}`);
  });
}

test('loading directive', async ({ page }) => {
  await suspendRequests(page, '/directives/*');
  await page.goto('/directives/sample-2011-10-09');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'directive-loading');
});
