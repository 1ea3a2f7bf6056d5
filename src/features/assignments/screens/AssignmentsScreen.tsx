import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { FilterChips, FloatingButton, PagedList, Screen, ScreenHeader } from '@/components';
import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { useAssignments } from '@/hooks/api/useAssignments';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { NoAssignments } from '../components/NoAssignments';
import { STATUS_BADGES } from '../labels';

const STATUS_OPTIONS = (['active', 'scheduled', 'closed'] as const).map(value => ({
  value,
  label: STATUS_BADGES[value].label,
}));

export function AssignmentsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<Schemas['AssignmentStatus']>('active');
  const assignmentsQuery = useAssignments(status);
  return (
    <Screen header={<ScreenHeader title="Assignments" />}>
      <PagedList
        query={assignmentsQuery}
        items={assignmentsQuery.data}
        getKey={assignment => assignment.id}
        renderRow={assignment => <AssignmentRow assignment={assignment} />}
        header={<FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
        empty={<NoAssignments status={status} />}
        hasFloatingButton
      />
      <FloatingButton
        label="New assignment"
        onPress={() => navigation.navigate('AssignmentBuilder')}
      />
    </Screen>
  );
}
