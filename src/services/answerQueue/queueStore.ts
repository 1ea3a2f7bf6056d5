import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schemas } from '@/api/types';

import type { Clock } from '../types';
import { EMPTY_ATTEMPT, type LocalAttempt } from './localAttempt';
import type { QueueSnapshot, QueueStorage } from './queueStorage';
import { createServerClock, type ServerClock } from './serverClock';

export interface QueueState extends Omit<QueueSnapshot, 'clockReading'> {
  serverClock: ServerClock;
  /** The submissions that arrived since the app started, by attempt ID. */
  receipts: Record<string, Schemas['SubmissionReceipt']>;
  /** Consecutive flushes that ended in a failure worth retrying. */
  failureCount: number;
  /** The last write failed, so the latest changes exist only in memory. */
  hasStorageError: boolean;
}

/** Each change shows in the state at once, and resolves when it is in the phone's storage. */
export interface QueueStore extends StoreApi<QueueState> {
  /** Reads the storage once. Nothing may be changed before it resolves. */
  restoreState(): Promise<void>;
  updateAttempt(
    attemptId: string,
    getChanges: (attempt: LocalAttempt) => Partial<LocalAttempt>,
  ): Promise<void>;
  removeAttempt(attemptId: string): Promise<void>;
  saveSecondsSpent(attemptId: string, secondsSpent: number): Promise<void>;
}

export function createQueueStore(
  queueStorage: QueueStorage,
  clock: Clock,
  isSessionOpen: () => boolean,
): QueueStore {
  const store = createStore<QueueState>(() => ({
    attempts: {},
    secondsSpent: {},
    serverClock: createServerClock(clock),
    receipts: {},
    failureCount: 0,
    hasStorageError: false,
  }));
  let isRestored = false;

  async function saveChanges(changes: Partial<QueueState>): Promise<void> {
    // A late response to an ended session must not overwrite what its successor has stored.
    if (!isSessionOpen()) {
      return;
    }
    store.setState(changes);
    const { attempts, secondsSpent, serverClock } = store.getState();
    const snapshot = { attempts, secondsSpent, clockReading: serverClock.takeReading() };
    try {
      await queueStorage.saveSnapshot(snapshot);
      store.setState({ hasStorageError: false });
    } catch (error) {
      store.setState({ hasStorageError: true });
      throw error;
    }
  }

  return {
    ...store,
    async restoreState() {
      const snapshot = isRestored ? null : await queueStorage.loadSnapshot();
      if (snapshot && !isRestored) {
        const { clockReading, ...state } = snapshot;
        isRestored = true;
        store.setState({ ...state, serverClock: createServerClock(clock, clockReading) });
      }
    },
    updateAttempt(attemptId, getChanges) {
      const { attempts } = store.getState();
      const attempt = attempts[attemptId] ?? EMPTY_ATTEMPT;
      return saveChanges({
        attempts: { ...attempts, [attemptId]: { ...attempt, ...getChanges(attempt) } },
      });
    },
    removeAttempt(attemptId) {
      const { attempts, secondsSpent } = store.getState();
      return saveChanges({
        attempts: omitKey(attempts, attemptId),
        secondsSpent: omitKey(secondsSpent, attemptId),
      });
    },
    saveSecondsSpent: (attemptId, secondsSpent) =>
      saveChanges({
        secondsSpent: { ...store.getState().secondsSpent, [attemptId]: secondsSpent },
      }),
  };
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
