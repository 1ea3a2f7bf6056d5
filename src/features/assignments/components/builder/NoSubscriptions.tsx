import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useIdentity } from '@/hooks/useSession';

export function NoSubscriptions(): ReactElement {
  const openTab = useOpenTab();
  const isAdmin = useIdentity().role === 'admin';
  return (
    <EmptyState
      icon="view-grid-outline"
      title="Nothing to assign yet"
      message={
        isAdmin
          ? 'Subscribe to an assessment first, then assign it here.'
          : 'Ask an administrator to subscribe to an assessment.'
      }
      action={
        isAdmin ? { label: 'Open the catalog', onPress: () => openTab('Catalog') } : undefined
      }
    />
  );
}
