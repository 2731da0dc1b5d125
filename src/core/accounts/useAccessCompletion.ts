import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { AccessScreen } from './accountStore';
import { hasAccess, useAccountState, useAccountStore } from './hooks';

/** Closes `screen` once the user has access, then runs the action for which it was opened. */
export function useAccessCompletion(screen: AccessScreen): void {
  const store = useAccountStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isGranted = useAccountState((state) => hasAccess(state, screen));

  useEffect(() => {
    if (!isGranted || !isFocused) return;
    const request = store.getState().accessRequests[screen];
    navigation.goBack();
    request?.onGranted?.();
  }, [isGranted, isFocused, navigation, store, screen]);

  useEffect(() => () => store.setAccessRequest(screen, null), [store, screen]);
}
