import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

const MESSAGES = {
  active: 'Assign an assessment, then follow it here as candidates answer.',
  scheduled: 'An assignment with a later opening date waits here.',
  closed: 'An assignment moves here after its closing date.',
};

export function NoAssignments({ status }: { status: Schemas['AssignmentStatus'] }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={`No ${status} assignments`}
      message={MESSAGES[status]}
      action={{
        label: 'Assign an assessment',
        onPress: () => navigation.navigate('AssignmentBuilder'),
      }}
    />
  );
}
