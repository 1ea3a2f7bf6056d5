import type { PagedQuery } from './useApiQuery';

export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    // Waits for the running refetch. Cancelling it would mark the stale pages as fresh.
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
