import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient, Credentials } from '@/api/client';
import type { Identity } from '@/api/types';

/** Everything that belongs to one sign-in. Nothing in it can act as the next person. */
export interface Session {
  id: string;
  api: ApiClient;
  credentials: Credentials;
  queryClient: QueryClient;
}

export type SessionEndReason = 'signedOut' | 'idleTimeout' | 'unauthorized';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  identity: Identity | null;
  endReason: SessionEndReason | null;
  /** A link that no navigator has opened yet, without its scheme. */
  pendingLinkPath: string | null;
  isSocketConnected: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    identity: null,
    endReason: null,
    pendingLinkPath: null,
    isSocketConnected: false,
  }));
}
