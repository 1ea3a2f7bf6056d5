import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { useIsOnline } from '@/hooks/useConnection';
import { type Toaster, useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/text';

import { useAnswerQueue, useQueueState } from '../hooks/useAnswerQueue';
import { reloadQueries } from '../reloadQueries';

const MAX_RETRY_DELAY_MS = 30_000;

/** Flushes the answer queue from any screen, and tells the candidate how that ended. */
export function AnswerSync(): null {
  useQueueFlushing();
  useOutcomeToasts();
  return null;
}

function useQueueFlushing(): void {
  const queue = useAnswerQueue();
  const isOnline = useIsOnline();
  const attempts = useQueueState(state => state.attempts);
  const failureCount = useQueueState(state => state.failureCount);

  // It also tries while offline: on a weak network the connectivity check can be wrong.
  useEffect(() => {
    void queue.flushQueue();
  }, [queue, attempts, isOnline]);

  useEffect(() => {
    if (failureCount > 0) {
      const delayMs = Math.min(1_000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      const timer = setTimeout(queue.flushQueue, delayMs);
      return () => clearTimeout(timer);
    }
  }, [queue, failureCount]);
}

function useOutcomeToasts(): void {
  const { store } = useAnswerQueue();
  const queryClient = useQueryClient();
  const toast = useToast();
  useEffect(
    () =>
      store.subscribe(({ attempts, receipts }, previous) => {
        for (const receipt of Object.values(receipts).filter(({ id }) => !previous.receipts[id])) {
          announceReceipt(toast, receipt);
          void reloadQueries(queryClient);
        }
        for (const [attemptId, { title, rejection }] of Object.entries(attempts)) {
          if (rejection && previous.attempts[attemptId]?.rejection === null) {
            toast.showError(
              `Your answers to ${title || 'this test'} were not accepted. ${rejection.message}`,
            );
            void queryClient.invalidateQueries({ queryKey: ['/attempts'] });
          }
        }
      }),
    [queryClient, store, toast],
  );
}

function announceReceipt(toast: Toaster, receipt: Schemas['SubmissionReceipt']): void {
  if (receipt.ignoredAnswerCount > 0) {
    const ignoredAnswers = formatCount(receipt.ignoredAnswerCount, 'answer');
    toast.showError(
      `Another phone submitted this test first, without ${ignoredAnswers} from here.`,
    );
  } else if (receipt.state === 'scored') {
    toast.showSuccess('Submitted. Your result is ready.');
  } else {
    toast.showSuccess('Submitted after the closing time. Staff have been asked to accept it.');
  }
}
