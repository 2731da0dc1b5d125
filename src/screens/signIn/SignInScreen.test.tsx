import { screen, waitFor } from '@testing-library/react-native';

import { loadCredentials } from '@/core/accounts/credentials';
import { testUser } from '@test/fixtures/accounts';
import { listRequestBodies, mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

beforeEach(() => {
  mockServer.onPost('/auth/code').reply(204);
  mockServer.onPost('/auth/verify').reply(200, { token: 'new-token', user: testUser });
  mockServer
    .onPatch('/me')
    .reply(({ data, headers }) =>
      headers.Authorization === 'Bearer new-token'
        ? [200, { ...testUser, ...JSON.parse(data) }]
        : [401],
    );
});

async function submitEmail(email = testUser.email) {
  const app = await renderApp({ path: 'profile' });
  await app.user.press(await screen.findByRole('button', { name: 'Sign in' }));
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.user.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function pasteCode(user, text = '123456') {
  await user.paste(await screen.findByLabelText('6-digit code'), text);
}

async function saveNameWithEndedSession() {
  const { user } = await renderApp({ path: 'profile', isSignedIn: true });
  await user.press(await screen.findByRole('button', { name: 'Edit name' }));
  await user.paste(screen.getByLabelText('Display name'), 'Unsaved Name');
  await user.press(screen.getByRole('button', { name: 'Save name' }));
  await screen.findByText(/Your session has ended/);
  return user;
}

test('a pasted code signs in and stores the token', async () => {
  const { user, services } = await submitEmail(' Pilot@Example.com ');

  await pasteCode(user, ' 123 456 ');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
  expect(listRequestBodies('post', '/auth/verify')).toMatchObject([
    { email: testUser.email, code: '123456' },
  ]);
  expect(loadCredentials(services.secureStorage).session.token).toBe('new-token');
});

test('the code field offers one-time-code autofill', async () => {
  await submitEmail();

  expect(await screen.findByLabelText('6-digit code')).toHaveProp('textContentType', 'oneTimeCode');
});

test('a first sign-in asks for a display name', async () => {
  const newUser = { ...testUser, needsDisplayName: true };
  mockServer.onPost('/auth/verify').reply(200, { token: 'new-token', user: newUser });
  const { user } = await submitEmail();
  await pasteCode(user);

  await user.paste(await screen.findByLabelText('Display name'), ' Hangar 9 ');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Hangar 9')).toBeVisible();
});

test('an incomplete address is not sent', async () => {
  await submitEmail('pilot@example');

  expect(await screen.findByText('Enter a valid email address.')).toBeVisible();
  expect(listRequestBodies('post', '/auth/code')).toEqual([]);
});

test('a mail failure is shown and the address is kept', async () => {
  mockServer.onPost('/auth/code').reply(503, { message: 'We couldn’t send the email.' });

  await submitEmail();

  expect(await screen.findByText('We couldn’t send the email.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(testUser.email);
});

test('a wrong code is cleared, with the server’s message', async () => {
  mockServer.onPost('/auth/verify').reply(422, { message: 'That code isn’t right.' });
  const { user } = await submitEmail();

  await pasteCode(user);

  expect(await screen.findByText('That code isn’t right.')).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

describe('a resend', () => {
  const getSystemTime = Date.now;
  let clockSpy;

  async function resendCode(user) {
    clockSpy.mockImplementation(() => getSystemTime() + 30_000);
    await user.press(await screen.findByRole('button', { name: 'Resend code' }));
  }

  async function openCodeStep() {
    const { user } = await submitEmail();
    await screen.findByText(/Resend in \d+ s/);
    return user;
  }

  beforeEach(() => {
    clockSpy = jest.spyOn(Date, 'now');
  });
  afterEach(() => clockSpy.mockRestore());

  test('is offered after the countdown, which then restarts', async () => {
    const user = await openCodeStep();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

    await resendCode(user);

    expect(await screen.findByRole('heading', { name: 'New code sent' })).toBeVisible();
    expect(screen.getByText(/Resend in \d+ s/)).toBeVisible();
    expect(listRequestBodies('post', '/auth/code')).toHaveLength(2);
  });

  test('that fails shows the cause and can be repeated', async () => {
    const user = await openCodeStep();
    mockServer.onPost('/auth/code').reply(503, { message: 'We couldn’t send the email.' });

    await resendCode(user);

    expect(await screen.findByText('We couldn’t send the email.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });
});

test('after a 401 and sign-in, the user is back with the input intact', async () => {
  const user = await saveNameWithEndedSession();

  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await pasteCode(user);

  await waitFor(() => expect(screen.queryByLabelText('6-digit code')).toBeNull());
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Unsaved Name');
});

test('closing SignIn after a 401 signs the user out', async () => {
  const user = await saveNameWithEndedSession();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Not signed in')).toBeVisible();
});
