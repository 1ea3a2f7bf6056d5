import type { ReactElement } from 'react';

import { EmptyState } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

/** The empty state for staff. `groupId` preselects that group in the assignment builder. */
export function NoResults({ groupId }: { groupId?: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="chart-box-outline"
      title="No results yet."
      message="Reports appear here as soon as a candidate finishes an assessment."
      action={{
        label: 'Assign an assessment',
        onPress: () =>
          navigation.navigate('AssignmentBuilder', { groupIds: groupId ? [groupId] : [] }),
      }}
    />
  );
}
