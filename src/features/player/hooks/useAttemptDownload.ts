import { useQuery } from '@tanstack/react-query';

import { type Query, useSharedQueryOptions } from '@/hooks/api/useApiQuery';

import { useAnswerQueue } from './useAnswerQueue';

/** Downloads a started attempt, and again whenever its deadline or answers may have changed. */
export function useAttemptDownload(attemptId: string, isEnabled: boolean): Query<null> {
  const queue = useAnswerQueue();
  return useQuery({
    ...useSharedQueryOptions({ isEnabled, liveEvents: ['notification.created'] }),
    queryKey: ['attemptDownload', attemptId],
    queryFn: () => queue.resumeAttempt(attemptId).then(() => null),
    staleTime: 0,
    // Offline, an attempt that is not on this phone shows an error instead of loading forever.
    networkMode: 'always',
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
  });
}
