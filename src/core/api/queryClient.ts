import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getProblem } from './problem';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result on the device, so that the lookup works offline. */
      isCachedOffline?: boolean;
    };
    mutationMeta: {
      /** Shown in a toast if the mutation fails, also after its screen has closed. */
      failureMessage?: string | ((error: Error) => string);
    };
  }
}

const DEFAULT_STALE_TIME_MS = 60_000;

export function createQueryClient(showFailure: (message: string) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        // A dropped connection is retried once. A timeout is not: its banner is due after 10 s.
        retry: (failureCount, error) =>
          failureCount < 1 && getProblem(error).kind === 'unreachable',
      },
      // By default an offline mutation is paused and sent later. Here it fails at once and says so.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, { meta }) => {
        const message = meta?.failureMessage;
        if (message) showFailure(typeof message === 'string' ? message : message(error));
      },
    }),
  });
}
