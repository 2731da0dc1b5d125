import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from '@/core/accounts/AccountProvider';
import { createAccountStore } from '@/core/accounts/accountStore';
import { createAuthorization } from '@/core/accounts/synchronization';
import { setAuthorization, setServerUrl } from '@/core/api/client';
import { createQueryClient } from '@/core/api/queryClient';
import { watchDeviceState } from '@/core/deviceState';
import { useLiveUpdates } from '@/core/messages/useLiveUpdates';
import { ServicesContext, useServices, type Services } from '@/core/services';
import { persistLookups } from '@/db/lookupCache';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ToastProvider, useShowToast } from '@/ui/Toast';
import { fontAssets } from '@/ui/typography';

void preventAutoHideAsync();

function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const showToast = useShowToast();
  const [queryClient] = useState(() => createQueryClient((message) => showToast({ message })));
  useEffect(() => watchDeviceState(), []);
  useEffect(
    () =>
      persistLookups(queryClient, () =>
        showToast({
          message: 'Couldn’t update a saved aircraft’s offline copy. Free up some space.',
        }),
      ),
    [queryClient, showToast],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function AuthorizationProvider({ children }: { children: ReactNode }): ReactNode {
  const { secureStorage, billing } = useServices();
  const showToast = useShowToast();
  const [store] = useState(() =>
    createAccountStore(secureStorage, () =>
      showToast({ message: 'Couldn’t save your account details on this device.' }),
    ),
  );
  // Like the server URL, the tokens are set before any descendant starts a request.
  useLayoutEffect(() => {
    setAuthorization(createAuthorization(store, billing));
    return () => setAuthorization(null);
  }, [store, billing]);
  return <AccountProvider store={store}>{children}</AccountProvider>;
}

/** A component of its own, so that a change of connectivity does not render the navigator. */
function LiveUpdates(): null {
  useLiveUpdates();
  return null;
}

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // A layout effect runs before the passive effects in which descendants start their requests.
  useLayoutEffect(() => setServerUrl(services.serverUrl), [services.serverUrl]);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ToastProvider>
              <QueryProvider>
                <StatusBar style="auto" />
                <AuthorizationProvider>
                  <AppNavigation />
                  <LiveUpdates />
                </AuthorizationProvider>
              </QueryProvider>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
