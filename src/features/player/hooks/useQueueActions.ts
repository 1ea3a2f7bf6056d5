import { useMemo } from 'react';

import { useToast } from '@/hooks/useToast';

import { useAnswerQueue } from './useAnswerQueue';

/** Each action resolves to whether the phone has stored it, and reports a failure itself. */
interface QueueActions {
  saveAnswer(itemId: string, optionIndexes: number[]): Promise<boolean>;
  submitAttempt(): Promise<boolean>;
  discardAttempt(): Promise<boolean>;
}

export function useQueueActions(attemptId: string): QueueActions {
  const queue = useAnswerQueue();
  const toast = useToast();
  return useMemo(() => {
    async function awaitStorage(write: Promise<void>): Promise<boolean> {
      try {
        await write;
        return true;
      } catch {
        toast.showError('This phone could not store that. Free up some space and try again.');
        return false;
      }
    }
    return {
      saveAnswer: (itemId, optionIndexes) =>
        awaitStorage(queue.queueAnswer(attemptId, itemId, optionIndexes)),
      submitAttempt: () => awaitStorage(queue.queueSubmission(attemptId)),
      discardAttempt: () => awaitStorage(queue.store.removeAttempt(attemptId)),
    };
  }, [attemptId, queue, toast]);
}
