import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { MessagePage, ThreadMessage } from '../api/generated';

/** The first key element of the inbox, the unread count and each thread's summary. */
export const THREADS_KEY = 'threads';
export const MESSAGES_KEY = 'messages';

export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would keep a first fetch that is in flight and predates the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Shows `message` at once, and then refetches, in case an earlier message was missed. */
export function addMessageToCache(queryClient: QueryClient, message: ThreadMessage): void {
  const queryKey = [MESSAGES_KEY, message.threadId];
  queryClient.setQueryData<InfiniteData<MessagePage>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, items: [message, ...page.items] } : page,
        ),
      },
  );
  void refreshQueries(queryClient, queryKey);
  void refreshQueries(queryClient, [THREADS_KEY]);
}
