import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItem: (key) => values.get(key) ?? null,
    setItem: jest.fn((key, value) => void values.set(key, value)),
  };
});

test('a stored value is read synchronously', () => {
  nativeSecureStorage.setItem('credentials', 'token');

  expect(nativeSecureStorage.getItem('credentials')).toBe('token');
});

test('a stored value does not migrate to another device', () => {
  nativeSecureStorage.setItem('credentials', 'token');

  expect(SecureStore.setItem).toHaveBeenCalledWith('credentials', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
