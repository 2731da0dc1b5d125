import { screen } from '@testing-library/react-native';

import { createSavedListing, savedListingStore } from '@/db/savedListings';
import { testUser } from '@test/fixtures/accounts';
import { buildRegistrationSummary, buildRegistryDataset } from '@test/fixtures/aircraft';
import { buildListingDetail, buildListingSummary, LISTING_ID } from '@test/fixtures/listings';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

const path = `listings/${LISTING_ID}`;

function renderListing(overrides = {}) {
  mockServer.onGet(`/${path}`).reply(200, buildListingDetail(overrides));
  return renderApp({ path, isSignedIn: true });
}

async function sendReport(user) {
  await user.press(await screen.findByRole('button', { name: /Report this listing/ }));
  await user.press(screen.getByRole('radio', { name: /Scam or fraud/ }));
  await user.paste(screen.getByLabelText('Details (optional)'), 'Wants a wire');
  await user.press(screen.getByRole('button', { name: 'Send report' }));
}

test('shows the hours, the description and the seller', async () => {
  await renderListing({ engineTimeBasis: 'since_new' });

  expect(await screen.findByText('4,312.6 h')).toBeVisible();
  expect(screen.getByText('Engine since new')).toBeVisible();
  expect(screen.getByText('Always hangared, with complete logbooks.')).toBeVisible();
  expect(screen.getByText('Test Seller')).toBeVisible();
});

test('tells the buyer when the registry disagrees', async () => {
  const registryCheck = {
    registration: buildRegistrationSummary({ year: 1977 }),
    mismatchedFields: ['year'],
    dataset: buildRegistryDataset(),
  };

  await renderListing({ registryCheck });

  expect(await screen.findByText(/1977 Cessna 172N. Ask the seller about the year/)).toBeVisible();
});

test('an unknown variant has no link to directives, and says what to do', async () => {
  await renderListing({ aircraftId: null });

  expect(await screen.findByText(/Ask the seller for the tail number/)).toBeVisible();
  expect(screen.queryByText('Airworthiness directives')).toBeNull();
});

test('a photo opens the gallery', async () => {
  const { user } = await renderListing();

  await user.press(await screen.findByRole('button', { name: 'Enlarge photo 1 of 2' }));

  expect(screen.getByText('Photo 1 of 2')).toBeVisible();
});

test('a report sends its reason and details', async () => {
  mockServer.onPost(`/${path}/reports`, { reason: 'scam', comment: 'Wants a wire' }).reply(204);
  const { user } = await renderListing();

  await sendReport(user);

  expect(await screen.findByText('Report sent. Thank you.')).toBeVisible();
});

test('a failed report keeps its details', async () => {
  mockServer.onPost(`/${path}/reports`).networkError();
  const { user } = await renderListing();

  await sendReport(user);

  expect(await screen.findByText(/Can’t reach Tailscope/)).toBeVisible();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Wants a wire');
});

test('the seller can edit the listing and cannot report it', async () => {
  await renderListing({ seller: testUser });

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  expect(screen.queryByText('Report this listing')).toBeNull();
});

test('a saved listing opens without the server', async () => {
  await savedListingStore.saveRecord(LISTING_ID, createSavedListing(buildListingSummary()));
  mockServer.onAny().networkError();

  await renderApp({ path });

  expect(await screen.findByText(/Can’t reach Tailscope/)).toBeVisible();
  expect(screen.getByText('Always hangared, with complete logbooks.')).toBeVisible();
});
