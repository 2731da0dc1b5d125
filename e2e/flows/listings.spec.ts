import { signIn } from '../support/account';
import { SERVER_URL } from '../support/addresses';
import { addPhotos, fillListingForm, getSampleId, test } from '../support/listings';
import { expect } from '../support/test';

test('a buyer filters, sorts and opens a listing without an account', async ({ page }) => {
  await page.goto('/classifieds');
  await page.getByRole('button', { name: 'Make' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Piper' }).click();
  await page.getByRole('button', { name: 'Price' }).click();
  await page.getByLabel('Lowest price').fill('$100,000');
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Newest first' }).click();
  await page.getByRole('radio', { name: 'Highest price first' }).click();

  await expect(page.getByText(/^\$[\d,]+$/)).toHaveText(['$495,000', '$128,000', '$112,000']);

  await page.getByText('$112,000').click();
  await page.getByRole('button', { name: 'Specifications' }).click();
  await expect(page).toHaveURL(/aircraft\/N181TS/);
});

test('scrolling loads the next page', async ({ page }) => {
  await page.goto('/classifieds');
  await page.getByText('$98,000').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('$38,900')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('For Sale on Aircraft Detail opens the listings of that model', async ({ page }) => {
  await page.goto('/aircraft/N22TS');

  await page.getByRole('button', { name: 'For Sale, 3 listings' }).click();

  await expect(page.getByText('3 aircraft')).toBeVisible();
  await expect(page.getByRole('button', { name: 'SR22', exact: true })).toBeVisible();
});

test('the gallery pages through the photos', async ({ page }) => {
  await page.goto(`/listings/${getSampleId(1)}`);

  await page.getByRole('button', { name: 'Enlarge photo 1 of 3' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
});

test('a draft survives a restart and an interrupted publish, and is then sold', async ({
  page,
  createUser,
}) => {
  const seller = await createUser();
  await signIn(page, seller.account);
  await page.goto('/classifieds');
  await page.getByRole('button', { name: 'Sell an aircraft' }).click();
  await fillListingForm(page);
  await addPhotos(page, 2);

  // The server stores the listing's fields, and its reply is lost.
  await page.route(
    `${SERVER_URL}/listings/*`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Can’t reach Tailscope')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Asking price')).toHaveValue('$85,000');
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Mark sold' }).click();

  await expect(page.getByRole('button', { name: 'Relist' })).toBeVisible();
  expect(await (await seller.sendRequest('GET', '/me/listings')).json()).toMatchObject([
    { state: 'sold', modelId: 'cessna-172n', priceUsd: 85_000, totalTimeHr: 4312.6, photoCount: 2 },
  ]);
});

test('a listing whose publication reply is lost is shown once, and the next one starts empty', async ({
  page,
  createUser,
}) => {
  await signIn(page, (await createUser()).account);
  await page.goto('/listing-editor');
  await fillListingForm(page);
  await addPhotos(page, 1);
  await page.route(`${SERVER_URL}/listings/*`, async (route) => {
    const response = await route.fetch();
    await (route.request().postDataJSON()?.state ? route.abort() : route.fulfill({ response }));
  });

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('button', { name: 'Mark sold' })).toHaveCount(1);
  await page.getByRole('button', { name: 'New listing' }).click();
  await expect(page.getByLabel('Asking price')).toHaveValue('');
});

test('acceptance check 9: publishing without a photo is blocked', async ({ page }) => {
  await signIn(page);
  await page.goto('/listing-editor');
  await fillListingForm(page);

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Add at least one photo')).toBeInViewport();
});

test('a saved listing shows its new price and its sale', async ({ page, createUser }) => {
  const seller = await createUser();
  const listingId = await seller.publishListing();
  await page.goto(`/listings/${listingId}`);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unsave' })).toBeVisible();
  await seller.updateListing(listingId, { priceUsd: 225_000, state: 'sold' });

  await page.goto('/saved');
  await page.getByRole('radio', { name: 'Listings' }).click();

  await expect(page.getByText('Down $15,000')).toBeVisible();
  await expect(page.getByText('Sold', { exact: true })).toBeVisible();
});
