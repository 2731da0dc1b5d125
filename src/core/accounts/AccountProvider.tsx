import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';

import { useIsForeground, useIsOnline } from '../deviceState';
import { useServices } from '../services';
import type { AccountStore } from './accountStore';
import { AccountContext, useAccountStore, useEntitlement, useSession } from './hooks';
import { refreshAccount } from './synchronization';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** Refreshes at launch, on return from the background, on reconnection and hourly. */
function usePeriodicRefresh(): void {
  const store = useAccountStore();
  const { billing } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isForeground) return;
    // Timers do not run in the background, so the entitlement may have lapsed there.
    store.updateEntitlement();
    if (!isOnline) return;
    void refreshAccount(store, billing);
    const timer = setInterval(() => void refreshAccount(store, billing), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, billing, isForeground, isOnline]);
}

function useExpiryTimer(): void {
  const store = useAccountStore();
  const { billing } = useServices();
  const entitlement = useEntitlement();
  useEffect(() => {
    if (!entitlement.isPaid) return;
    // A timer can fire slightly early by the wall clock, when the entitlement would still be valid.
    const delayMs = entitlement.trustedUntilMs - Date.now() + 100;
    const timer = setTimeout(() => {
      store.updateEntitlement();
      void refreshAccount(store, billing);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [store, billing, entitlement]);
}

function isServerQuery({ queryKey }: Query): boolean {
  return queryKey[0] !== 'storage';
}

/** The lookups that are cached offline are public reference data. */
function mayHoldUserData(query: Query): boolean {
  return isServerQuery(query) && !query.meta?.isCachedOffline;
}

/** Refetches server data when the session or tier changes, and drops a former user's data. */
function useQueryInvalidation(): void {
  const queryClient = useQueryClient();
  const { token, user } = useSession();
  const userId = user?.id;
  const { isPaid } = useEntitlement();
  const previousRef = useRef({ token, userId, isPaid });
  useEffect(() => {
    const previous = previousRef.current;
    if (previous.token === token && previous.isPaid === isPaid) return;
    previousRef.current = { token, userId, isPaid };
    if (previous.userId !== undefined && previous.userId !== userId) {
      const userQueries = queryClient.getQueryCache().findAll({ predicate: mayHoldUserData });
      userQueries.forEach((query) => query.reset());
    }
    // Invalidation alone would keep a first fetch that is in flight with the previous tokens.
    void queryClient
      .cancelQueries({ predicate: isServerQuery, type: 'active' })
      .then(() => queryClient.invalidateQueries({ predicate: isServerQuery }));
  }, [queryClient, token, userId, isPaid]);
}

function AccountEffects(): null {
  usePeriodicRefresh();
  useExpiryTimer();
  useQueryInvalidation();
  return null;
}

type AccountProviderProps = { store: AccountStore; children: ReactNode };

export function AccountProvider({ store, children }: AccountProviderProps): ReactNode {
  return (
    <AccountContext value={store}>
      {children}
      {/* Last, so that the children's effects disable their queries before any is refetched. */}
      <AccountEffects />
    </AccountContext>
  );
}
