import { describeError } from '@/api/describeError';
import { isPermanentRefusal } from '@/api/errors';
import type { Schemas } from '@/api/types';

import type { Clock, KeyValueStorage } from '../types';
import type { AttemptApi } from './attemptApi';
import {
  acknowledgeAnswers,
  getCurrentAnswers,
  isSendable,
  type LocalAttempt,
  mergeAnswers,
} from './localAttempt';
import { createQueueStorage } from './queueStorage';
import { createQueueStore, type QueueStore } from './queueStore';

export interface AnswerQueue {
  store: QueueStore;
  getServerTime(): number;
  /** Starts the attempt and its countdown, and stores all that the player needs offline. */
  startAttempt(attemptId: string): Promise<void>;
  /** Stores the server's current copy of a started attempt. It never starts a countdown. */
  resumeAttempt(attemptId: string): Promise<void>;
  /** Resolves once the answer is in the phone's storage. */
  queueAnswer(attemptId: string, itemId: string, optionIndexes: number[]): Promise<void>;
  queueSubmission(attemptId: string): Promise<void>;
  /** Sends one request per attempt, until nothing is pending or a request fails. Never rejects. */
  flushQueue(): Promise<void>;
}

interface QueueOptions {
  membershipId: string;
  attemptApi: AttemptApi;
  storage: KeyValueStorage;
  clock: Clock;
  isSessionOpen(): boolean;
}

export function createAnswerQueue(options: QueueOptions): AnswerQueue {
  const { membershipId, attemptApi, storage, clock, isSessionOpen } = options;
  const queueStorage = createQueueStorage(storage, membershipId, isSessionOpen);
  const store = createQueueStore(queueStorage, clock, isSessionOpen);
  let isFlushing = false;

  function getServerTime(): number {
    return store.getState().serverClock.takeReading().serverTime;
  }

  async function downloadAttempt(
    sendRequest: () => Promise<Schemas['StartedAttempt']>,
  ): Promise<void> {
    await store.restoreState();
    const sentAt = clock.getMonotonicTime();
    const { answers, serverTime, ...content } = await sendRequest();
    const { serverClock, receipts } = store.getState();
    serverClock.synchronizeTime(Date.parse(serverTime), clock.getMonotonicTime() - sentAt);
    if (!receipts[content.id]) {
      const write = store.updateAttempt(content.id, attempt => ({
        title: content.title,
        content,
        savedAnswers: mergeAnswers(attempt.savedAnswers, answers),
        rejection: null,
      }));
      // The countdown is running, so the player opens even if the storage is full.
      await Promise.allSettled([write]);
    }
  }

  function queueAnswer(attemptId: string, itemId: string, optionIndexes: number[]): Promise<void> {
    return store.updateAttempt(attemptId, attempt => {
      const knownRevision = getCurrentAnswers(attempt)[itemId]?.revision ?? 0;
      const revision = Math.max(getServerTime(), knownRevision + 1);
      return {
        pendingAnswers: mergeAnswers(attempt.pendingAnswers, [{ itemId, optionIndexes, revision }]),
      };
    });
  }

  async function queueSubmission(attemptId: string): Promise<void> {
    // A late submission needs no download, so it can be the first use of the store.
    await store.restoreState();
    await store.updateAttempt(attemptId, () => ({ isSubmissionPending: true, rejection: null }));
  }

  async function sendAttempt(attemptId: string, attempt: LocalAttempt): Promise<void> {
    const answers = Object.values(attempt.pendingAnswers);
    try {
      if (attempt.isSubmissionPending) {
        const receipt = await attemptApi.submitAttempt(attemptId, answers);
        store.setState(({ receipts }) => ({ receipts: { ...receipts, [attemptId]: receipt } }));
        await store.removeAttempt(attemptId);
      } else {
        await attemptApi.saveAnswers(attemptId, answers);
        await store.updateAttempt(attemptId, current => acknowledgeAnswers(current, answers));
      }
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      const rejection = { code: error.code, message: describeError(error) };
      await store.updateAttempt(attemptId, current => {
        // A closed attempt refuses answers but takes a submission, so a new one is still sent.
        const hasNewSubmission = current.isSubmissionPending && !attempt.isSubmissionPending;
        return hasNewSubmission ? {} : { rejection, isSubmissionPending: false };
      });
    }
  }

  function listSendableAttempts(): [string, LocalAttempt][] {
    return Object.entries(store.getState().attempts).filter(([, attempt]) => isSendable(attempt));
  }

  async function flushQueue(): Promise<void> {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    let isSuccessful = await areAllFulfilled([store.restoreState()]);
    while (isSuccessful && isSessionOpen() && listSendableAttempts().length > 0) {
      isSuccessful = await areAllFulfilled(
        listSendableAttempts().map(entry => sendAttempt(...entry)),
      );
    }
    isFlushing = false;
    store.setState(({ failureCount }) => ({ failureCount: isSuccessful ? 0 : failureCount + 1 }));
  }

  return {
    store,
    getServerTime,
    startAttempt: attemptId => downloadAttempt(() => attemptApi.startAttempt(attemptId)),
    resumeAttempt: attemptId => downloadAttempt(() => attemptApi.fetchContent(attemptId)),
    queueAnswer,
    queueSubmission,
    flushQueue,
  };
}

async function areAllFulfilled(tasks: Promise<void>[]): Promise<boolean> {
  return (await Promise.allSettled(tasks)).every(result => result.status === 'fulfilled');
}
