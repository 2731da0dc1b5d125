import type { AccessScreen, AccountStore } from './accountStore';
import type { Purchase } from './credentials';
import type { Authorization } from '../api/client';
import { createEntitlementToken, endSession, getAccount } from '../api/generated';
import { getProblem } from '../api/problem';
import type { BillingService, StoreEntitlement } from '../services/billing';

/** Exchanges the receipt for a token. Resolves to null if the server refuses the receipt. */
export async function verifyPurchase({
  receipt,
  expiresAt,
  willRenew,
}: StoreEntitlement): Promise<Purchase | null> {
  // Read before the request, so that the device's 72 hours end no later than the token's.
  const verifiedAtMs = Date.now();
  try {
    const { token, tier } = await createEntitlementToken({ receipt });
    return { token, tier, expiresAt, willRenew, verifiedAtMs };
  } catch (error) {
    if (getProblem(error).code === 'receipt_refused') return null;
    throw error;
  }
}

async function refreshPurchase(store: AccountStore, billing: BillingService): Promise<void> {
  const cachedPurchase = store.getState().credentials.purchase;
  const storeEntitlement = await billing.getEntitlement();
  const purchase = storeEntitlement && (await verifyPurchase(storeEntitlement));
  const isSuperseded = store.getState().credentials.purchase !== cachedPurchase;
  if (!isSuperseded && purchase !== cachedPurchase) store.updateCredentials({ purchase });
}

export async function refreshSession(store: AccountStore): Promise<void> {
  const { session } = store.getState().credentials;
  if (!session) return;
  const user = await getAccount();
  if (store.getState().credentials.session !== session) return;
  store.updateCredentials({ session: { ...session, user, verifiedAtMs: Date.now() } });
}

async function revokeTokens(store: AccountStore): Promise<void> {
  for (const token of store.getState().credentials.unrevokedTokens) {
    await endSession({ headers: { Authorization: `Bearer ${token}` } });
    const { unrevokedTokens } = store.getState().credentials;
    store.updateCredentials({
      unrevokedTokens: unrevokedTokens.filter((other) => other !== token),
    });
  }
}

/** Never rejects: after a failure the cached values stay in force until the next refresh. */
export async function refreshAccount(store: AccountStore, billing: BillingService): Promise<void> {
  await Promise.allSettled([
    refreshPurchase(store, billing),
    refreshSession(store),
    revokeTokens(store),
  ]);
}

export function signOut(store: AccountStore): void {
  const { session, unrevokedTokens } = store.getState().credentials;
  if (!session) return;
  store.updateCredentials({ session: null, unrevokedTokens: [...unrevokedTokens, session.token] });
  // If the server is unreachable, refreshAccount revokes the token later.
  revokeTokens(store).catch(() => {});
}

export function createAuthorization(store: AccountStore, billing: BillingService): Authorization {
  function requestAccess(screen: AccessScreen): void {
    if (!store.getState().accessRequests[screen]) store.setAccessRequest(screen, {});
  }

  return {
    getSessionToken: () => store.getState().credentials.session?.token,
    getEntitlementToken: () => store.getState().credentials.purchase?.token,
    onUnauthorized: () => {
      const { session } = store.getState().credentials;
      if (session) store.markTokenRefused(session.token);
      requestAccess('SignIn');
    },
    onPaidTierRequired: async () => {
      // A subscriber whose token has lapsed needs a new token, not the Paywall.
      await refreshAccount(store, billing);
      store.updateEntitlement();
      if (!store.getState().entitlement.isPaid) requestAccess('Paywall');
    },
  };
}
