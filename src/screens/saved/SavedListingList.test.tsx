import { screen, waitFor } from '@testing-library/react-native';

import { createSavedListing, savedListingStore } from '@/db/savedListings';
import { buildListingSummary, LISTING_ID } from '@test/fixtures/listings';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

async function openSavedListings(ids = [LISTING_ID]) {
  for (const id of ids) {
    await savedListingStore.saveRecord(id, createSavedListing(buildListingSummary({ id })));
  }
  const { user } = await renderApp({ path: 'saved' });
  await user.press(await screen.findByRole('radio', { name: 'Listings' }));
}

test.each([
  ['Down $8,000', [buildListingSummary({ priceUsd: 90_000 })]],
  ['Up $2,000', [buildListingSummary({ priceUsd: 100_000 })]],
  ['Sold', [buildListingSummary({ state: 'sold' })]],
  ['No longer listed', []],
])('a change since saving is marked: %s', async (expectedBadge, summaries) => {
  mockServer.onGet('/listings/summaries').reply(200, summaries);

  await openSavedListings();

  expect(await screen.findByText(expectedBadge)).toBeVisible();
});

test('a failed check leaves the saved listing as it was', async () => {
  mockServer.onGet('/listings/summaries').reply(500);

  await openSavedListings();

  expect(await screen.findByText('Couldn’t check for price changes')).toBeVisible();
  expect(screen.getByText('$98,000')).toBeVisible();
  expect(screen.queryByText('No longer listed')).toBeNull();
});

test('more than 100 saved listings are checked in several requests', async () => {
  const idCounts = [];
  mockServer.onGet('/listings/summaries').reply(({ params }) => {
    idCounts.push(params.ids.length);
    return [200, params.ids.map((id) => buildListingSummary({ id }))];
  });

  await openSavedListings(Array.from({ length: 101 }, (_, index) => `listing-${index}`));

  await waitFor(() => expect(idCounts).toEqual([100, 1]));
});
