import { test } from '../support/listings';
import { publishSuperCubs, superCub } from '../support/market';
import { expect } from '../support/test';

test('acceptance check 10: a listing with three comparables shows their median and count', async ({
  page,
  createUser,
}) => {
  const seller = await createUser();
  await publishSuperCubs(seller, [80_000, 100_000, 120_000]);
  const listingId = await seller.publishListing({
    ...superCub,
    model: 'pa18 150',
    priceUsd: 94_000,
  });

  await page.goto(`/listings/${listingId}`);
  await expect(page.getByText('6% below median')).toBeVisible();
  await page.getByRole('button', { name: 'Market Value' }).click();

  await expect(page.getByLabel('Median $100,000')).toContainText('$100k');
  await expect(page.getByText('Median asking price of 3 comparables')).toBeVisible();
});

test('a buyer values an aircraft, changes the model and opens a comparable', async ({ page }) => {
  await page.goto('/aircraft/N12345');
  await page.getByRole('button', { name: /^Market Value, \$/ }).click();
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByLabel('Model', { exact: true }).fill('c-182 p');
  await page.getByLabel('Year', { exact: true }).fill('1975');
  await page.getByRole('button', { name: 'Show value' }).click();

  await expect(page.getByRole('heading', { name: '1975 Cessna 182P' })).toBeVisible();
  await expect(page.getByLabel('Median $164,500')).toBeVisible();

  await page.getByRole('button', { name: '1974 Cessna 182P' }).click();
  await expect(page.getByText('Redding, CA')).toBeVisible();
});
