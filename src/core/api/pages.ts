import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/** An item that moves between two requests can be on two pages. It is kept once. */
export function listUniqueItems<Item extends { id: string | number }>({
  pages,
}: InfiniteData<{ items: Item[] }>): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export type Paging = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'fetchNextPage'>;

/** Does nothing during a refetch, which fetchNextPage would cancel. */
export function loadNextPage({ hasNextPage, isFetching, fetchNextPage }: Paging): void {
  if (hasNextPage && !isFetching) void fetchNextPage();
}
