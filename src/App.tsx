import { focusManager, onlineManager } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { AppState, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { layout } from '@/components/layout/styles';
import { RuntimeContext } from '@/hooks/useRuntime';
import { SessionRoot } from '@/navigation/SessionRoot';
import { subscribeToLinks } from '@/services/incomingLinks';
import type { Runtime } from '@/services/runtime';

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const { services, sessionManager, sessionStore } = runtime;
  const isRestored = useStore(sessionStore, state => state.isRestored);
  const session = useStore(sessionStore, state => state.session);
  const identity = useStore(sessionStore, state => state.identity);

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  useEffect(() => subscribeToLinks(runtime), [runtime]);

  useEffect(
    () => services.connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      // A remounted app can miss the change to 'active', and would then neither poll nor retry.
      focusManager.setFocused(undefined);
    };
  }, []);

  function observeTouch(): boolean {
    sessionManager.recordActivity();
    return false;
  }

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <View style={layout.fill} onStartShouldSetResponderCapture={observeTouch}>
              {/* The key discards navigation history and all screen state with the session. */}
              {isRestored && (
                <SessionRoot key={session?.id} session={session} identity={identity} />
              )}
            </View>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
