import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Persister } from '@tanstack/react-query-persist-client';

import type { Identity } from '@/api/types';

import { ATTEMPT_CACHE_KEY } from '../answerQueue/queueStorage';
import type { Services } from '../types';

const RECORD_KEY = 'session.v1';
const REFRESH_TOKEN_KEY = 'refreshToken';
const QUERY_CACHE_KEY = 'queryCache';

/** What a cold start needs to resume a session without the network. */
export interface SessionRecord {
  id: string;
  identity: Identity;
  idleTimeoutMs: number;
  lastActivityAt: number;
}

export interface SessionStorage {
  queryPersister: Persister;
  loadSession(): Promise<{ record: SessionRecord; refreshToken: string } | null>;
  saveRecord(record: SessionRecord): Promise<void>;
  saveRefreshToken(refreshToken: string): Promise<void>;
  /** Erases what the next person on this phone must not see, and ignores all later writes. */
  eraseSession(): Promise<void>;
}

export function createSessionStorage(services: Services): SessionStorage {
  const { storage, secureStorage } = services;
  let isErased = false;

  async function writeItem(key: string, value: string, target = storage): Promise<void> {
    if (!isErased) {
      // A session that cannot be stored still works in memory, and can send queued answers.
      await Promise.allSettled([target.setItem(key, value)]);
    }
  }

  return {
    queryPersister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage: {
        getItem: key => storage.getItem(key),
        setItem: (key, value) => writeItem(key, value),
        removeItem: key => storage.removeItem(key),
      },
    }),
    async loadSession() {
      const [recordJson, refreshToken] = await Promise.all([
        storage.getItem(RECORD_KEY),
        secureStorage.getItem(REFRESH_TOKEN_KEY),
      ]);
      return recordJson && refreshToken ? { record: JSON.parse(recordJson), refreshToken } : null;
    },
    saveRecord: record => writeItem(RECORD_KEY, JSON.stringify(record)),
    saveRefreshToken: refreshToken => writeItem(REFRESH_TOKEN_KEY, refreshToken, secureStorage),
    async eraseSession() {
      isErased = true;
      // One failing step must not keep the others from running.
      await Promise.allSettled([
        secureStorage.removeItem(REFRESH_TOKEN_KEY),
        storage.removeItem(RECORD_KEY),
        storage.removeItem(QUERY_CACHE_KEY),
        storage.removeItem(ATTEMPT_CACHE_KEY),
        services.sharing.eraseSharedContent(),
        services.notifications.cancelAll(),
      ]);
    },
  };
}
