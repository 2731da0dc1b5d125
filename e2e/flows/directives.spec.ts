import { DIRECTIVE_DISCLAIMER } from '../../src/core/disclaimer';
import { becomePaid } from '../support/account';
import { getDirectiveRow, getKeywordField, openTabWithSavedAircraft } from '../support/directives';
import { expect, test } from '../support/test';

test('acceptance check 3: Engine opens the paywall, and a trial unlocks it', async ({ page }) => {
  await page.goto('/directives');

  await page.getByRole('radio', { name: 'Engine, locked' }).click();
  await expect(page.getByRole('heading', { name: 'Tailscope Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();

  await expect(page.getByRole('heading', { name: 'Newest engine directives' })).toBeVisible();
});

test('acceptance check 4: a historical search shows superseded badges', async ({ page }) => {
  await becomePaid(page, 'trial');
  await page.goto('/directives');

  await page.getByRole('textbox', { name: 'Make' }).fill('ces');
  await page.getByRole('button', { name: 'Cessna', exact: true }).click();
  await page.getByRole('button', { name: '172S', exact: true }).click();
  await page.getByRole('radio', { name: 'Historical' }).click();
  await getKeywordField(page).fill('fuel return');

  await expect(getDirectiveRow(page, '2008-03-02')).toContainText('Superseded by 2012-02-02');
  await expect(page.getByText(DIRECTIVE_DISCLAIMER)).toBeInViewport();
});

test('a loosely typed number leads along its chain to the current directive', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/directives');

  await getKeywordField(page).pressSequentially('ad 87 20 3');
  await getDirectiveRow(page, '87-20-03 R2').click();
  await expect(page.getByText('Use 2011-10-09 instead.')).toBeVisible();
  await getDirectiveRow(page, '2011-10-09').click();

  await expect(page.getByRole('heading', { name: '2011-10-09' })).toBeVisible();
});

test('a saved aircraft opens its own directive list', async ({ page }) => {
  await openTabWithSavedAircraft(page, 'N12345');

  await page.getByRole('button', { name: /N12345/ }).click();

  await expect(page).toHaveURL('/aircraft/N12345/directives');
});
