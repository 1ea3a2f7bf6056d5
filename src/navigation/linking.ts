import type { LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '@/config/links';
import type { StackParams } from '@/types/navigation';

import type { FeatureRoutes } from './routeTypes';

/** A tab's link is its name in lower case. A screen's link is its `linkPath`. */
export function createLinking(
  { screens, tabs }: Required<FeatureRoutes>,
  initialRouteName: keyof StackParams,
): LinkingOptions<StackParams> {
  const tabPaths = Object.fromEntries(tabs.map(({ name }) => [name, name.toLowerCase()]));
  const screenPaths = Object.fromEntries(
    screens.flatMap(({ name, linkPath }) => (linkPath ? [[name, linkPath]] : [])),
  );
  return {
    prefixes: [APP_LINK_PREFIX],
    // PendingLinkOpener opens links. The default would reopen the launch URL in every session.
    getInitialURL: () => null,
    subscribe: () => undefined,
    config: {
      initialRouteName,
      screens: { Main: { screens: { Tabs: { screens: tabPaths } } }, ...screenPaths },
    },
  };
}
