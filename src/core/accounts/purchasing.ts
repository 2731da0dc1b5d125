import type { AccountStore } from './accountStore';
import { refreshSession, verifyPurchase } from './synchronization';
import type { BillingService, PlanId, StoreEntitlement } from '../services/billing';

export type PurchaseOutcome =
  | 'unlocked'
  | 'canceled'
  | 'purchaseFailed'
  | 'nothingToRestore'
  | 'restoreFailed'
  /** The store has a subscription, and the server could not be asked about it. */
  | 'unverified'
  | 'refused';

async function unlockPaidTier(
  store: AccountStore,
  storeEntitlement: StoreEntitlement,
): Promise<PurchaseOutcome> {
  try {
    const purchase = await verifyPurchase(storeEntitlement);
    store.updateCredentials({ purchase });
    return purchase ? 'unlocked' : 'refused';
  } catch {
    return 'unverified';
  }
}

export async function purchasePlan(
  store: AccountStore,
  billing: BillingService,
  planId: PlanId,
): Promise<PurchaseOutcome> {
  try {
    const storeEntitlement = await billing.purchase(planId);
    return storeEntitlement ? await unlockPaidTier(store, storeEntitlement) : 'canceled';
  } catch {
    return 'purchaseFailed';
  }
}

/** Looks for a subscription in the store, then for a grant to the signed-in account. */
export async function restorePurchase(
  store: AccountStore,
  billing: BillingService,
): Promise<PurchaseOutcome> {
  try {
    const storeEntitlement = await billing.restore();
    if (storeEntitlement) return await unlockPaidTier(store, storeEntitlement);
    await refreshSession(store);
    return store.getState().entitlement.isPaid ? 'unlocked' : 'nothingToRestore';
  } catch {
    return 'restoreFailed';
  }
}
