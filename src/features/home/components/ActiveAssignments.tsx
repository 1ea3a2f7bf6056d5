import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow, Section } from '@/components';
import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function ActiveAssignments({
  assignments,
}: {
  assignments: Schemas['AssignmentSummary'][];
}): ReactElement {
  const { navigate } = useStackNavigation();
  return (
    <Section
      title="Active assignments"
      action={{ label: 'See all', onPress: () => navigate('Assignments') }}
    >
      <ListCard>
        {assignments.map(assignment => (
          <AssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {assignments.length === 0 && (
          <ListRow
            title="Nothing is open right now"
            subtitle="Assign an assessment to invite your candidates."
            leading={<IconCircle icon="clipboard-text-outline" tone="muted" />}
            onPress={() => navigate('AssignmentBuilder')}
          />
        )}
      </ListCard>
    </Section>
  );
}
