import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function NoGroupsState(): ReactElement {
  const navigation = useStackNavigation();
  return useIdentity().role === 'admin' ? (
    <EmptyState
      icon="account-group-outline"
      title="No groups yet"
      message="Sort candidates into classes, campuses or departments, then assign to a whole group at once."
      action={{ label: 'Create your first group', onPress: () => navigation.navigate('GroupForm') }}
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title="No groups yet"
      message="Ask an administrator to give you the groups that you manage."
    />
  );
}
