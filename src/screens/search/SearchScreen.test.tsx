import { screen, waitFor } from '@testing-library/react-native';

import { addLookup, RECENT_LOOKUPS_ID, recentLookupStore } from '@/db/recentLookups';
import {
  buildAircraftDetail,
  buildModelSummary,
  buildRegistrationSummary,
  buildRegistryDataset,
  buildSearchResults,
} from '@test/fixtures/aircraft';
import { mockServer } from '@test/mockServer';
import { renderApp, setOnline } from '@test/renderApp';

const NO_MATCH = 'No match — check spelling or try the tail number';
const archer = buildModelSummary({
  id: 'piper-pa28181',
  make: 'Piper',
  model: 'PA-28-181',
  marketingName: 'Archer',
});

async function enterQuery(user, queryText) {
  await user.paste(await screen.findByLabelText('Search aircraft'), queryText);
}

async function renderSearch(queryText) {
  const { user } = await renderApp();
  await enterQuery(user, queryText);
  return user;
}

beforeEach(() => {
  mockServer
    .onGet('/models/popular')
    .reply(200, { models: [archer], dataset: buildRegistryDataset() });
});

test('popular models and the date of the data are shown before any input', async () => {
  await renderApp();

  expect(await screen.findByText('Piper PA-28-181 Archer')).toBeVisible();
  expect(screen.getByText('FAA data of Jan 8, 2027 · 318,062 registrations')).toBeVisible();
});

test('a query shows its models and registrations in two groups', async () => {
  const registrations = [buildRegistrationSummary({ tailNumber: 'N172AD', status: 'expired' })];
  mockServer
    .onGet('/search', { params: { q: '172', limit: 10 } })
    .reply(200, buildSearchResults({ models: [buildModelSummary()], registrations }));

  await renderSearch(' 172 ');

  expect(await screen.findByRole('heading', { name: 'Models' })).toBeOnTheScreen();
  expect(screen.getByText('1977–1980 · 160 hp · 4 seats')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Registrations' })).toBeOnTheScreen();
  expect(screen.getByText('N172AD')).toBeOnTheScreen();
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('Show all requests the rest of the group', async () => {
  const models = [buildModelSummary(), archer];
  mockServer
    .onGet('/search')
    .reply(({ params }) => [
      200,
      buildSearchResults({ models: models.slice(0, params.limit > 10 ? 2 : 1), modelCount: 2 }),
    ]);
  const user = await renderSearch('single');

  await user.press(await screen.findByRole('button', { name: 'Show all 2 models' }));

  expect(await screen.findByText('Piper PA-28-181 Archer')).toBeOnTheScreen();
  expect(screen.queryByText('Show all 2 models')).toBeNull();
});

test('a query without results says so', async () => {
  mockServer.onGet('/search').reply(200, buildSearchResults());

  await renderSearch('zzzz');

  expect(await screen.findByText(NO_MATCH)).toBeVisible();
});

test('a registry that is not loaded is not reported as no match', async () => {
  const dataset = buildRegistryDataset({ state: 'not_loaded', sourceDate: null, rowCount: 0 });
  mockServer.onGet('/search').reply(200, buildSearchResults({ dataset }));

  await renderSearch('N12345');

  expect(await screen.findByText('FAA registry not loaded')).toBeVisible();
  expect(screen.queryByText(NO_MATCH)).toBeNull();
});

test('a failed search can be retried', async () => {
  mockServer.onGet('/search').replyOnce(500);
  mockServer.onGet('/search').reply(200, buildSearchResults({ models: [buildModelSummary()] }));
  const user = await renderSearch('skyhawk');

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Cessna 172N Skyhawk')).toBeOnTheScreen();
});

test('offline, a new query does not keep the results of the previous one', async () => {
  mockServer.onGet('/search').reply(200, buildSearchResults({ models: [buildModelSummary()] }));
  const user = await renderSearch('skyhawk');
  await screen.findByText('Cessna 172N Skyhawk');

  await setOnline(false);
  await enterQuery(user, 'bonanza');

  await waitFor(() => expect(screen.queryByText('Cessna 172N Skyhawk')).toBeNull());
  expect(screen.getByText("You're offline")).toBeVisible();
});

test('an opened result is recorded as a recent lookup', async () => {
  const registrations = [buildRegistrationSummary()];
  mockServer.onGet('/search').reply(200, buildSearchResults({ registrations }));
  mockServer.onGet('/aircraft/N12345').reply(200, buildAircraftDetail());
  const user = await renderSearch('N12345');

  await user.press(await screen.findByRole('button', { name: /1978 Cessna 172N/ }));

  await waitFor(async () =>
    expect(await recentLookupStore.getRecord(RECENT_LOOKUPS_ID)).toMatchObject([
      { aircraftId: 'N12345', name: '1978 Cessna 172N' },
    ]),
  );
});

test('clearing the recent lookups can be undone', async () => {
  await recentLookupStore.saveRecord(RECENT_LOOKUPS_ID, addLookup([], buildAircraftDetail()));
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Clear recent lookups' }));
  await waitFor(() => expect(screen.queryByText('N12345')).toBeNull());
  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('N12345')).toBeVisible();
});
