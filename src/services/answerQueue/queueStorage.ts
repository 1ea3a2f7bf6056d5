import type { KeyValueStorage } from '../types';
import { type CacheEntry, EMPTY_ATTEMPT, type LocalAttempt, type QueueEntry } from './localAttempt';
import type { ClockReading } from './serverClock';

// A change of format needs a new key, and for the queue a migration from the old one.
const QUEUE_KEY_PREFIX = 'answerQueue.v1.';
export const ATTEMPT_CACHE_KEY = 'attemptCache.v1';

export interface QueueSnapshot<Entry = LocalAttempt> {
  attempts: Record<string, Entry>;
  /** The time in the player on this phone, by attempt ID. */
  secondsSpent: Record<string, number>;
  clockReading?: ClockReading;
}

interface StoredCache {
  membershipId: string;
  attempts: Record<string, CacheEntry>;
}

export interface QueueStorage {
  loadSnapshot(): Promise<QueueSnapshot>;
  saveSnapshot(snapshot: QueueSnapshot): Promise<void>;
}

export function createQueueStorage(storage: KeyValueStorage, membershipId: string): QueueStorage {
  const queueKey = QUEUE_KEY_PREFIX + membershipId;
  let lastWrite = Promise.resolve();
  let lastCacheJson = '';

  async function readJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  }

  async function loadSnapshot(): Promise<QueueSnapshot> {
    const [queue, cache] = await Promise.all([
      readJson<QueueSnapshot<QueueEntry>>(queueKey),
      // An unreadable cache is downloaded again. An unreadable queue must not be overwritten.
      readJson<StoredCache>(ATTEMPT_CACHE_KEY).catch(() => null),
    ]);
    const cacheEntries = cache?.membershipId === membershipId ? cache.attempts : {};
    const attempts: QueueSnapshot['attempts'] = {};
    for (const [attemptId, queueEntry] of Object.entries(queue?.attempts ?? {})) {
      attempts[attemptId] = { ...EMPTY_ATTEMPT, ...queueEntry, ...cacheEntries[attemptId] };
    }
    return { secondsSpent: {}, ...queue, attempts };
  }

  async function writeSnapshot(snapshot: QueueSnapshot): Promise<void> {
    const queue: QueueSnapshot<QueueEntry> = { ...snapshot, attempts: {} };
    const cache: StoredCache = { membershipId, attempts: {} };
    for (const [attemptId, attempt] of Object.entries(snapshot.attempts)) {
      const { content, savedAnswers, ...queueEntry } = attempt;
      queue.attempts[attemptId] = queueEntry;
      cache.attempts[attemptId] = { content, savedAnswers };
    }
    const cacheJson = JSON.stringify(cache);
    try {
      // First, so that a kill between the writes leaves an acknowledged answer in both.
      if (cacheJson !== lastCacheJson) {
        await storage.setItem(ATTEMPT_CACHE_KEY, cacheJson);
        lastCacheJson = cacheJson;
      }
    } finally {
      await storage.setItem(queueKey, JSON.stringify(queue));
    }
  }

  return {
    loadSnapshot,
    saveSnapshot(snapshot) {
      // Writes run one at a time, so an older snapshot never lands on a newer one.
      lastWrite = Promise.allSettled([lastWrite]).then(() => writeSnapshot(snapshot));
      return lastWrite;
    },
  };
}
