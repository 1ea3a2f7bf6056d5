import { QueryClient } from '@tanstack/react-query';

import { NetworkError } from './errors';

export const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export type LiveEventName =
  | 'progress.updated'
  | 'attempt.state'
  | 'notification.created'
  | 'message.created'
  | 'payment.updated';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { liveEvents?: readonly LiveEventName[]; isMemoryOnly?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        // The cache serves offline reads, and is erased when the session ends.
        gcTime: Infinity,
        retry: (failureCount, error) => error instanceof NetworkError && failureCount < 1,
      },
      mutations: {
        // Offline, a mutation fails at once with a message instead of waiting unseen.
        networkMode: 'always',
        // A finite gcTime restarts its timer for as long as a mutation, such as a purchase, hangs.
        gcTime: Infinity,
      },
    },
  });
}
