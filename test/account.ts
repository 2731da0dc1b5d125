import { emptyCredentials, saveCredentials } from '@/core/accounts/credentials';

import { createFakeBilling } from '../dev/billing.fake';
import { buildStoreAccount, ENTITLEMENT_TOKEN, testUser } from './fixtures/accounts';
import { mockServer } from './mockServer';

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
  };
}

/** The services of a device that holds `session` and `purchase`, and whose store agrees. */
export function createAccountServices({ session = null, purchase = null } = {}) {
  const secureStorage = createMemoryStorage();
  const billing = createFakeBilling(createMemoryStorage());
  saveCredentials(secureStorage, { ...emptyCredentials, session, purchase });
  if (purchase) billing.updateStoreAccount(buildStoreAccount(purchase));
  return { secureStorage, billing };
}

// The app sends these requests by itself. A test's own handler for the same route replaces one.
beforeEach(() => {
  mockServer.onGet('/me').reply(200, testUser);
  mockServer.onDelete('/auth/session').reply(204);
  mockServer.onPost('/entitlements').reply(({ data }) => {
    const [, tier, expirySeconds] = JSON.parse(data).receipt.split(':');
    const expiresAt = new Date(expirySeconds * 1000).toISOString();
    return [200, { token: ENTITLEMENT_TOKEN, tier, expiresAt }];
  });
});
