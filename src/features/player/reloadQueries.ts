import type { QueryClient } from '@tanstack/react-query';

/** After a sign-in, first loads race a queued submission. Invalidation alone does not restart them. */
export async function reloadQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}
