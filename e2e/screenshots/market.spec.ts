import { getSampleId, test } from '../support/listings';
import { getMarketValuePath, publishSuperCubs, superCub } from '../support/market';
import { captureWithText, failRequests, suspendRequests } from '../support/test';

const skyhawk = { make: 'Cessna', model: '172N', year: 1978 };

test('market value and its form @dense', async ({ page }) => {
  await page.goto('/aircraft/N12345');
  await captureWithText(page, /k sample$/, 'market-tile');
  await page.getByRole('button', { name: 'Market Value' }).click();
  await captureWithText(page, 'Median asking price', 'market-value');
  await page.getByText('not an appraisal').scrollIntoViewIfNeeded();
  await captureWithText(page, 'not an appraisal', 'market-comparables');
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByLabel('Year', { exact: true }).fill('78');
  await page.getByRole('button', { name: 'Show value' }).click();
  await captureWithText(page, 'Enter a year', 'market-form');
});

test('a listing against the median @dense', async ({ page }) => {
  await page.goto(`/listings/${getSampleId(1)}`);
  await captureWithText(page, 'below median', 'market-listing');
});

test('not enough data @dense', async ({ page }) => {
  await page.goto(getMarketValuePath({ ...skyhawk, model: '172M' }));
  await captureWithText(page, 'Cessna 172 family', 'market-family');
  await page.goto(getMarketValuePath({ make: 'Mooney', model: 'M20J' }));
  await captureWithText(page, 'Not enough data', 'market-not-enough-data');
});

test('few comparables and outliers', async ({ page, createUser }) => {
  const seller = await createUser();
  await publishSuperCubs(seller, [80_000, 100_000, 20_000_000]);
  await page.goto(getMarketValuePath(superCub));
  await captureWithText(page, 'An extreme price', 'market-outlier-included');
  await publishSuperCubs(seller, [120_000]);
  await page.reload();
  await captureWithText(page, '1 price left out', 'market-outlier-excluded');
});

test('market value while loading, failed and offline', async ({ page, context }) => {
  await suspendRequests(page, '/market-value*');
  await page.goto(getMarketValuePath(skyhawk));
  await captureWithText(page, 'Change', 'market-loading');
  await failRequests(page, '/market-value*');
  await page.reload();
  await captureWithText(page, 'Retry', 'market-error');
  await context.setOffline(true);
  await captureWithText(page, "You're offline", 'market-offline');
});
