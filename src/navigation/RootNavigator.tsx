import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { ScreenHeader } from '@/components';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { useTheme } from '@/hooks/useTheme';
import type { StackParams } from '@/types/navigation';

import { MainNavigator } from './MainNavigator';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { createLinking } from './linking';
import { getRoutes } from './registry';
import type { Audience } from './routeTypes';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator({ audience }: { audience: Audience }): ReactElement {
  const routes = useMemo(() => getRoutes(audience), [audience]);
  const initialRouteName = routes.screens.find(screen => screen.isInitial)?.name ?? 'Main';
  const linking = useMemo(
    () => createLinking(routes, initialRouteName),
    [routes, initialRouteName],
  );

  return (
    <NavigationContainer theme={useNavigationTheme()} linking={linking}>
      <PortalProvider>
        <Stack.Navigator
          initialRouteName={initialRouteName}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => (
            <ScreenErrorBoundary header={<ScreenHeader title="Something went wrong" />}>
              {children}
            </ScreenErrorBoundary>
          )}
        >
          {routes.tabs.length > 0 && (
            <Stack.Screen name="Main">{() => <MainNavigator routes={routes} />}</Stack.Screen>
          )}
          {routes.screens.map(({ name, component, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              // Not `presentation: 'modal'`: on iOS that would cover sheets and toasts.
              options={{
                animation: isModal ? 'slide_from_bottom' : 'default',
                gestureEnabled: !isModal,
              }}
            />
          ))}
        </Stack.Navigator>
        {audience !== 'signedOut' && <SessionLifecycle />}
        {routes.backgroundTasks.map(({ component: Task }, index) => (
          <Task key={index} />
        ))}
      </PortalProvider>
    </NavigationContainer>
  );
}

function SessionLifecycle(): null {
  useSessionLifecycle();
  return null;
}

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.brand,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, colorScheme],
  );
}
