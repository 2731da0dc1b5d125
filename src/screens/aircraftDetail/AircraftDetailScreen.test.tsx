import { screen } from '@testing-library/react-native';

import { buildAircraftDetail, buildRegistrationDetail } from '@test/fixtures/aircraft';
import { buildAircraftDirectives } from '@test/fixtures/research';
import { mockServer } from '@test/mockServer';
import { renderApp, setOnline } from '@test/renderApp';

const path = 'aircraft/N12345';

test('a deregistered aircraft has a notice', async () => {
  mockServer
    .onGet(`/${path}`)
    .reply(
      200,
      buildAircraftDetail({ registration: buildRegistrationDetail({ status: 'deregistered' }) }),
    );

  await renderApp({ path });

  expect(await screen.findByRole('alert', { name: /off the US registry/ })).toBeVisible();
});

test('an aircraft without a directive match shows no count of zero', async () => {
  mockServer.onGet(`/${path}`).reply(200, buildAircraftDetail());
  mockServer
    .onGet(`/${path}/directives`)
    .reply(200, buildAircraftDirectives({ items: [], airframe: { state: 'no_match' } }));
  const { user } = await renderApp({ path });

  await user.press(await screen.findByRole('button', { name: 'Directives, Research' }));
  await screen.findByText(/^No match for/);

  expect(screen.queryByText('0 airframe', { includeHiddenElements: true })).toBeNull();
});

test('Retry loads the aircraft after a timeout', async () => {
  mockServer.onGet(`/${path}`).timeoutOnce().onGet(`/${path}`).reply(200, buildAircraftDetail());
  const { user } = await renderApp({ path });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('1978 Cessna 172N')).toBeVisible();
});

test('the screen recovers by itself on reconnection', async () => {
  mockServer.onGet(`/${path}`).reply(200, buildAircraftDetail());
  await setOnline(false);
  await renderApp({ path });
  await screen.findByText("You're offline");

  await setOnline(true);

  expect(await screen.findByText('1978 Cessna 172N')).toBeVisible();
});
