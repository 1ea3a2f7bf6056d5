import { type ApiClient, createApiClient } from '@/api/client';
import type { AppConfig } from '@/config/appConfig';
import { createPreferencesStore, type PreferencesStore } from '@/store/preferencesStore';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

import { createSessionManager, type SessionManager } from './session/sessionManager';
import type { NativeViews, Services } from './types';

/** The objects that live as long as the app's process. */
export interface Runtime {
  config: AppConfig;
  services: Services;
  nativeViews: NativeViews;
  publicApi: ApiClient;
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
  sessionManager: SessionManager;
}

export function createRuntime(
  config: AppConfig,
  services: Services,
  nativeViews: NativeViews,
): Runtime {
  const dependencies = {
    config,
    services,
    publicApi: createApiClient(config.apiUrl),
    preferencesStore: createPreferencesStore(services.storage),
    sessionStore: createSessionStore(),
  };
  return { ...dependencies, nativeViews, sessionManager: createSessionManager(dependencies) };
}
