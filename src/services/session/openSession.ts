import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { type ApiClient, createApiClient } from '@/api/client';
import { SessionEndedError } from '@/api/errors';
import { CACHE_LIFETIME_MS, createQueryClient } from '@/api/queryClient';
import type { Identity } from '@/api/types';
import type { Session, SessionEndReason } from '@/store/sessionStore';

import type { Clock } from '../types';
import type { SessionRecord, SessionStorage } from './sessionStorage';
import { createTokenManager, type Tokens } from './tokenManager';

const ACTIVITY_REPORT_INTERVAL_MS = 60_000;
const ACTIVITY_SAVE_INTERVAL_MS = 1_000;

export interface OpenSession extends Session {
  /** Ends the session if its idle timeout has passed, and returns whether it has. */
  checkIdleTimeout(): boolean;
  recordActivity(): void;
  saveIdentity(identity: Identity): void;
  close(): Promise<void>;
}

interface SessionOptions {
  apiUrl: string;
  publicApi: ApiClient;
  clock: Clock;
  sessionStorage: SessionStorage;
  record: SessionRecord;
  tokens: Tokens;
  onEnd(reason: SessionEndReason): void;
}

export function hasTimedOut(record: SessionRecord, clock: Clock): boolean {
  return clock.getCurrentTime() - record.lastActivityAt >= record.idleTimeoutMs;
}

export async function openSession(options: SessionOptions): Promise<OpenSession> {
  const { clock, sessionStorage, onEnd } = options;
  let { record } = options;
  let isClosed = false;
  let lastReportAt = -Infinity;
  // The phone's clock can be set back, and the monotonic one stops in sleep, so both are checked.
  let monotonicActivityAt = clock.getMonotonicTime();

  const tokenManager = createTokenManager(
    options.publicApi,
    options.tokens,
    sessionStorage.saveRefreshToken,
  );
  const credentials = {
    ...tokenManager,
    onUnauthorized: () => onEnd('unauthorized'),
    onSettled: requireOpenSession,
  };
  const api = createApiClient(options.apiUrl, credentials);
  const queryClient = createQueryClient();
  const [stopPersisting, cacheRestoration] = persistQueryClient({
    queryClient,
    persister: sessionStorage.queryPersister,
    buster: record.id,
    maxAge: CACHE_LIFETIME_MS,
    // The default leaves out a query whose last refetch failed, which is when its data is needed.
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isMemoryOnly,
    },
  });
  // An unreadable cache is discarded by the persister, and refills from the network.
  await Promise.allSettled([cacheRestoration]);
  // Live events were missed while the app was closed, so even recent data is stale.
  await queryClient.invalidateQueries();

  function requireOpenSession(): void {
    if (isClosed) {
      throw new SessionEndedError(`session ${record.id} ended during the request`);
    }
  }

  function updateRecord(changes: Partial<SessionRecord>): void {
    record = { ...record, ...changes };
    void sessionStorage.saveRecord(record);
  }

  function checkIdleTimeout(): boolean {
    const monotonicIdleMs = clock.getMonotonicTime() - monotonicActivityAt;
    const isTimedOut = hasTimedOut(record, clock) || monotonicIdleMs >= record.idleTimeoutMs;
    if (isTimedOut) {
      onEnd('idleTimeout');
    }
    return isTimedOut;
  }

  function recordActivity(): void {
    if (checkIdleTimeout()) {
      return;
    }
    monotonicActivityAt = clock.getMonotonicTime();
    // The intervals must include sleep, so they use the phone's clock, which can also go back.
    const currentTime = clock.getCurrentTime();
    if (Math.abs(currentTime - record.lastActivityAt) >= ACTIVITY_SAVE_INTERVAL_MS) {
      updateRecord({ lastActivityAt: currentTime });
    }
    if (Math.abs(currentTime - lastReportAt) >= ACTIVITY_REPORT_INTERVAL_MS) {
      lastReportAt = currentTime;
      // A lost report is made up by the next one.
      void Promise.allSettled([api.post('/auth/activity')]);
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    stopPersisting();
    // Not awaited: offline, the server's own idle timeout ends the login session.
    void Promise.allSettled([tokenManager.revokeTokens()]);
    await sessionStorage.eraseSession();
  }

  return {
    id: record.id,
    api,
    credentials,
    queryClient,
    checkIdleTimeout,
    recordActivity,
    saveIdentity: identity => updateRecord({ identity }),
    close,
  };
}
