import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DIRECTIVE_DISCLAIMER } from '@/core/disclaimer';
import {
  buildDirectiveDetail,
  buildDirectivePage,
  buildDirectiveSummary,
  directivesDataset,
} from '@test/fixtures/directives';
import { getLastQueryParams, mockServer } from '@test/mockServer';
import { renderApp, setOnline } from '@test/renderApp';

const seatRails = buildDirectiveSummary();
const seatTracks = buildDirectiveSummary({
  number: '87-20-03 R2',
  subject: 'Seat tracks',
  status: 'superseded',
  supersededBy: '2011-10-09',
});
const ignitionSwitch = buildDirectiveSummary({ number: '93-05-06', kind: 'appliance' });

function replyToSearch(buildPage) {
  mockServer.onGet('/directives').reply(({ params }) => [200, buildPage(params)]);
}

async function enterKeyword(text) {
  await fireEvent.changeText(await screen.findByLabelText('Directive number or keyword'), text);
}

beforeEach(() => {
  replyToSearch(() => buildDirectivePage([seatRails]));
  mockServer.onGet('/directives/makes').reply(200, ['Cessna']);
  mockServer.onGet('/directives/models').reply(200, ['172N']);
});

test('lists the newest directives and the data date before any input', async () => {
  await renderApp({ path: 'directives' });

  expect(await screen.findByRole('heading', { name: 'Newest aircraft directives' })).toBeVisible();
  expect(screen.getByText('Seat rails')).toBeOnTheScreen();
  expect(screen.getByText('FAA data of Aug 30, 2026')).toBeVisible();
});

test('a result opens Directive Detail', async () => {
  mockServer.onGet('/directives/id-2011-10-09').reply(200, buildDirectiveDetail());
  const { user } = await renderApp({ path: 'directives' });

  await user.press(await screen.findByRole('button', { name: /Seat rails/ }));

  expect(await screen.findByRole('heading', { name: '2011-10-09' })).toBeVisible();
});

test('acceptance check 3: selecting Engine opens the paywall for a free user', async () => {
  const { user } = await renderApp({ path: 'directives' });

  await user.press(await screen.findByRole('radio', { name: 'Engine, locked' }));

  expect(await screen.findByRole('heading', { name: 'Tailscope Pro' })).toBeVisible();
  expect(getLastQueryParams('/directives').kind).toBe('aircraft');
});

test('acceptance check 4: a historical search shows superseded badges and the footer', async () => {
  replyToSearch(({ model, status }) =>
    buildDirectivePage(model === '172N' && status === 'historical' ? [seatRails, seatTracks] : []),
  );
  const { user } = await renderApp({ path: 'directives', tier: 'trial' });

  await fireEvent.changeText(await screen.findByLabelText('Model'), '172N');
  await user.press(screen.getByRole('radio', { name: 'Historical' }));

  expect(await screen.findByText('Superseded by 2011-10-09')).toBeOnTheScreen();
  expect(screen.getByText(DIRECTIVE_DISCLAIMER)).toBeVisible();
});

test('suggestions fill in the make and then the model', async () => {
  const { user } = await renderApp({ path: 'directives' });

  await fireEvent(await screen.findByLabelText('Make'), 'focus');
  await user.press(await screen.findByRole('button', { name: 'Cessna' }));
  await user.press(await screen.findByRole('button', { name: '172N' }));

  await waitFor(() =>
    expect(getLastQueryParams('/directives')).toMatchObject({ make: 'Cessna', model: '172N' }),
  );
});

test('matches of another kind are one tap away', async () => {
  replyToSearch(({ kind }) =>
    kind === 'appliance'
      ? buildDirectivePage([ignitionSwitch])
      : buildDirectivePage([], { otherKinds: [{ kind: 'appliance', count: 1 }] }),
  );
  const { user } = await renderApp({ path: 'directives', tier: 'pro' });

  await enterKeyword('ignition');
  await user.press(await screen.findByRole('button', { name: /1 appliance directive/ }));

  expect(await screen.findByText('93-05-06')).toBeOnTheScreen();
});

test('a free user sees how many results are locked', async () => {
  replyToSearch(() => buildDirectivePage([], { lockedCount: 2 }));
  await renderApp({ path: 'directives' });

  await enterKeyword('87-20-03');

  expect(await screen.findByText('2 locked directives')).toBeVisible();
  expect(screen.queryByText('Nothing matches this search')).toBeNull();
});

test('an empty result does not claim that no directive applies', async () => {
  replyToSearch(() => buildDirectivePage([]));
  await renderApp({ path: 'directives' });

  await enterKeyword('zeppelin');

  expect(await screen.findByText(/Directives may still apply/)).toBeVisible();
});

test('a tail number in the keyword field offers the aircraft’s own list', async () => {
  await renderApp({ path: 'directives' });

  await enterKeyword('n12345');

  expect(await screen.findByRole('button', { name: /Directives for N12345/ })).toBeVisible();
});

test('says when the directives are not loaded', async () => {
  const dataset = { ...directivesDataset, state: 'not_loaded', sourceDate: null };
  replyToSearch(() => buildDirectivePage([], { dataset }));
  await renderApp({ path: 'directives' });

  expect(await screen.findByText('Directives not loaded')).toBeVisible();
});

test('loads the next page at the end of the list', async () => {
  replyToSearch(({ offset }) =>
    offset === 0
      ? buildDirectivePage([seatRails], { totalCount: 2, nextOffset: 1 })
      : buildDirectivePage([seatTracks], { totalCount: 2 }),
  );
  await renderApp({ path: 'directives' });

  expect(await screen.findByText('Seat tracks')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  mockServer.onGet('/directives').reply(500);
  const { user } = await renderApp({ path: 'directives' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  replyToSearch(() => buildDirectivePage([seatRails]));
  await user.press(retryButton);

  expect(await screen.findByText('Seat rails')).toBeOnTheScreen();
});

test('offline, a new search does not show the previous results', async () => {
  await renderApp({ path: 'directives' });
  await screen.findByText('Seat rails');

  await setOnline(false);
  await enterKeyword('rudder');

  expect(await screen.findByText('This will load as soon as you reconnect.')).toBeVisible();
  expect(screen.queryByText('Seat rails')).toBeNull();
});
