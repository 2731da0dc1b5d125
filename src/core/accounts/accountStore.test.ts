import { createMemoryStorage } from '@test/account';
import { buildSession, SESSION_TOKEN } from '@test/fixtures/accounts';

import { createAccountStore } from './accountStore';
import { emptyCredentials } from './credentials';

function throwKeystoreError() {
  throw new Error('The keystore is unavailable');
}

test('credentials are available synchronously at the next launch', () => {
  const storage = createMemoryStorage();
  createAccountStore(storage, jest.fn()).updateCredentials({ session: buildSession() });

  const { session } = createAccountStore(storage, jest.fn()).getState().credentials;

  expect(session.token).toBe(SESSION_TOKEN);
});

test.each([
  ['a failed read', throwKeystoreError],
  ['an invalid value', () => '{"session":1}'],
])('%s starts the app signed out', (_description, getItem) => {
  const store = createAccountStore({ getItem }, jest.fn());

  expect(store.getState().credentials).toEqual(emptyCredentials);
});

test('a failed write is reported and the session stays usable', () => {
  const onSaveFailure = jest.fn();
  const storage = { ...createMemoryStorage(), setItem: throwKeystoreError };
  const store = createAccountStore(storage, onSaveFailure);

  store.updateCredentials({ session: buildSession() });

  expect(onSaveFailure).toHaveBeenCalledTimes(1);
  expect(store.getState().credentials.session.token).toBe(SESSION_TOKEN);
});
