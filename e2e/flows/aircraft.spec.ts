import dayjs from 'dayjs';

import { buildPurchase, buildStoreAccount } from '../../test/fixtures/accounts';
import { updateCredentials, updateStoreAccount } from '../support/account';
import { openSearchResult } from '../support/search';
import { expect, test } from '../support/test';

test('acceptance check 1: N12345 opens with its model, engine and weights', async ({ page }) => {
  await openSearchResult(page, 'N12345', /N12345/);

  await expect(page.getByText('Lycoming O-320-H2AD')).toBeVisible();
  await expect(page.getByText('1978 Cessna 172N').filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('2,300 lb')).toBeVisible();
});

test('acceptance check 12: Type Data shows the paywall 8 days after a trial started', async ({
  page,
}) => {
  const expiresAt = dayjs().subtract(1, 'day').toISOString();
  const trial = buildPurchase({ tier: 'trial', expiresAt, willRenew: false });
  await updateStoreAccount(page, buildStoreAccount(trial));
  await updateCredentials(page, { purchase: trial });
  await page.goto('/aircraft/N12345');

  await page.getByRole('button', { name: 'Type Data' }).click();

  await expect(page.getByRole('heading', { name: 'Tailscope Pro' })).toBeVisible();
});

test('a purchase continues to Type Data', async ({ page }) => {
  await page.goto('/aircraft/N12345');

  await page.getByRole('button', { name: 'Type Data' }).click();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();

  await expect(page.getByText('160 hp · 2,700 rpm')).toBeVisible();
});

test('the performance calculator works offline', async ({ page, context }) => {
  await page.goto('/aircraft/N12345');
  await expect(page.getByText('Takeoff · Climb · Cruise · Landing')).toBeAttached();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Handbook tables' }).click();
  await page.getByRole('radio', { name: 'Climb' }).click();
  await page.getByRole('button', { name: 'Rate of climb' }).click();
  await page.getByRole('textbox', { name: 'Temperature' }).fill('10');

  // Halfway between the handbook's 815 ft/min at 0 °C and 755 ft/min at 20 °C.
  await expect(page.getByText('785 ft/min')).toBeVisible();
});
