import { type ReactElement, useState } from 'react';

import { QueryFallback, Screen, ScreenHeader, ScrollBody, SearchField } from '@/components';
import { useLiveProgress, useParticipants } from '@/hooks/api/useProgress';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRouteParams } from '@/hooks/useRouteParams';

import { ParticipantList } from '../components/people/ParticipantList';
import { StageFilter } from '../components/people/StageFilter';

export function AssignmentPeopleScreen(): ReactElement {
  const { assignmentId, groupId, stage: initialStage } = useRouteParams<'AssignmentPeople'>();
  const [stage, setStage] = useState(initialStage);
  const [search, setSearch] = useState('');
  const progressQuery = useLiveProgress(assignmentId);
  const participantsQuery = useParticipants(assignmentId, {
    stage,
    groupId,
    search: useDebouncedValue(search),
  });
  const assignment = progressQuery.data?.assignment;
  const group = progressQuery.data?.groups.find(({ id }) => id === groupId);
  return (
    <Screen
      header={<ScreenHeader title={group?.name ?? assignment?.assessment.title ?? 'People'} />}
    >
      {assignment ? (
        <ParticipantList
          assignment={assignment}
          query={participantsQuery}
          isFiltered={stage !== undefined || search !== ''}
          header={
            <>
              <SearchField label="Search people" value={search} onChange={setSearch} />
              <StageFilter
                counts={(group ?? assignment).counts}
                value={stage}
                onChange={setStage}
              />
            </>
          }
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={progressQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
