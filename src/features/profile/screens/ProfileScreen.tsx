import type { ReactElement } from 'react';

import { Screen, ScreenHeader, TabHeader } from '@/components';

import { ProfileMenu } from '../components/ProfileMenu';

/** A candidate's tab. */
export function ProfileScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Profile" />}>
      <ProfileMenu />
    </Screen>
  );
}

/** The same content for the roles that open it from the drawer. */
export function AccountScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <ProfileMenu />
    </Screen>
  );
}
