import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { loadNextPage } from './pages';

test('a page requested during a refetch loads after it', async () => {
  let revision = 'old';
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['pages'],
    queryFn: async ({ pageParam }) => `${revision} ${pageParam}`,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  await observer.refetch();
  revision = 'new';
  const unsubscribe = observer.subscribe(() => {});
  expect(observer.getCurrentResult().isRefetching).toBe(true);

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data.pages).toEqual(['new 0', 'new 1']);
  unsubscribe();
});
