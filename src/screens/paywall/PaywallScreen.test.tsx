import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Dimensions } from 'react-native';

import { billingWithoutPlans } from '@/core/services/billing';
import { createAccountServices } from '@test/account';
import { buildPurchase, buildStoreAccount, testUser } from '@test/fixtures/accounts';
import { mockServer } from '@test/mockServer';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';

const TRIAL_LABEL = 'Start 7-day free trial';

function createBilling(storeAccount = {}) {
  const { billing } = createAccountServices();
  billing.updateStoreAccount(storeAccount);
  return billing;
}

async function openPaywall(billing = createBilling(), isSignedIn = false) {
  const { user } = await renderApp({ path: 'profile', services: { billing }, isSignedIn });
  await pressButton(user, /Free plan/);
  return user;
}

test('shows both plans with the store’s prices and the selected plan’s terms', async () => {
  const user = await openPaywall();
  const yearlyOption = await screen.findByRole('radio', { name: /Yearly/, checked: true });
  expect(yearlyOption).toHaveTextContent(/Save 33%.*\$6\.67 a month.*\$79\.99/);

  await user.press(screen.getByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText(/Then \$9\.99 a month\. Renews until canceled/)).toBeVisible();
});

test('offers no trial to a store account that has used it', async () => {
  await openPaywall(createBilling({ hasUsedTrial: true }));

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  expect(screen.queryByText(/trial/)).toBeNull();
});

test('a purchase unlocks at once without an account', async () => {
  await pressButton(await openPaywall(), TRIAL_LABEL);

  expect(await screen.findByText('Tailscope Pro trial')).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Tailscope Pro' })).toBeNull();
});

test('a pending purchase disables the other controls', async () => {
  const billing = { ...createBilling(), purchase: () => new Promise(() => {}) };

  await pressButton(await openPaywall(billing), TRIAL_LABEL);

  expect(await screen.findByRole('button', { name: 'Purchasing…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test.each([
  ['userCancels', TRIAL_LABEL, 'Purchase canceled'],
  ['paymentFails', TRIAL_LABEL, 'The purchase didn’t go through'],
  ['working', 'Restore', 'Nothing to restore'],
  ['unavailable', 'Restore', 'Couldn’t restore'],
])('in store mode %s, "%s" shows "%s"', async (mode, label, expectedTitle) => {
  await pressButton(await openPaywall(createBilling({ mode })), label);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('a purchase that the server could not confirm is not reported as failed', async () => {
  mockServer.onPost('/entitlements').networkError();

  await pressButton(await openPaywall(), TRIAL_LABEL);

  expect(await screen.findByText('Subscribed, but not unlocked yet')).toBeVisible();
});

test('Try again unlocks a purchase that the server could not confirm', async () => {
  mockServer.onPost('/entitlements').networkError();
  const user = await openPaywall();
  await pressButton(user, TRIAL_LABEL);
  await screen.findByText('Subscribed, but not unlocked yet');
  mockServer.onPost('/entitlements').reply(200, { token: 'new-token', tier: 'trial' });

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Tailscope Pro trial')).toBeVisible();
});

test('a refused receipt is reported, and the used trial is no longer offered', async () => {
  mockServer.onPost('/entitlements').reply(422, { code: 'receipt_refused' });

  await pressButton(await openPaywall(), TRIAL_LABEL);

  expect(await screen.findByText('This purchase couldn’t be verified')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

describe('on a small phone', () => {
  const defaultWindow = Dimensions.get('window');

  function isInScrollView({ type, parent }) {
    return type === 'RCTScrollView' || (parent !== null && isInScrollView(parent));
  }

  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test.each([
    [1, false],
    [2, true],
  ])('at font scale %i, the offer scrolls with the plans: %s', async (fontScale, expected) => {
    Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568, fontScale } });

    await openPaywall();

    expect(isInScrollView(await screen.findByRole('button', { name: TRIAL_LABEL }))).toBe(expected);
  });
});

test('Restore unlocks a subscription from another device', async () => {
  const billing = createBilling({
    ...buildStoreAccount(buildPurchase()),
    isReceiptOnDevice: false,
  });

  await pressButton(await openPaywall(billing), 'Restore');

  expect(await screen.findByText('Active')).toBeVisible();
});

test('Retry loads the plans after the store was unavailable', async () => {
  const billing = createBilling({ mode: 'unavailable' });
  const user = await openPaywall(billing);
  await screen.findByText('The store is unavailable');
  billing.updateStoreAccount({ mode: 'working' });

  await pressButton(user, 'Retry');

  expect(await screen.findByRole('button', { name: TRIAL_LABEL })).toBeVisible();
});

test('acceptance check 12: Type Data leads to the Paywall after an unconverted trial', async () => {
  const expiresAt = dayjs().subtract(1, 'day').toISOString();
  const purchase = buildPurchase({ tier: 'trial', expiresAt, willRenew: false });
  const services = createAccountServices({ purchase });
  const { user } = await renderApp({ path: 'aircraft/N12345/type-data', services });

  await pressButton(user, 'Unlock with Pro');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

describe('with the production billing service', () => {
  test('says that no plans are sold', async () => {
    await openPaywall(billingWithoutPlans);

    expect(await screen.findByText('Subscriptions aren’t sold in this version')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('Restore unlocks a grant to the account', async () => {
    const user = await openPaywall(billingWithoutPlans, true);
    const entitlementExpiresAt = buildPurchase().expiresAt;
    mockServer.onGet('/me').reply(200, { ...testUser, entitlement: 'pro', entitlementExpiresAt });

    await pressButton(user, 'Restore');

    expect(await screen.findByText(/Included with your account/)).toBeVisible();
  });
});
