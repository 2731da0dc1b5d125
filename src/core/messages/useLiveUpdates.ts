import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../accounts/hooks';
import { useIsForeground, useIsOnline } from '../deviceState';
import { useServices } from '../services';
import { addMessageToCache, MESSAGES_KEY, refreshQueries, THREADS_KEY } from './cache';
import { openEventStream, type ThreadEvent } from './eventStream';

function applyEvent(queryClient: QueryClient, event: ThreadEvent): void {
  switch (event.type) {
    // The server does not replay the events from before a connection.
    case 'ready':
      void refreshQueries(queryClient, [MESSAGES_KEY]);
      void refreshQueries(queryClient, [THREADS_KEY]);
      break;
    case 'message':
      addMessageToCache(queryClient, event.message);
      break;
    case 'change':
      void refreshQueries(queryClient, [THREADS_KEY]);
      break;
  }
}

/** Keeps the message queries current while the user is signed in, online and in the app. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const { serverUrl } = useServices();
  const { token } = useSession();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!token || !isForeground || !isOnline) return;
    return openEventStream({
      serverUrl,
      token,
      onEvent: (event) => applyEvent(queryClient, event),
      // The refetch gets a 401, which opens SignIn.
      onUnauthorized: () => void refreshQueries(queryClient, [THREADS_KEY]),
    });
  }, [queryClient, serverUrl, token, isForeground, isOnline]);
}
