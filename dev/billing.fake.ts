import dayjs from 'dayjs';

import type { BillingService, Plan, PlanId, StoreEntitlement } from '@/core/services/billing';
import type { SecureStorage } from '@/core/services/secureStorage';

type Subscription = Omit<StoreEntitlement, 'receipt'> & { planId: PlanId };

export type StoreMode =
  'working' | 'userCancels' | 'paymentFails' | 'unresponsive' | 'noPlans' | 'unavailable';

export type StoreAccount = {
  mode: StoreMode;
  hasUsedTrial: boolean;
  subscription: Subscription | null;
  /** False on a new device, until the user restores. */
  isReceiptOnDevice: boolean;
};

export type FakeBilling = BillingService & {
  getStoreAccount: () => StoreAccount;
  updateStoreAccount: (changes: Partial<StoreAccount>) => void;
  cancelSubscription: () => void;
  /** Moves the expiry to now: a renewing subscription converts or renews, a canceled one expires. */
  endPeriod: () => void;
};

export const STORE_ACCOUNT_KEY = 'fakeStoreAccount';
export const newStoreAccount: StoreAccount = {
  mode: 'working',
  hasUsedTrial: false,
  subscription: null,
  isReceiptOnDevice: true,
};

const TRIAL_DAYS = 7;

function addBillingPeriod(start: dayjs.ConfigType, planId: PlanId): string {
  return dayjs(start)
    .add(1, planId === 'yearly' ? 'year' : 'month')
    .toISOString();
}

/** Applies the conversion, renewals or expiry that are due. */
function advanceSubscription(subscription: Subscription | null): Subscription | null {
  if (!subscription || dayjs().isBefore(subscription.expiresAt)) return subscription;
  if (!subscription.willRenew) return null;
  const expiresAt = addBillingPeriod(subscription.expiresAt, subscription.planId);
  return advanceSubscription({ ...subscription, tier: 'pro', expiresAt });
}

function startSubscription(planId: PlanId, hasUsedTrial: boolean): Subscription {
  const expiresAt = hasUsedTrial
    ? addBillingPeriod(dayjs(), planId)
    : dayjs().add(TRIAL_DAYS, 'day').toISOString();
  return { planId, tier: hasUsedTrial ? 'pro' : 'trial', expiresAt, willRenew: true };
}

/** An app store with one account, which it keeps in `storage`. */
export function createFakeBilling(storage: SecureStorage): FakeBilling {
  function getStoreAccount(): StoreAccount {
    const storedFields = JSON.parse(storage.getItem(STORE_ACCOUNT_KEY) ?? '{}');
    const account: StoreAccount = { ...newStoreAccount, ...storedFields };
    return { ...account, subscription: advanceSubscription(account.subscription) };
  }

  function updateStoreAccount(changes: Partial<StoreAccount>): void {
    storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify({ ...getStoreAccount(), ...changes }));
  }

  function updateSubscription(changes: Partial<Subscription>): void {
    const { subscription } = getStoreAccount();
    if (subscription) updateStoreAccount({ subscription: { ...subscription, ...changes } });
  }

  function connectToStore(): StoreAccount {
    const account = getStoreAccount();
    if (account.mode === 'unavailable') throw new Error('The fake store’s mode is "unavailable"');
    return account;
  }

  async function getEntitlement(): Promise<StoreEntitlement | null> {
    const { subscription, isReceiptOnDevice } = connectToStore();
    if (!subscription || !isReceiptOnDevice) return null;
    const { tier, expiresAt, willRenew } = subscription;
    return { tier, expiresAt, willRenew, receipt: `fake:${tier}:${dayjs(expiresAt).unix()}` };
  }

  return {
    getPlans: async (): Promise<Plan[]> => {
      const { mode, hasUsedTrial } = connectToStore();
      if (mode === 'noPlans') return [];
      if (mode === 'unresponsive') return new Promise(() => {});
      const trialDays = hasUsedTrial ? null : TRIAL_DAYS;
      return [
        { id: 'yearly', price: 79.99, currencyCode: 'USD', trialDays },
        { id: 'monthly', price: 9.99, currencyCode: 'USD', trialDays },
      ];
    },
    purchase: async (planId) => {
      const { mode, hasUsedTrial, subscription } = connectToStore();
      if (mode === 'userCancels') return null;
      if (mode === 'paymentFails') throw new Error('The fake store’s mode is "paymentFails"');
      if (mode === 'unresponsive') return new Promise(() => {});
      updateStoreAccount({
        subscription: subscription ?? startSubscription(planId, hasUsedTrial),
        hasUsedTrial: true,
        isReceiptOnDevice: true,
      });
      return getEntitlement();
    },
    restore: async () => {
      connectToStore();
      updateStoreAccount({ isReceiptOnDevice: true });
      return getEntitlement();
    },
    getEntitlement,
    getStoreAccount,
    updateStoreAccount,
    cancelSubscription: () => updateSubscription({ willRenew: false }),
    endPeriod: () => updateSubscription({ expiresAt: dayjs().toISOString() }),
  };
}
