import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function NoCandidatesState({ groupId }: { groupId?: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="account-multiple-plus-outline"
      title="No candidates yet"
      message="Import a list from your spreadsheet, or invite people one at a time."
      action={{
        label: 'Import a list',
        icon: 'file-upload-outline',
        onPress: () => navigation.navigate('RosterImport', { groupId }),
      }}
      secondaryAction={{
        label: 'Invite a candidate',
        icon: 'account-plus-outline',
        onPress: () => navigation.navigate('AddCandidate', { groupId }),
      }}
    />
  );
}
