import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useIdentity, useSession } from '@/hooks/useSession';
import { type AnswerQueue, createAnswerQueue } from '@/services/answerQueue/answerQueue';
import { createAttemptApi } from '@/services/answerQueue/attemptApi';
import type { QueueState } from '@/services/answerQueue/queueStore';
import type { Session } from '@/store/sessionStore';

const queuesBySession = new WeakMap<Session, AnswerQueue>();

/** The queue of the signed-in membership. It sends only with this session's credentials. */
export function useAnswerQueue(): AnswerQueue {
  const { services, sessionStore } = useRuntime();
  const session = useSession();
  const { membershipId } = useIdentity();
  if (!membershipId) {
    throw new Error('useAnswerQueue was called for a user with no membership');
  }
  const queue =
    queuesBySession.get(session) ??
    createAnswerQueue({
      membershipId,
      attemptApi: createAttemptApi(session.api),
      storage: services.storage,
      clock: services.clock,
      isSessionOpen: () => sessionStore.getState().session === session,
    });
  queuesBySession.set(session, queue);
  return queue;
}

export function useQueueState<Value>(selectValue: (state: QueueState) => Value): Value {
  return useStore(useAnswerQueue().store, selectValue);
}
