import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

import './mockSocket';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
configureGlobal({ seed: 1 });

// Unreferenced, so that the query cache's garbage collection timers do not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// These library components update themselves from timers, which no test can wrap in act().
const TIMER_DRIVEN_COMPONENT_PATTERN = /BottomTabView|FlashList|ViewHolderCollection/;
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('was not wrapped in act');
  if (isActWarning && TIMER_DRIVEN_COMPONENT_PATTERN.test(values[0])) return;
  logError(message, ...values);
};

beforeEach(async () => {
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
