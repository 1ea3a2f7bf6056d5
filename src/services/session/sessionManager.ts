import type { ApiClient } from '@/api/client';
import type { Identity, Schemas } from '@/api/types';
import type { AppConfig } from '@/config/appConfig';
import type { PreferencesStore } from '@/store/preferencesStore';
import type { SessionEndReason, SessionStore } from '@/store/sessionStore';
import { createIdempotencyKey } from '@/utils/identifiers';

import type { Services } from '../types';
import { hasTimedOut, type OpenSession, openSession } from './openSession';
import { createSessionStorage, type SessionRecord, type SessionStorage } from './sessionStorage';
import type { Tokens } from './tokenManager';

export interface SessionManager {
  /** Resumes the stored session, without the network, unless it has timed out. */
  restoreSession(): Promise<void>;
  /** Replaces the current session, if any. The new one opens `linkPath`. */
  startSession(login: Schemas['CompletedLogin'], linkPath?: string): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
  updateIdentity(identity: Identity): void;
  /** Call for touches and typing only. */
  recordActivity(): void;
  checkIdleTimeout(): void;
}

interface Dependencies {
  config: AppConfig;
  services: Services;
  publicApi: ApiClient;
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
}

export function createSessionManager(dependencies: Dependencies): SessionManager {
  const { config, services, publicApi, preferencesStore, sessionStore } = dependencies;
  let currentSession: OpenSession | null = null;

  function rememberBranding({ institution }: Identity): void {
    if (institution) {
      const { name, code, logoUrl, primaryColor, secondaryColor } = institution;
      preferencesStore.setState({
        branding: { name, code, logoUrl, primaryColor, secondaryColor },
      });
    }
  }

  async function activateSession(
    sessionStorage: SessionStorage,
    record: SessionRecord,
    tokens: Tokens,
    linkPath?: string,
  ): Promise<void> {
    currentSession = await openSession({
      apiUrl: config.apiUrl,
      publicApi,
      clock: services.clock,
      sessionStorage,
      record,
      tokens,
      onEnd(reason) {
        // A late response to an earlier session must not end the current one.
        if (currentSession?.id === record.id) {
          void endSession(reason);
        }
      },
    });
    rememberBranding(record.identity);
    sessionStore.setState(state => ({
      session: currentSession,
      identity: record.identity,
      endReason: null,
      pendingLinkPath: linkPath ?? state.pendingLinkPath,
    }));
  }

  async function closeCurrentSession(): Promise<void> {
    const session = currentSession;
    currentSession = null;
    await session?.close();
  }

  async function endSession(endReason: SessionEndReason): Promise<void> {
    sessionStore.setState({ session: null, identity: null, endReason });
    await closeCurrentSession();
  }

  async function restoreSession(): Promise<void> {
    if (sessionStore.getState().isRestored) {
      // Android has recreated the activity, which remounts the app in the running process.
      currentSession?.checkIdleTimeout();
      return;
    }
    await preferencesStore.persist.rehydrate();
    const sessionStorage = createSessionStorage(services);
    // The keychain is unreadable after some system updates. Signing in again repairs it.
    const stored = await sessionStorage.loadSession().catch(() => null);
    if (stored && !hasTimedOut(stored.record, services.clock)) {
      const tokens = { accessToken: null, refreshToken: stored.refreshToken };
      await activateSession(sessionStorage, stored.record, tokens);
    } else {
      await sessionStorage.eraseSession();
      sessionStore.setState({ endReason: stored && 'idleTimeout' });
    }
    sessionStore.setState({ isRestored: true });
  }

  async function startSession(login: Schemas['CompletedLogin'], linkPath?: string): Promise<void> {
    await closeCurrentSession();
    const sessionStorage = createSessionStorage(services);
    const record = {
      id: createIdempotencyKey(),
      identity: login.identity,
      idleTimeoutMs: login.idleTimeoutSeconds * 1000,
      lastActivityAt: services.clock.getCurrentTime(),
    };
    await sessionStorage.saveRefreshToken(login.refreshToken);
    await sessionStorage.saveRecord(record);
    await activateSession(sessionStorage, record, login, linkPath);
  }

  function updateIdentity(identity: Identity): void {
    if (identity.role !== sessionStore.getState().identity?.role) {
      // The cache holds what only the previous role may read.
      currentSession?.queryClient.removeQueries();
    }
    currentSession?.saveIdentity(identity);
    rememberBranding(identity);
    sessionStore.setState({ identity });
  }

  return {
    restoreSession,
    startSession,
    endSession,
    updateIdentity,
    recordActivity: () => currentSession?.recordActivity(),
    checkIdleTimeout: () => currentSession?.checkIdleTimeout(),
  };
}
