import type { ComponentType } from 'react';

import type { Role } from '@/api/types';
import type { IconName } from '@/components/common/Icon';
import type { StackParams, TabName } from '@/types/navigation';

/** `unaffiliated` is a signed-in user who has not founded or joined an institution. */
export type Audience = Role | 'unaffiliated' | 'signedOut';

export const MANAGERS = ['admin', 'group_manager'] as const;
export const MEMBERS = [...MANAGERS, 'mentor', 'candidate'] as const;
export const SIGNED_IN = [...MEMBERS, 'operator', 'unaffiliated'] as const;

interface Route {
  component: ComponentType;
  audiences: readonly Audience[];
}

export interface ScreenRoute extends Route {
  name: keyof StackParams;
  /** The first screen of an audience that has no tabs. */
  isInitial?: boolean;
  /** A form or task that slides up from the bottom. */
  isModal?: boolean;
  /** The deep link, which notifications also use: "results/:attemptId". */
  linkPath?: string;
  /** Lists the screen in the drawer, in ascending `order`. */
  drawerItem?: { label: string; icon: IconName; order: number };
}

export interface TabRoute extends Route {
  name: TabName;
  /** Drawn over the tab's icon. */
  badge?: ComponentType;
}

export interface FeatureRoutes {
  screens: ScreenRoute[];
  tabs?: TabRoute[];
  /** Components that stay mounted beside every screen, such as a queue's synchronization. */
  backgroundTasks?: Route[];
}
