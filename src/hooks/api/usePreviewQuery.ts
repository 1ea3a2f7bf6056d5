import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';

import type { Query } from './useApiQuery';
import { useApi } from '../useSession';

/** Reads through a POST that changes nothing. The result is dropped with its screen. */
export function usePreviewQuery<Data>(
  queryKey: QueryKey,
  sendRequest: (api: ApiClient) => Promise<Data>,
): Query<Data> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: () => sendRequest(api),
    gcTime: 0,
    meta: { liveEvents: ['payment.updated'] },
  });
}
