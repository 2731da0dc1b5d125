import {
  CommonActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';

import type { AccessScreen } from '@/core/accounts/accountStore';
import { useAccountState } from '@/core/accounts/hooks';

type Navigator = Pick<NavigationContainerRef<ParamListBase>, 'dispatch'>;

function useAccessRequest(screen: AccessScreen, navigator: Navigator | null): void {
  const request = useAccountState(({ accessRequests }) => accessRequests[screen]);
  useEffect(() => {
    if (request) navigator?.dispatch(CommonActions.navigate(screen, undefined, { pop: true }));
  }, [request, navigator, screen]);
}

/** Opens the Paywall and SignIn on request. While `navigator` is null, a request waits. */
export function useAccessRequests(navigator: Navigator | null): void {
  useAccessRequest('Paywall', navigator);
  useAccessRequest('SignIn', navigator);
}
