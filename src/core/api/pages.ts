import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { deduplicateById } from '../collections';

/** An item that moves between two requests can be on two pages. It is kept once. */
export function listUniqueItems<Item extends { id: string | number }>({
  pages,
}: InfiniteData<{ items: Item[] }>): Item[] {
  return deduplicateById(pages.flatMap((page) => page.items));
}

export type Paging = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isRefetching' | 'fetchNextPage'
>;

/** Waits for a refetch in progress, which by default fetchNextPage would cancel. */
export async function loadNextPage({
  hasNextPage,
  isRefetching,
  fetchNextPage,
}: Paging): Promise<void> {
  if (!hasNextPage) return;
  // With this option, a call during any fetch only awaits that fetch.
  const options = { cancelRefetch: false };
  if (isRefetching) await fetchNextPage(options);
  await fetchNextPage(options);
}
