import type { Query } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import type { LiveEventName } from '@/api/queryClient';
import type { Session } from '@/store/sessionStore';

const REFRESH_INTERVAL_MS = 1_000;
// Every watcher gets an event at the same instant. Without jitter they would all refetch at once.
const MAX_REFRESH_JITTER_MS = 500;
const REFUSAL_RETRY_DELAY_MS = 10_000;

function isLiveQuery(query: Query): boolean {
  return query.meta?.liveEvents !== undefined;
}

/** Refetches the queries that declare a live event when it arrives. Returns the stop function. */
export function connectLiveEvents(
  apiUrl: string,
  session: Session,
  onConnectionChange: (isConnected: boolean) => void,
): () => void {
  const pendingEvents = new Set<LiveEventName>();
  let isRefreshing = false;
  let hasConnected = false;
  let isTokenRefused = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth(sendAuth) {
      const { getAccessToken, refreshTokens } = session.credentials;
      (isTokenRefused ? refreshTokens() : getAccessToken()).then(
        accessToken => sendAuth({ accessToken }),
        () => sendAuth({}),
      );
    },
  });

  // Each API process coalesces its own events. This keeps their sum at one refresh per interval,
  // and lets a slow refetch finish instead of restarting it.
  async function refreshPendingQueries(): Promise<void> {
    isRefreshing = true;
    while (pendingEvents.size > 0) {
      const events = new Set(pendingEvents);
      pendingEvents.clear();
      const intervalMs = REFRESH_INTERVAL_MS + Math.random() * MAX_REFRESH_JITTER_MS;
      await Promise.all([
        session.queryClient.invalidateQueries({
          predicate: query => query.meta?.liveEvents?.some(name => events.has(name)) ?? false,
        }),
        new Promise<void>(resolve => setTimeout(resolve, intervalMs)),
      ]);
    }
    isRefreshing = false;
  }

  socket.onAny((name: LiveEventName) => {
    pendingEvents.add(name);
    if (!isRefreshing) {
      void refreshPendingQueries();
    }
  });
  socket.on('connect', () => {
    if (hasConnected) {
      // Events are not replayed, so reload whatever may have changed while disconnected.
      void session.queryClient.invalidateQueries({ predicate: isLiveQuery });
    }
    hasConnected = true;
    isTokenRefused = false;
    onConnectionChange(true);
  });
  socket.on('disconnect', () => onConnectionChange(false));
  socket.on('connect_error', () => {
    // socket.io retries network failures by itself, but not a refused (expired) token.
    if (!socket.active) {
      isTokenRefused = true;
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(retryTimer);
    pendingEvents.clear();
    socket.disconnect();
    // They refetch when the network returns, however soon that is.
    void session.queryClient.invalidateQueries({ predicate: isLiveQuery, refetchType: 'none' });
  };
}
