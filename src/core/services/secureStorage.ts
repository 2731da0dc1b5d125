import * as SecureStore from 'expo-secure-store';

export type SecureStorage = {
  /** Synchronous, so that the stored tokens are loaded before the first request. */
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
};

// Keeps the tokens out of a backup that is restored to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, value) => SecureStore.setItem(key, value, options),
};
