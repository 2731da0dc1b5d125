import { screen, waitFor } from '@testing-library/react-native';

import { getDraftId, listingDraftStore } from '@/db/listingDrafts';
import { testUser } from '@test/fixtures/accounts';
import { buildDraftValues, buildListingDetail, LISTING_ID } from '@test/fixtures/listings';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

const listingUrl = `/listings/${LISTING_ID}`;

function renderOwnListing(overrides = {}) {
  let listings = [buildListingDetail(overrides)];
  mockServer.onGet('/me/listings').reply(() => [200, listings]);
  mockServer.onGet(listingUrl).reply(200, listings[0]);
  mockServer.onPatch(listingUrl).reply(({ data }) => {
    listings = [buildListingDetail(JSON.parse(data))];
    return [200, listings[0]];
  });
  mockServer.onDelete(listingUrl).reply(() => {
    listings = [];
    return [204];
  });
  return renderApp({ path: 'my-listings', isSignedIn: true });
}

test.each([
  ['active', 'Mark sold', 'Sold'],
  ['active', 'Unpublish', 'Draft'],
  ['draft', 'Publish', 'Active'],
  ['sold', 'Relist', 'Active'],
])('from the state %s, %s gives %s', async (state, name, expectedBadge) => {
  const { user } = await renderOwnListing({ state });

  await user.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText(expectedBadge)).toBeVisible();
});

test('a refusal shows the server’s message', async () => {
  const { user } = await renderOwnListing({ state: 'draft' });
  mockServer.onPatch(listingUrl).reply(422, { message: 'Add at least one photo' });

  await user.press(await screen.findByRole('button', { name: 'Publish' }));

  expect(await screen.findByText('Add at least one photo')).toBeVisible();
});

test('a confirmed deletion removes the listing', async () => {
  const { user } = await renderOwnListing();

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('You have no listings')).toBeVisible();
});

test('a canceled deletion sends nothing', async () => {
  const { user, services } = await renderOwnListing();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(mockServer.history.delete).toEqual([]);
});

test('a hidden listing says why and cannot be edited or republished', async () => {
  await renderOwnListing({ state: 'hidden', moderation: { reportCount: 3, reasons: ['scam'] } });

  expect(await screen.findByText(/Reported by 3 users for: scam or fraud/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Publish|Relist)$/ })).toBeNull();
});

test('an interrupted publish appears once, as the device’s draft', async () => {
  const draft = { listingId: LISTING_ID, values: buildDraftValues() };
  await listingDraftStore.saveRecord(getDraftId(testUser.id), draft);

  await renderOwnListing({ state: 'draft' });

  expect(await screen.findByText('Draft on this device')).toBeVisible();
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(screen.getAllByText(/1978 Cessna 172N/)).toHaveLength(1);
});

test('a listing with edits stored on the device is marked', async () => {
  const draft = { listingId: LISTING_ID, values: buildDraftValues() };
  await listingDraftStore.saveRecord(getDraftId(testUser.id, LISTING_ID), draft);

  await renderOwnListing();

  expect(await screen.findByText('Unpublished changes')).toBeVisible();
});
