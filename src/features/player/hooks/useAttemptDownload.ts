import { useQuery } from '@tanstack/react-query';

import type { Query } from '@/hooks/api/useApiQuery';

import { useAnswerQueue } from './useAnswerQueue';

/** Opens the attempt in the queue, and again whenever its time or answers may have changed. */
export function useAttemptDownload(attemptId: string, isEnabled: boolean): Query<null> {
  const queue = useAnswerQueue();
  return useQuery({
    queryKey: ['attemptDownload', attemptId],
    queryFn: () => queue.openAttempt(attemptId).then(() => null),
    enabled: isEnabled,
    staleTime: 0,
    // A request that waited for the network could start the countdown with nobody watching.
    networkMode: 'always',
    refetchOnReconnect: () => Boolean(queue.store.getState().attempts[attemptId]?.content),
    meta: { liveEvents: ['notification.created'] },
  });
}
