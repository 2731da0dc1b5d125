import { screen } from '@testing-library/react-native';

import { buildAircraftDetail } from '@test/fixtures/aircraft';
import { buildListingDetail, buildListingPage, LISTING_ID } from '@test/fixtures/listings';
import {
  buildComparable,
  buildMarketValue,
  buildPriceEstimate,
  buildValuation,
  emptyValuation,
} from '@test/fixtures/market';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

const path = 'market-value?make=Cessna&model=172N&year=1978';

function renderMarketValue(overrides = {}, initialPath = path) {
  mockServer.onGet(/market-value/).reply(200, buildMarketValue(overrides));
  return renderApp({ path: initialPath });
}

function getLastRequest() {
  return mockServer.history.get.findLast(({ url }) => url?.includes('market-value'));
}

async function replaceText(user, label, text) {
  await user.clear(screen.getByLabelText(label));
  await user.paste(screen.getByLabelText(label), text);
}

test('acceptance check 10: a listing with three comparables shows their median and count', async () => {
  const listing = buildListingDetail({ marketEstimate: buildPriceEstimate() });
  mockServer.onGet(`/listings/${LISTING_ID}`).reply(200, listing);
  const { user } = await renderMarketValue({}, `listings/${LISTING_ID}`);

  await user.press(await screen.findByText('$100,000 median of 3 comparables'));

  expect(await screen.findByLabelText('Median $100,000')).toHaveTextContent(/\$100k/);
  expect(screen.getByText(/^Median asking price of 3 comparables/)).toBeVisible();
  expect(getLastRequest()?.url).toBe(`/listings/${LISTING_ID}/market-value`);
});

test('a listing card compares its price with the median', async () => {
  const listing = buildListingDetail({ priceUsd: 94_000, marketEstimate: buildPriceEstimate() });
  mockServer.onGet('/listings').reply(200, buildListingPage([listing]));

  await renderApp({ path: 'classifieds' });

  expect(await screen.findByText('6% below median')).toBeVisible();
});

test.each([
  ['Only 4 comparables', { estimate: buildPriceEstimate({ comparableCount: 4 }) }],
  ['1 price left out', { outlierCount: 1, outliers: [buildComparable(20_000_000)] }],
  [
    'An extreme price distorts this range',
    { estimate: buildPriceEstimate({ includesOutlier: true }) },
  ],
  ['Includes sample listings', { includesSamples: true }],
  ['57 more not shown', { comparableCount: 60 }],
])('shows the notice "%s"', async (expected, overrides) => {
  await renderMarketValue(overrides);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('five comparables have no notice', async () => {
  await renderMarketValue({ estimate: buildPriceEstimate({ comparableCount: 5 }) });
  await screen.findByRole('img', { name: 'Asking prices from $80,000 to $120,000' });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows no price without an estimate', async () => {
  await renderMarketValue(emptyValuation);

  expect(await screen.findByText('Not enough data')).toBeVisible();
  expect(screen.queryByText(/\$/)).toBeNull();
});

test('labels the family estimate separately', async () => {
  await renderMarketValue({ ...emptyValuation, family: buildValuation({ name: 'Cessna 172' }) });

  expect(await screen.findByText('Not enough data')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Cessna 172 family' })).toBeVisible();
  expect(screen.getByLabelText('Median $100,000')).toBeVisible();
});

test('changing the aircraft replaces the listing as the subject', async () => {
  const { user } = await renderMarketValue({}, `${path}&listingId=${LISTING_ID}`);

  await user.press(await screen.findByRole('button', { name: 'Change' }));
  await replaceText(user, 'Make', ' piper ');
  await replaceText(user, 'Model', 'Archer');
  await replaceText(user, 'Year', '1980');
  await user.press(screen.getByRole('button', { name: 'Show value' }));

  expect(getLastRequest()?.params).toEqual({ make: 'piper', model: 'Archer', year: 1980 });
});

test('a link with an invalid year opens the form, which names the error', async () => {
  const { user } = await renderMarketValue({}, 'market-value?make=Cessna&model=172N&year=78');

  await user.press(await screen.findByRole('button', { name: 'Show value' }));

  expect(await screen.findByText(/Enter a year from 1903/)).toBeVisible();
  expect(getLastRequest()).toBeUndefined();
});

test.each([
  ['$100k median', {}],
  ['$100k sample', { includesSamples: true }],
  ['Not enough data', { ...emptyValuation, family: buildValuation({ name: 'Cessna 172' }) }],
])('the tile on Aircraft Detail shows "%s"', async (expected, overrides) => {
  mockServer.onGet('/aircraft/N12345').reply(200, buildAircraftDetail());

  await renderMarketValue(overrides, 'aircraft/N12345');

  expect(await screen.findByRole('button', { name: `Market Value, ${expected}` })).toBeVisible();
});

test('a model without a year is valued over all years', async () => {
  mockServer.onGet('/aircraft/cessna-172n').reply(200, buildAircraftDetail({ registration: null }));
  const { user } = await renderMarketValue(
    { yearFrom: null, yearTo: null },
    'aircraft/cessna-172n',
  );

  await user.press(await screen.findByRole('button', { name: 'Market Value, $100k all years' }));

  expect(await screen.findByText('Median asking price of 3 comparables, all years')).toBeVisible();
});
