import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function AssignmentLinks({
  assignment,
}: {
  assignment: Schemas['AssignmentDetail'];
}): ReactElement {
  const { navigate } = useStackNavigation();
  const { id: assignmentId, selfRegistration } = assignment;
  const isClosed = assignment.status === 'closed';
  return (
    <ListCard>
      {selfRegistration && !isClosed && (
        <ListRow
          title="Join code, link and QR"
          subtitle={selfRegistration.joinCode ?? 'Turned off'}
          leading={<IconCircle icon="qrcode" size={36} />}
          onPress={() => navigate('AssignmentJoinCode', { assignmentId })}
        />
      )}
      <ListRow
        title="People"
        leading={<IconCircle icon="account-multiple-outline" tone="accent" size={36} />}
        onPress={() => navigate('AssignmentPeople', { assignmentId })}
      />
      <ListRow
        title="Live progress"
        leading={<IconCircle icon="pulse" tone="warning" size={36} />}
        onPress={() => navigate('LiveProgress', { assignmentId })}
      />
      {!isClosed && (
        <ListRow
          title="Add candidates"
          leading={<IconCircle icon="account-plus-outline" tone="success" size={36} />}
          onPress={() => navigate('AddAssignmentCandidates', { assignmentId })}
        />
      )}
      {assignment.isEditable && (
        <ListRow
          title={isClosed ? 'Reopen with a new date' : 'Change closing date'}
          leading={<IconCircle icon="calendar-edit-outline" size={36} />}
          onPress={() => navigate('AssignmentClosingTime', { assignmentId })}
        />
      )}
    </ListCard>
  );
}
