import { becomePaid } from '../support/account';
import { checkCategories, openChoices, openSegment } from '../support/research';
import { expect, test } from '../support/test';

test('an SR20 owner who checks ignition switches sees 93-05-06, also after a restart', async ({
  page,
}) => {
  await becomePaid(page);
  await page.goto('/aircraft/N320SR/directives');

  await openChoices(page, 'Appliances');
  await checkCategories(page, ['Ignition switches']);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('93-05-06')).toBeVisible();

  await page.reload();
  await openSegment(page, 'Appliances');
  await expect(page.getByText('93-05-06')).toBeVisible();
});

test('a propeller typed as on its hub finds the directives of its family', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/aircraft/N201TS/directives');

  await openChoices(page, 'Propeller');
  await page.getByLabel('Search propellers').fill('hc-c2yk-1bf');
  await page.getByRole('radio', { name: 'HC-C2YK-1BF' }).click();

  await expect(page.getByText('Hartzell HC-C2YK-1BF')).toBeVisible();
  await expect(page.getByText('2009-22-03')).toBeVisible();
});

test('starting the trial unlocks the engine list', async ({ page }) => {
  await page.goto('/aircraft/N172AB/directives');

  await openSegment(page, 'Engine');
  await page.getByRole('button', { name: 'Unlock with Pro' }).click();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();

  await expect(page.getByText('Check for this engine')).toBeVisible();
});
