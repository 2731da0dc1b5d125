import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Reports connectivity and the app's foreground state to TanStack Query, which refetches stale
 * queries when either returns. Returns the unsubscribe function.
 */
export function watchDeviceState(): () => void {
  // isConnected is null while it is unknown.
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
