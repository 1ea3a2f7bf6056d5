import type { ReactElement } from 'react';

import { type QuickAction, QuickActions } from '@/components';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function HomeActions(): ReactElement {
  const { navigate } = useStackNavigation();
  const roleAction: QuickAction =
    useIdentity().role === 'admin'
      ? {
          label: 'Branding',
          icon: 'palette-outline',
          tone: 'brand',
          onPress: () => navigate('Branding'),
        }
      : {
          label: 'Assignments',
          icon: 'clipboard-list-outline',
          tone: 'brand',
          onPress: () => navigate('Assignments'),
        };
  return (
    <QuickActions
      actions={[
        {
          label: 'Assign test',
          icon: 'clipboard-plus-outline',
          tone: 'brand',
          onPress: () => navigate('AssignmentBuilder'),
        },
        {
          label: 'Import',
          icon: 'tray-arrow-up',
          tone: 'success',
          onPress: () => navigate('RosterImport'),
        },
        {
          label: 'Invite',
          icon: 'account-plus-outline',
          tone: 'accent',
          onPress: () => navigate('AddCandidate'),
        },
        {
          label: 'Live progress',
          icon: 'pulse',
          tone: 'warning',
          onPress: () => navigate('LiveProgress'),
        },
        roleAction,
        { label: 'Support', icon: 'lifebuoy', tone: 'muted', onPress: () => navigate('Support') },
      ]}
    />
  );
}
