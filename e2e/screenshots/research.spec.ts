import { becomePaid } from '../support/account';
import { checkCategories, openChoices, openSegment } from '../support/research';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

const SCREEN_PATH = '/aircraft/N172AB/directives';

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `research-${name}`);
}

test('aircraft directives on the paid tier @dense', async ({ page }) => {
  await becomePaid(page);
  await page.goto(SCREEN_PATH);
  await captureWhenVisible(page, 'Check for this aircraft', 'airframe');

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('button', { name: 'Marked recurring' }).click();
  await captureWhenVisible(page, 'Check for this aircraft', 'filter');
  await page.getByRole('button', { name: 'Close filter' }).click();

  await openSegment(page, 'Engine');
  await captureWhenVisible(page, 'Check for this engine', 'engine');
  await openChoices(page, 'Engine');
  await captureWhenVisible(page, 'O-320-H2AD', 'engine-picker');
  await page.getByRole('radio', { name: 'O-320-H2AD' }).click();

  await openSegment(page, 'Propeller');
  await captureWhenVisible(page, 'Propeller not chosen', 'propeller');
  await openChoices(page, 'Propeller');
  await captureWhenVisible(page, 'Enter the model', 'propeller-picker');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await openChoices(page, 'Appliances');
  await checkCategories(page, ['Ignition switches', 'Magnetos']);
  await captureWhenVisible(page, 'Engine accessories', 'checklist');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureWhenVisible(page, 'Listed for this aircraft or engine', 'appliances');
});

test('aircraft directives on the free tier @dense', async ({ page, context }) => {
  await page.goto(SCREEN_PATH);
  await captureWhenVisible(page, 'directives are locked', 'free');

  await openSegment(page, 'Engine');
  await captureWhenVisible(page, 'Unlock with Pro', 'locked');

  await openSegment(page, 'Airframe');
  await context.setOffline(true);
  await captureWhenVisible(page, 'Showing what was last loaded', 'offline');
});

test('aircraft directives of a homebuilt with an unknown engine', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/aircraft/N77VA/directives');
  await captureWhenVisible(page, 'Not type-certificated', 'no-match');

  await openSegment(page, 'Engine');
  await captureWhenVisible(page, 'Engine unknown', 'engine-unknown');
});

test('aircraft directives while loading', async ({ page }) => {
  await suspendRequests(page, `${SCREEN_PATH}*`);
  await page.goto(SCREEN_PATH);
  await captureWhenVisible(page, 'Information only', 'loading');
});

test('aircraft directives after a failed request', async ({ page }) => {
  await failRequests(page, `${SCREEN_PATH}*`);
  await page.goto(SCREEN_PATH);
  await captureWhenVisible(page, 'Retry', 'error');
});
