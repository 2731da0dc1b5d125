import { replaceEqualDeep } from '@tanstack/react-query';

import { loadCredentials, saveCredentials, type Credentials } from './credentials';
import { evaluateEntitlement, type Entitlement } from './entitlement';
import type { SecureStorage } from '../services/secureStorage';

export type AccessScreen = 'SignIn' | 'Paywall';
export type AccessRequest = { onGranted?: () => void };

export type AccountState = {
  credentials: Credentials;
  entitlement: Entitlement;
  /**
   * The session token that got a 401. Its session stays in `credentials` while SignIn is open, so
   * that the screens below keep their data and input.
   */
  refusedToken: string | null;
  /** The navigator opens a screen when a request for it appears. */
  accessRequests: Record<AccessScreen, AccessRequest | null>;
};

export type AccountStore = {
  getState: () => AccountState;
  subscribe: (listener: () => void) => () => void;
  updateCredentials: (changes: Partial<Credentials>) => void;
  /** Evaluates the cached entitlement at the current time. */
  updateEntitlement: () => void;
  markTokenRefused: (token: string) => void;
  setAccessRequest: (screen: AccessScreen, request: AccessRequest | null) => void;
};

export function isSessionRefused({ credentials, refusedToken }: AccountState): boolean {
  return credentials.session?.token === refusedToken;
}

export function createAccountStore(
  storage: SecureStorage,
  onSaveFailure: () => void,
): AccountStore {
  const listeners = new Set<() => void>();
  const storedCredentials = loadCredentials(storage);
  let state: AccountState = {
    credentials: storedCredentials,
    entitlement: evaluateEntitlement(storedCredentials, Date.now()),
    refusedToken: null,
    accessRequests: { SignIn: null, Paywall: null },
  };

  function updateState(changes: Partial<AccountState>): void {
    const entitlement = evaluateEntitlement(changes.credentials ?? state.credentials, Date.now());
    state = { ...state, ...changes, entitlement: replaceEqualDeep(state.entitlement, entitlement) };
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateCredentials: (changes) => {
      updateState({ credentials: { ...state.credentials, ...changes } });
      try {
        saveCredentials(storage, state.credentials);
      } catch {
        onSaveFailure();
      }
    },
    updateEntitlement: () => updateState({}),
    markTokenRefused: (refusedToken) => updateState({ refusedToken }),
    setAccessRequest: (screen, request) =>
      updateState({ accessRequests: { ...state.accessRequests, [screen]: request } }),
  };
}
