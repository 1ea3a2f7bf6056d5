import type { KeyValueStorage } from '../types';
import {
  type CacheEntry,
  EMPTY_ATTEMPT,
  isSendable,
  type LocalAttempt,
  type QueueEntry,
} from './localAttempt';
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

type StoredQueue = QueueSnapshot<QueueEntry>;

interface StoredCache {
  membershipId: string;
  attempts: Record<string, CacheEntry>;
}

export interface QueueStorage {
  loadSnapshot(): Promise<QueueSnapshot>;
  /** Rejects only if the queue was not stored. The cache can be downloaded again. */
  saveSnapshot(snapshot: QueueSnapshot): Promise<void>;
}

export function createQueueStorage(
  storage: KeyValueStorage,
  membershipId: string,
  isSessionOpen: () => boolean,
): QueueStorage {
  const queueKey = QUEUE_KEY_PREFIX + membershipId;
  let lastWrite = Promise.resolve();
  let lastCacheJson = '';

  async function loadSnapshot(): Promise<QueueSnapshot> {
    const [queue, cache] = await Promise.all([
      // A failed read of the queue rejects, so that no later write replaces its answers.
      readJson<StoredQueue>(storage, queueKey),
      readJson<StoredCache>(storage, ATTEMPT_CACHE_KEY).catch(() => null),
    ]);
    const cacheEntries = cache?.membershipId === membershipId ? cache.attempts : {};
    const attempts: QueueSnapshot['attempts'] = {};
    for (const [attemptId, queueEntry] of Object.entries(queue?.attempts ?? {})) {
      attempts[attemptId] = { ...EMPTY_ATTEMPT, ...queueEntry, ...cacheEntries[attemptId] };
    }
    return { secondsSpent: {}, ...queue, attempts };
  }

  async function writeCache(cache: StoredCache): Promise<void> {
    const cacheJson = JSON.stringify(cache);
    // The end of the session erases the cache, possibly while this write was waiting.
    if (cacheJson !== lastCacheJson && isSessionOpen()) {
      await storage.setItem(ATTEMPT_CACHE_KEY, cacheJson);
      lastCacheJson = cacheJson;
    }
  }

  async function writeSnapshot(snapshot: QueueSnapshot): Promise<void> {
    const queue: StoredQueue = { ...snapshot, attempts: {} };
    const cache: StoredCache = { membershipId, attempts: {} };
    for (const [attemptId, attempt] of Object.entries(snapshot.attempts)) {
      const { content, savedAnswers, ...queueEntry } = attempt;
      queue.attempts[attemptId] = queueEntry;
      cache.attempts[attemptId] = { content, savedAnswers };
    }
    // First, so that a kill between the writes leaves an acknowledged answer in both.
    await Promise.allSettled([writeCache(cache)]);
    await storage.setItem(queueKey, JSON.stringify(queue));
  }

  return {
    loadSnapshot,
    saveSnapshot(snapshot) {
      // Writes run one at a time, so an older snapshot never replaces a newer one.
      lastWrite = Promise.allSettled([lastWrite]).then(() => writeSnapshot(snapshot));
      return lastWrite;
    },
  };
}

export async function hasUnsentAnswers(
  storage: KeyValueStorage,
  membershipId: string,
): Promise<boolean> {
  const queue = await readJson<StoredQueue>(storage, QUEUE_KEY_PREFIX + membershipId);
  return Object.values(queue?.attempts ?? {}).some(isSendable);
}

/** Invalid JSON counts as no value: it can never be sent, and would block every later test. */
async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}
