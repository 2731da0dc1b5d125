import { becomePaid } from '../support/account';
import { checkCategories, openChoices, openSegment } from '../support/research';
import { captureWithText, failRequests, suspendRequests, test } from '../support/test';

const SCREEN_PATH = '/aircraft/N172AB/directives';

test('aircraft directives on the paid tier @dense', async ({ page }) => {
  await becomePaid(page);
  await page.goto(SCREEN_PATH);
  await captureWithText(page, 'Check for this aircraft', 'research-airframe');

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('button', { name: 'Marked recurring' }).click();
  await captureWithText(page, 'Check for this aircraft', 'research-filter');
  await page.getByRole('button', { name: 'Close filter' }).click();

  await openSegment(page, 'Engine');
  await captureWithText(page, 'Check for this engine', 'research-engine');
  await openChoices(page, 'Engine');
  await captureWithText(page, 'O-320-H2AD', 'research-engine-picker');
  await page.getByRole('radio', { name: 'O-320-H2AD' }).click();

  await openSegment(page, 'Propeller');
  await captureWithText(page, 'Propeller not chosen', 'research-propeller');
  await openChoices(page, 'Propeller');
  await captureWithText(page, 'Enter the model', 'research-propeller-picker');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await openChoices(page, 'Appliances');
  await checkCategories(page, ['Ignition switches', 'Magnetos']);
  await captureWithText(page, 'Engine accessories', 'research-checklist');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureWithText(page, 'Listed for this aircraft or engine', 'research-appliances');
});

test('aircraft directives on the free tier @dense', async ({ page, context }) => {
  await page.goto(SCREEN_PATH);
  await captureWithText(page, 'directives are locked', 'research-free');

  await openSegment(page, 'Engine');
  await captureWithText(page, 'Unlock with Pro', 'research-locked');

  await openSegment(page, 'Airframe');
  await context.setOffline(true);
  await captureWithText(page, 'Showing what was last loaded', 'research-offline');
});

test('aircraft directives of a homebuilt with an unknown engine', async ({ page }) => {
  await becomePaid(page);
  await page.goto('/aircraft/N77VA/directives');
  await captureWithText(page, 'Not type-certificated', 'research-no-match');

  await openSegment(page, 'Engine');
  await captureWithText(page, 'Engine unknown', 'research-engine-unknown');
});

test('aircraft directives while loading', async ({ page }) => {
  await suspendRequests(page, `${SCREEN_PATH}*`);
  await page.goto(SCREEN_PATH);
  await captureWithText(page, 'Information only', 'research-loading');
});

test('aircraft directives after a failed request', async ({ page }) => {
  await failRequests(page, `${SCREEN_PATH}*`);
  await page.goto(SCREEN_PATH);
  await captureWithText(page, 'Retry', 'research-error');
});
