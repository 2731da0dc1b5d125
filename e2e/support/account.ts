import { randomUUID } from 'node:crypto';

import { APP_URL, SERVER_URL } from './addresses';
import { STORE_ACCOUNT_KEY } from '../../dev/billing.fake';
import { CREDENTIALS_KEY, emptyCredentials } from '../../src/core/accounts/credentials';
import { buildPurchase, buildSession, buildStoreAccount } from '../../test/fixtures/accounts';

// signIn, becomePaid and the update functions take effect at the next page.goto or page.reload.

async function mergeStoredValue(page, key, changes, defaults = {}) {
  await page.addInitScript(
    ({ origin, key, changes, defaults, markerKey }) => {
      // The script runs at every page load, and must not undo what the app has stored since.
      if (location.origin !== origin || localStorage.getItem(markerKey)) return;
      const storedValue = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...defaults, ...storedValue, ...changes }));
      localStorage.setItem(markerKey, 'applied');
    },
    { origin: APP_URL, key, changes, defaults, markerKey: `e2e-${randomUUID()}` },
  );
}

export async function updateCredentials(page, changes) {
  await mergeStoredValue(page, CREDENTIALS_KEY, changes, emptyCredentials);
}

export async function updateStoreAccount(page, changes) {
  await mergeStoredValue(page, STORE_ACCOUNT_KEY, changes);
}

async function postJson(page, path, data) {
  const response = await page.request.post(SERVER_URL + path, { data, failOnStatusCode: true });
  return response.json();
}

export function createUniqueEmail() {
  return `pilot-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in, by default as a new user. Returns the user and the headers for direct API requests. */
export async function signIn(
  page,
  { email = createUniqueEmail(), displayName = 'Test Pilot' } = {},
) {
  const { token, user } = await postJson(page, '/dev/sign-in', { email, displayName });
  await updateCredentials(page, { session: buildSession({ token, user }) });
  return { user, headers: { Authorization: `Bearer ${token}` } };
}

export async function becomePaid(page, tier = 'pro') {
  const purchase = buildPurchase({ tier });
  const receipt = `fake:${tier}:${Math.floor(Date.parse(purchase.expiresAt) / 1000)}`;
  const { token } = await postJson(page, '/entitlements', { receipt });
  await updateStoreAccount(page, buildStoreAccount(purchase));
  await updateCredentials(page, { purchase: { ...purchase, token } });
}

export async function getLatestSignInCode(page, recipient) {
  const response = await page.request.get(`${SERVER_URL}/dev/mail`, { params: { recipient } });
  return (await response.json()).at(-1).text.match(/\d{6}/)[0];
}
