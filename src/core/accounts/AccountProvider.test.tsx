import { focusManager, onlineManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createAccountServices } from '@test/account';
import {
  buildPurchase,
  buildSession,
  ENTITLEMENT_TOKEN,
  SESSION_TOKEN,
  testUser,
} from '@test/fixtures/accounts';
import { mockServer } from '@test/mockServer';

import { AccountProvider } from './AccountProvider';
import { createAccountStore } from './accountStore';
import { MAX_TRUST_DURATION_MS } from './entitlement';
import { useEntitlement } from './hooks';
import { purchasePlan } from './purchasing';
import { createAuthorization, refreshAccount, signOut } from './synchronization';
import { sendRequest, setAuthorization } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { ServicesContext } from '../services';

function useTier() {
  return useEntitlement().tier;
}

async function renderAccount(credentials, useValue = useTier) {
  const services = createAccountServices(credentials);
  const store = createAccountStore(services.secureStorage, jest.fn());
  const queryClient = createQueryClient(jest.fn());
  setAuthorization(createAuthorization(store, services.billing));
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AccountProvider store={store}>{children}</AccountProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
  const { result } = await renderHook(useValue, { wrapper });
  await advanceTime(0);
  return { result, store, queryClient, billing: services.billing };
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function runInBackground(action) {
  await act(() => focusManager.setFocused(false));
  action();
  await act(() => focusManager.setFocused(true));
  await advanceTime(0);
}

async function sendRefusedRequest(status, code) {
  mockServer.onGet('/resource').reply(status, { code });
  await act(() => sendRequest({ url: '/resource' }).catch(() => {}));
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the entitlement', () => {
  test('follows the store through trial, pro and free', async () => {
    const { result, store, billing } = await renderAccount({});
    const tiers = [result.current];

    await act(() => purchasePlan(store, billing, 'monthly'));
    tiers.push(result.current);
    for (const action of [billing.endPeriod, billing.cancelSubscription, billing.endPeriod]) {
      await runInBackground(action);
      tiers.push(result.current);
    }

    expect(tiers).toEqual(['free', 'trial', 'pro', 'pro', 'free']);
  });

  test.each([
    [true, 'pro'],
    [false, 'free'],
  ])(
    'of a trial with willRenew=%s becomes %s in the foreground',
    async (willRenew, expectedTier) => {
      const expiresAt = new Date(Date.now() + 60_000).toISOString();
      const purchase = buildPurchase({ tier: 'trial', expiresAt, willRenew });
      const { result } = await renderAccount({ purchase });

      await advanceTime(61_000);

      expect(result.current).toBe(expectedTier);
    },
  );

  test.each([
    [-1, 'pro'],
    [0, 'free'],
  ])('offline, at 72 h and %i ms in the background, is %s', async (offsetMs, expectedTier) => {
    onlineManager.setOnline(false);
    const { result } = await renderAccount({ purchase: buildPurchase() });

    await runInBackground(() => jest.setSystemTime(Date.now() + MAX_TRUST_DURATION_MS + offsetMs));

    expect(result.current).toBe(expectedTier);
  });

  test('is renewed from the receipt on reconnection', async () => {
    onlineManager.setOnline(false);
    const purchase = buildPurchase({ verifiedAtMs: Date.now() - MAX_TRUST_DURATION_MS });
    const { result } = await renderAccount({ purchase });
    expect(result.current).toBe('free');

    await act(() => onlineManager.setOnline(true));

    await waitFor(() => expect(result.current).toBe('pro'));
  });

  test.each([
    [500, 'internal_error', 'pro'],
    [422, 'receipt_refused', 'free'],
  ])('after a renewal that gets %i %s is %s', async (status, code, expectedTier) => {
    mockServer.onPost('/entitlements').reply(status, { code });

    const { result } = await renderAccount({ purchase: buildPurchase() });

    expect(result.current).toBe(expectedTier);
  });

  test('survives an unreachable store', async () => {
    const { result, billing } = await renderAccount({ purchase: buildPurchase() });

    await runInBackground(() => billing.updateStoreAccount({ mode: 'unavailable' }));

    expect(result.current).toBe('pro');
  });
});

describe('a refused request', () => {
  test.each([
    [401, 'unauthorized', { SignIn: {}, Paywall: null }],
    [403, 'paid_tier_required', { SignIn: null, Paywall: {} }],
    [403, 'forbidden', { SignIn: null, Paywall: null }],
  ])('with %i %s requests %j', async (status, code, expectedRequests) => {
    const { store } = await renderAccount({});

    await sendRefusedRequest(status, code);

    expect(store.getState().accessRequests).toEqual(expectedRequests);
  });

  test('of a subscriber renews the token instead of opening the Paywall', async () => {
    const { store } = await renderAccount({ purchase: buildPurchase() });
    mockServer.onPost('/entitlements').reply(200, { token: 'renewed-token', tier: 'pro' });

    await sendRefusedRequest(403, 'paid_tier_required');

    expect(store.getState().credentials.purchase.token).toBe('renewed-token');
    expect(store.getState().accessRequests.Paywall).toBeNull();
  });

  test('that was sent before sign-out does not open SignIn', async () => {
    const { store } = await renderAccount({ session: buildSession() });
    mockServer.onGet('/resource').reply(401);

    await act(async () => {
      const request = sendRequest({ url: '/resource' }).catch(() => {});
      signOut(store);
      await request;
    });

    expect(store.getState().accessRequests.SignIn).toBeNull();
  });
});

describe('the query cache', () => {
  test('refetches a query whose first request was in flight when the tier changed', async () => {
    mockServer.onGet('/resource').reply(({ headers }) => {
      const token = headers['X-Entitlement'];
      return token ? [200, token] : new Promise(() => {});
    });
    const useResource = () =>
      useQuery({ queryKey: ['resource'], queryFn: () => sendRequest({ url: '/resource' }) }).data;
    const { result, store, billing } = await renderAccount({}, useResource);

    await act(() => purchasePlan(store, billing, 'yearly'));

    await waitFor(() => expect(result.current).toBe(ENTITLEMENT_TOKEN));
  });

  test.each([
    ['sign-out', null, undefined],
    [
      'sign-in as another user',
      buildSession({ token: 'new', user: { ...testUser, id: 2 } }),
      undefined,
    ],
    ['sign-in as the same user', buildSession({ token: 'new' }), 'threads'],
  ])(
    'after %s holds device data, and server data of the current user only',
    async (_event, session, expectedThreads) => {
      const { store, queryClient } = await renderAccount({ session: buildSession() });
      queryClient.setQueryData(['threads'], 'threads');
      queryClient.setQueryData(['storage', 'reports'], 'reports');

      await act(() => store.updateCredentials({ session }));

      expect(queryClient.getQueryData(['threads'])).toBe(expectedThreads);
      expect(queryClient.getQueryData(['storage', 'reports'])).toBe('reports');
    },
  );
});

test('a token that could not be revoked at sign-out is revoked by the next refresh', async () => {
  const { store, billing } = await renderAccount({ session: buildSession() });
  mockServer.onDelete('/auth/session').networkError();
  await act(() => signOut(store));
  await advanceTime(0);
  mockServer.onDelete('/auth/session').reply(204);

  await act(() => refreshAccount(store, billing));

  const sentHeaders = mockServer.history.delete.map(({ headers }) => headers.Authorization);
  expect(sentHeaders).toEqual([`Bearer ${SESSION_TOKEN}`, `Bearer ${SESSION_TOKEN}`]);
  expect(store.getState().credentials.unrevokedTokens).toEqual([]);
});
