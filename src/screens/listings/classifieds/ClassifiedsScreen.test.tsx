import { screen } from '@testing-library/react-native';

import { savedListingStore } from '@/db/savedListings';
import { buildListingPage, buildListingSummary, LISTING_ID } from '@test/fixtures/listings';
import { getLastQueryParams, mockServer } from '@test/mockServer';
import { renderApp, setOnline } from '@test/renderApp';

test('a card shows the price, title, hours and location, and marks a sample', async () => {
  mockServer
    .onGet('/listings')
    .reply(200, buildListingPage([buildListingSummary({ isSample: true })]));

  await renderApp({ path: 'classifieds' });

  expect(await screen.findByText('$98,000')).toBeVisible();
  expect(screen.getByText('1978 Cessna 172N Skyhawk')).toBeVisible();
  expect(screen.getByText('4,312.6 h total · 860 h SMOH · Ocala, FL')).toBeVisible();
  expect(screen.getByText('Sample')).toBeVisible();
});

test('choosing a model filters by its make and model', async () => {
  mockServer.onGet('/listings').reply(200, buildListingPage());
  const models = [{ make: 'Cessna', model: '172', isFamily: true, listingCount: 7 }];
  mockServer.onGet('/listings/facets').reply(200, { makes: [], models });
  const { user } = await renderApp({ path: 'classifieds' });

  await user.press(await screen.findByRole('button', { name: /^Model/ }));
  await user.press(await screen.findByText('Cessna 172, all variants'));

  expect(await screen.findByRole('button', { name: /^172/, selected: true })).toBeVisible();
  expect(getLastQueryParams('/listings')).toMatchObject({
    make: 'Cessna',
    model: '172',
    sort: 'newest',
  });
});

test('the empty state clears the filters', async () => {
  mockServer
    .onGet('/listings')
    .reply(({ params }) => [200, params.make ? buildListingPage([]) : buildListingPage()]);
  const { user } = await renderApp({ path: 'classifieds?make=Piper' });
  await screen.findByText('No aircraft for sale match these filters');

  await user.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('$98,000')).toBeVisible();
});

test('a listing that is on two pages is shown once', async () => {
  const firstPage = buildListingPage(undefined, { nextCursor: 'next' });
  const secondPage = buildListingPage([
    buildListingSummary(),
    buildListingSummary({ id: 'listing-2', priceUsd: 120_000 }),
  ]);
  mockServer
    .onGet('/listings')
    .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);

  await renderApp({ path: 'classifieds' });

  expect(await screen.findByText('$120,000')).toBeVisible();
  expect(screen.getAllByText('$98,000')).toHaveLength(1);
});

test('a failed request can be retried', async () => {
  mockServer.onGet('/listings').replyOnce(500).onGet('/listings').reply(200, buildListingPage());
  const { user } = await renderApp({ path: 'classifieds' });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('$98,000')).toBeVisible();
});

test('offline, the loaded listings stay below a notice', async () => {
  mockServer.onGet('/listings').reply(200, buildListingPage());
  await renderApp({ path: 'classifieds' });
  await screen.findByText('$98,000');

  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByText('$98,000')).toBeVisible();
});

test('the bookmark stores the listing on the device', async () => {
  mockServer.onGet('/listings').reply(200, buildListingPage());
  const { user } = await renderApp({ path: 'classifieds' });

  await user.press(await screen.findByRole('button', { name: /^Save 1978/ }));

  expect(await screen.findByRole('button', { name: /^Unsave 1978/ })).toBeVisible();
  expect((await savedListingStore.getRecord(LISTING_ID)).listing).toEqual(buildListingSummary());
});

test('selling asks a visitor to sign in', async () => {
  const { user } = await renderApp({ path: 'classifieds' });

  await user.press(await screen.findByRole('button', { name: 'Sell an aircraft' }));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
});
