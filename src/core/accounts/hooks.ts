import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import {
  isSessionRefused,
  type AccessScreen,
  type AccountState,
  type AccountStore,
} from './accountStore';
import type { Session } from './credentials';
import type { Entitlement } from './entitlement';

export const AccountContext = createContext<AccountStore | null>(null);

export function useAccountStore(): AccountStore {
  const store = use(AccountContext);
  if (!store) throw new Error('useAccountStore requires an AccountProvider ancestor');
  return store;
}

/** `selectValue` returns a primitive or a part of the state, never a new object. */
export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  const store = useAccountStore();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

type SessionState =
  | { isSignedIn: true; user: Session['user']; token: string }
  | { isSignedIn: false; user: null; token: null };

export function useSession(): SessionState {
  const session = useAccountState(({ credentials }) => credentials.session);
  return session
    ? { isSignedIn: true, user: session.user, token: session.token }
    : { isSignedIn: false, user: null, token: null };
}

export function useEntitlement(): Entitlement {
  return useAccountState(({ entitlement }) => entitlement);
}

/** Tells whether the user already has what `screen` provides. */
export function hasAccess(state: AccountState, screen: AccessScreen): boolean {
  if (screen === 'Paywall') return state.entitlement.isPaid;
  const { session } = state.credentials;
  return session !== null && !session.user.needsDisplayName && !isSessionRefused(state);
}

type RequireAccess = (action?: () => void) => void;

function useRequireAccess(screen: AccessScreen): RequireAccess {
  const store = useAccountStore();
  return useCallback(
    (action) => {
      if (hasAccess(store.getState(), screen)) action?.();
      else store.setAccessRequest(screen, { onGranted: action });
    },
    [store, screen],
  );
}

/** Returns a function that runs an action now, or after sign-in. Closing SignIn drops the action. */
export function useRequireSignIn(): RequireAccess {
  return useRequireAccess('SignIn');
}

/** Returns a function that runs an action now, or after a purchase on the Paywall. */
export function useRequirePaidTier(): RequireAccess {
  return useRequireAccess('Paywall');
}
