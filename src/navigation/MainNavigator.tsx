import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabHeader } from '@/components/brand/TabHeader';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/tokens';
import type { DrawerParams, TabParams } from '@/types/navigation';

import { DrawerContent } from './DrawerContent';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { FeatureRoutes, TabRoute } from './routeTypes';
import { TABS } from './tabs';

const TAB_BAR_HEIGHT = 60;
const DRAWER_WIDTH = 288;

const Drawer = createDrawerNavigator<DrawerParams>();
const Tabs = createBottomTabNavigator<TabParams>();

export function MainNavigator({ routes }: { routes: Required<FeatureRoutes> }): ReactElement {
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => (
        <DrawerContent screens={routes.screens} onClose={navigation.closeDrawer} />
      )}
      screenOptions={{
        headerShown: false,
        drawerPosition: 'right',
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH },
      }}
    >
      <Drawer.Screen name="Tabs">{() => <TabNavigator tabs={routes.tabs} />}</Drawer.Screen>
    </Drawer.Navigator>
  );
}

function TabNavigator({ tabs }: { tabs: TabRoute[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const orderedTabs = TABS.flatMap(tab =>
    tabs.filter(route => route.name === tab.name).map(route => ({ ...tab, ...route })),
  );
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary header={<TabHeader title={route.name} />}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      {orderedTabs.map(({ name, component, icon, activeIcon, badge: Badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused }) => (
              <>
                <Icon
                  name={focused ? activeIcon : icon}
                  size={26}
                  color={focused ? 'brand' : 'muted'}
                />
                {Badge && <Badge />}
              </>
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="small"
                weight={focused ? 'semibold' : 'medium'}
                color={focused ? 'brand' : 'muted'}
                maxFontSizeMultiplier={1.1}
                style={{ letterSpacing: -0.3, marginHorizontal: -spacing.sm }}
              >
                {name}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
