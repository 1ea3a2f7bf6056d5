import { useEffect } from 'react';
import { AppState } from 'react-native';

import { connectLiveEvents } from '@/services/liveEvents';

import { useApiQuery } from './api/useApiQuery';
import { useIsOnline } from './useConnection';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

const IDLE_CHECK_INTERVAL_MS = 10_000;

/** Enforces the idle timeout, holds the socket open and keeps the identity current. */
export function useSessionLifecycle(): void {
  const { config, sessionManager, sessionStore } = useRuntime();
  const session = useSession();
  const isOnline = useIsOnline();
  const { data: identity } = useApiQuery('/me', { liveEvents: ['notification.created'] });

  useEffect(() => {
    const timer = setInterval(sessionManager.checkIdleTimeout, IDLE_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', sessionManager.checkIdleTimeout);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [sessionManager]);

  useEffect(() => {
    if (isOnline) {
      return connectLiveEvents(config.apiUrl, session, isSocketConnected =>
        sessionStore.setState({ isSocketConnected }),
      );
    }
  }, [config.apiUrl, isOnline, session, sessionStore]);

  useEffect(() => {
    if (identity && sessionStore.getState().session === session) {
      sessionManager.updateIdentity(identity);
    }
  }, [identity, session, sessionManager, sessionStore]);
}
