import type { ReactElement } from 'react';

import { QueryFallback, Screen, ScreenHeader, ScrollBody } from '@/components';
import { useLiveProgress } from '@/hooks/api/useProgress';
import { useRouteParams } from '@/hooks/useRouteParams';

import { ParticipantList } from '../components/people/ParticipantList';

export function AssignmentPeopleScreen(): ReactElement {
  const { assignmentId, groupId, stage } = useRouteParams<'AssignmentPeople'>();
  const progressQuery = useLiveProgress(assignmentId);
  const assignment = progressQuery.data?.assignment;
  const group = progressQuery.data?.groups.find(({ id }) => id === groupId);
  return (
    <Screen
      header={<ScreenHeader title={group?.name ?? assignment?.assessment.title ?? 'People'} />}
    >
      {assignment ? (
        <ParticipantList assignment={assignment} group={group} initialStage={stage} />
      ) : (
        <ScrollBody>
          <QueryFallback query={progressQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
