import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { loadNextPage } from './loadNextPage';

test('the next page is added to the result of a running refetch', async () => {
  let version = 'stale';
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['list'],
    queryFn: async ({ pageParam }) => `${version} ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
    select: ({ pages }) => pages,
    gcTime: Infinity,
  });
  observer.subscribe(jest.fn());
  await observer.refetch();
  version = 'fresh';
  void observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data).toEqual(['fresh 1', 'fresh 2']);
});
