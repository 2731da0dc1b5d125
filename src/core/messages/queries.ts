import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MESSAGES_KEY, refreshQueries, THREADS_KEY } from './cache';
import { useSession } from '../accounts/hooks';
import {
  blockOtherUser,
  getThread,
  getUnreadCount,
  listMessages,
  listThreads,
  markThreadRead,
  openThread,
  unblockOtherUser,
  type MessagePage,
  type ThreadMessage,
  type ThreadSummary,
} from '../api/generated';
import { listUniqueItems } from '../api/pages';
import { getProblem } from '../api/problem';

const failureToastMeta = { failureMessage: (error: Error) => getProblem(error).message };

function getThreadKey(threadId: string): string[] {
  return [THREADS_KEY, 'summary', threadId];
}

export function useThreadsQuery(): UseInfiniteQueryResult<ThreadSummary[]> {
  return useInfiniteQuery({
    queryKey: [THREADS_KEY, 'pages'],
    queryFn: ({ pageParam, signal }) => listThreads({ offset: pageParam }, { signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: listUniqueItems<ThreadSummary>,
    staleTime: 0,
  });
}

export function useThreadQuery(threadId: string): UseQueryResult<ThreadSummary> {
  return useQuery({
    queryKey: getThreadKey(threadId),
    queryFn: ({ signal }) => getThread(threadId, { signal }),
    staleTime: 0,
  });
}

/** Returns 0 while the user is signed out or the count is unknown. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [THREADS_KEY, 'unreadCount'],
    queryFn: ({ signal }) => getUnreadCount({ signal }),
    enabled: useSession().isSignedIn,
  });
  return data?.unreadCount ?? 0;
}

function listOldestFirst(data: InfiniteData<MessagePage>): ThreadMessage[] {
  return listUniqueItems(data).sort((first, second) => first.id - second.id);
}

/** Each next page adds earlier messages. */
export function useMessagesQuery(threadId: string): UseInfiniteQueryResult<ThreadMessage[]> {
  return useInfiniteQuery({
    queryKey: [MESSAGES_KEY, threadId],
    queryFn: ({ pageParam, signal }) => listMessages(threadId, { cursor: pageParam }, { signal }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listOldestFirst,
    staleTime: 0,
  });
}

/** Takes a listing id. */
export function useOpenThreadMutation(): UseMutationResult<ThreadSummary, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (listingId: string) => openThread({ listingId }),
    onSuccess: (thread) => queryClient.setQueryData(getThreadKey(thread.id), thread),
    meta: failureToastMeta,
  });
}

/** Takes the id of the newest message that the user has seen. */
export function useMarkReadMutation(threadId: string): UseMutationResult<void, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId: number) => markThreadRead(threadId, { messageId }),
    onSuccess: () => void refreshQueries(queryClient, [THREADS_KEY]),
  });
}

/** Takes true to block the thread's other user, and false to unblock. */
export function useBlockMutation(threadId: string): UseMutationResult<void, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked ? blockOtherUser(threadId) : unblockOtherUser(threadId),
    onSuccess: () => void refreshQueries(queryClient, [THREADS_KEY]),
    meta: failureToastMeta,
  });
}
