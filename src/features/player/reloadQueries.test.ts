import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/api/queryClient';

import { reloadQueries } from './reloadQueries';

test('a first load that is still in flight is replaced', async () => {
  const queryClient = createQueryClient();
  const queryKey = ['/reminders'];
  const queryFn = jest.fn().mockResolvedValueOnce(['outdated reminder']).mockResolvedValue([]);
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await reloadQueries(queryClient);
  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toEqual([]);
});
