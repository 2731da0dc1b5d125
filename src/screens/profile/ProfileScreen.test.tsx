import { screen } from '@testing-library/react-native';

import { loadCredentials } from '@/core/accounts/credentials';
import { APP_DISCLAIMER } from '@/core/disclaimer';
import { ENTITLEMENT_TOKEN, SESSION_TOKEN, testUser } from '@test/fixtures/accounts';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

async function pressProfileButton(name, options = {}) {
  const { user, services } = await renderApp({ path: 'profile', isSignedIn: true, ...options });
  await user.press(await screen.findByRole('button', { name }));
  return services;
}

test('a tab’s header opens Profile, which shows the disclaimer', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Profile' }));

  expect(await screen.findByText(APP_DISCLAIMER)).toBeVisible();
});

test('sign-out revokes the token and keeps the purchase', async () => {
  await pressProfileButton('Sign out', { tier: 'pro' });

  expect(await screen.findByText('Not signed in')).toBeVisible();
  expect(screen.getByText('Tailscope Pro')).toBeVisible();
  expect(mockServer.history.delete).toMatchObject([
    { url: '/auth/session', headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
  ]);
});

test('deletion warns that a subscription continues, then removes the session', async () => {
  mockServer.onDelete('/me').reply(204);

  const { dialogs, secureStorage } = await pressProfileButton('Delete account');

  expect(await screen.findByText('Your account was deleted.')).toBeVisible();
  expect(dialogs.confirmAction.mock.lastCall[0].message).toMatch(/continues until you cancel/);
  expect(loadCredentials(secureStorage).session).toBeNull();
});

test('declining the confirmation deletes nothing', async () => {
  const dialogs = { confirmAction: jest.fn().mockResolvedValue(false) };

  await pressProfileButton('Delete account', { services: { dialogs } });

  expect(dialogs.confirmAction).toHaveBeenCalledTimes(1);
  expect(mockServer.history.delete).toEqual([]);
});

test('a failed deletion is shown and keeps the session', async () => {
  mockServer.onDelete('/me').networkError();

  await pressProfileButton('Delete account');

  expect(await screen.findByText(/Couldn’t delete your account\. Can’t reach/)).toBeVisible();
  expect(screen.getByText(testUser.email)).toBeVisible();
});

test.each([
  ['Terms of Use', 'A reference tool'],
  ['Privacy', 'No ads, no tracking'],
])('opens %s', async (title, expectedHeading) => {
  await pressProfileButton(new RegExp(title));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});

describe('Data Sources', () => {
  beforeEach(() => {
    mockServer.onGet('/datasets').reply(200, [
      { name: 'registry', state: 'current', sourceDate: '2026-08-30', rowCount: 1234 },
      { name: 'directives', state: 'not_loaded', sourceDate: null, rowCount: 0 },
    ]);
  });

  test('shows each dataset’s date or warning, and the credits', async () => {
    await pressProfileButton(/Data Sources/);

    expect(await screen.findByText('FAA data of Aug 30, 2026 · 1,234 registrations')).toBeVisible();
    expect(screen.getByText('Directives not loaded')).toBeVisible();
    expect(screen.getByText(/adsb\.lol contributors/)).toBeVisible();
  });

  test('is requested with both stored tokens at a cold start', async () => {
    await renderApp({ path: 'data-sources', isSignedIn: true, tier: 'pro' });
    await screen.findByText('Aircraft registry');

    expect(mockServer.history.get.find(({ url }) => url === '/datasets').headers).toMatchObject({
      Authorization: `Bearer ${SESSION_TOKEN}`,
      'X-Entitlement': ENTITLEMENT_TOKEN,
    });
  });
});
