import { signIn } from '../support/account';
import { addPhotos, fillListingForm, getSampleId, test } from '../support/listings';
import {
  captureScreen,
  captureWithText,
  expect,
  failRequests,
  SETTLE_DELAY_MS,
  suspendRequests,
} from '../support/test';

async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

test('classifieds and its filters @dense', async ({ page }) => {
  await page.goto('/classifieds');
  await captureWithText(page, '$98,000', 'classifieds');
  await pressButton(page, 'Model');
  await captureWithText(page, 'Cessna 172, all variants', 'classifieds-models');
  await page.getByText('Cessna 172, all variants').click();
  await pressButton(page, 'Newest first');
  await captureWithText(page, 'Lowest price first', 'classifieds-sort');
  await page.getByText('Lowest price first').click();
  await pressButton(page, 'Price');
  await page.getByLabel('Highest price').fill('20,000');
  await captureWithText(page, 'Apply', 'classifieds-price');
  await pressButton(page, 'Apply');
  await captureWithText(page, 'No aircraft for sale match these filters', 'classifieds-empty');
});

for (const [name, path] of [
  ['classifieds', '/classifieds'],
  ['listing', `/listings/${getSampleId(1)}`],
]) {
  test(`${name} while loading, failed and offline`, async ({ page, context }) => {
    await suspendRequests(page, '/listings{*,/*}');
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await failRequests(page, '/listings{*,/*}');
    await page.reload();
    await captureWithText(page, 'Retry', `${name}-error`);
    await context.setOffline(true);
    await captureWithText(page, "You're offline", `${name}-offline`);
  });
}

test('listing detail @dense', async ({ page }) => {
  await signIn(page);
  await page.goto(`/listings/${getSampleId(1)}`);
  await captureWithText(page, 'Matches the sample registry', 'listing');
  await pressButton(page, 'Enlarge photo 1 of 3');
  await pressButton(page, 'Next photo');
  await captureWithText(page, 'Photo 2 of 3', 'listing-gallery');
  await page.mouse.dblclick(160, 280);
  await expect(page.getByText('Photo 2 of 3')).toBeHidden();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await captureScreen(page, 'listing-gallery-zoomed');
  await pressButton(page, 'Close photos');
  await page.getByText('Report this listing').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Report this listing', 'listing-seller');
  await pressButton(page, 'Report this listing');
  await page.getByText('Scam or fraud').click();
  await captureWithText(page, 'Send report', 'listing-report');
});

test('listings that differ from the registry, are sold or are gone', async ({ page }) => {
  await page.goto(`/listings/${getSampleId(15)}`);
  await captureWithText(page, 'Differs from the sample registry', 'listing-mismatch');
  await page.goto(`/listings/${getSampleId(26)}`);
  await captureWithText(page, '$83,500', 'listing-sold');
  await page.goto(`/listings/${getSampleId(999)}`);
  await captureWithText(page, 'no longer available', 'listing-not-found');
});

test('listing editor @dense', async ({ page, context, createUser }) => {
  await signIn(page, (await createUser()).account);
  await page.goto('/my-listings');
  await captureWithText(page, 'You have no listings', 'my-listings-empty');
  await pressButton(page, 'New listing');
  await captureWithText(page, 'Add photos', 'listing-editor-empty');
  await pressButton(page, 'Publish');
  await captureWithText(page, 'Add at least one photo', 'listing-editor-errors');
  await addPhotos(page, 3);
  await captureWithText(page, 'Cover', 'listing-editor-photos');
  await fillListingForm(page);
  await context.setOffline(true);
  await captureWithText(page, 'publish when you reconnect', 'listing-editor-offline');
  await context.setOffline(false);
  await page.goto('/my-listings');
  await captureWithText(page, 'Draft on this device', 'my-listings-draft');
  await pressButton(page, 'Continue draft');
  await suspendRequests(page, '/listings/*/photos/*');
  await pressButton(page, 'Publish');
  await captureWithText(page, 'Uploading photo 1 of 3', 'listing-editor-uploading');
});

test('my listings @dense', async ({ page, createUser }) => {
  const seller = await createUser();
  const hiddenId = await seller.publishListing({ year: 2001, priceUsd: 19_000 });
  for (let index = 0; index < 3; index += 1) {
    const reporter = await createUser();
    await reporter.sendRequest('POST', `/listings/${hiddenId}/reports`, {
      data: { reason: 'scam' },
    });
  }
  await seller.updateListing(await seller.publishListing({ year: 2002 }), { state: 'draft' });
  await seller.publishListing();

  await page.goto('/my-listings');
  await captureWithText(page, 'Sign in to sell an aircraft', 'my-listings-signed-out');
  await signIn(page, seller.account);
  await page.reload();
  await captureWithText(page, 'Hidden until a moderator reviews it', 'my-listings');
  await page.getByText('2002 Cessna').click();
  await captureWithText(page, 'Total time', 'listing-own-draft');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'Cover', 'listing-editor-existing');
  await page.getByLabel('Model', { exact: true }).fill('Skyhawk');
  await expect(page.getByText('Draft saved on this device')).toBeVisible();
  await page.goto('/my-listings');
  await captureWithText(page, 'Unpublished changes', 'my-listings-changes');
  await page.goto(`/listings/${await seller.publishListing({ model: 'Skyhawk' })}`);
  await page.getByText('Ask the seller for the tail number').scrollIntoViewIfNeeded();
  await captureWithText(page, 'We can’t tell the exact model', 'listing-unknown-variant');
});

test('saved listings @dense', async ({ page, createUser }) => {
  const seller = await createUser();
  const changesByYear = {
    2001: { priceUsd: 225_000 },
    2002: { state: 'sold' },
    2003: { state: 'draft' },
  };
  const listingIdsByYear = {};
  for (const year of Object.keys(changesByYear)) {
    listingIdsByYear[year] = await seller.publishListing({ year: Number(year) });
  }
  await page.goto('/saved');
  await page.getByRole('radio', { name: 'Listings' }).click();
  await captureWithText(page, 'No saved listings', 'saved-listings-empty');

  await pressButton(page, 'Browse Classifieds');
  for (const [year, changes] of Object.entries(changesByYear).reverse()) {
    await pressButton(page, `Save ${year} Cessna 172S Skyhawk`);
    await seller.updateListing(listingIdsByYear[year], changes);
  }
  await page.getByRole('tab', { name: 'Saved' }).click();
  await captureWithText(page, 'Down $15,000', 'saved-listings');
});
