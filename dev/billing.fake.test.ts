import { createMemoryStorage } from '@test/account';

import { createFakeBilling } from './billing.fake';

const TRIAL_END = '2027-01-08T12:00:00.000Z';

let billing;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-01T12:00:00Z') });
  billing = createFakeBilling(createMemoryStorage());
});

afterEach(() => jest.useRealTimers());

async function getTierAt(isoTime, offsetMs = 0) {
  jest.setSystemTime(Date.parse(isoTime) + offsetMs);
  return (await billing.getEntitlement())?.tier ?? 'free';
}

test('the first purchase moves free to a 7-day trial', async () => {
  expect(await billing.getEntitlement()).toBeNull();

  expect(await billing.purchase('monthly')).toMatchObject({ tier: 'trial', expiresAt: TRIAL_END });
});

test('a trial converts to pro when it ends', async () => {
  await billing.purchase('monthly');

  expect([await getTierAt(TRIAL_END, -1), await getTierAt(TRIAL_END)]).toEqual(['trial', 'pro']);
});

test('a canceled trial expires to free', async () => {
  await billing.purchase('monthly');
  billing.cancelSubscription();

  expect([await getTierAt(TRIAL_END, -1), await getTierAt(TRIAL_END)]).toEqual(['trial', 'free']);
});

test.each([
  ['monthly', '2027-02-01T12:00:00Z'],
  ['yearly', '2028-01-01T12:00:00Z'],
])('canceled %s pro becomes free at the end of its period', async (planId, periodEnd) => {
  await billing.purchase(planId);
  billing.endPeriod();
  billing.cancelSubscription();

  expect([await getTierAt(periodEnd, -1), await getTierAt(periodEnd)]).toEqual(['pro', 'free']);
});

test('pro renews until it is canceled', async () => {
  await billing.purchase('monthly');

  expect(await getTierAt('2029-06-01T00:00:00Z')).toBe('pro');
});

test('a store account that used its trial moves from free straight to pro', async () => {
  await billing.purchase('monthly');
  billing.cancelSubscription();
  billing.endPeriod();

  expect((await billing.getPlans()).map(({ trialDays }) => trialDays)).toEqual([null, null]);
  expect(await billing.purchase('monthly')).toMatchObject({ tier: 'pro' });
});
