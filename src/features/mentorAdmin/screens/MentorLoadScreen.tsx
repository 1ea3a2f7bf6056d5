import { type ReactElement, useState } from 'react';

import {
  Avatar,
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  Section,
} from '@/components';
import { CandidatesField } from '@/components/groups/CandidatesField';
import { PersonHeading } from '@/components/mentoring/PersonHeading';
import { describeSessionHistory } from '@/components/mentoring/connectionText';
import {
  useAssignMentor,
  useEndConnection,
  useMentorConnections,
} from '@/hooks/api/useMentorConnections';
import { useMentorLoad } from '@/hooks/api/useMentors';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatCount } from '@/utils/text';

import { MentorLoadBar } from '../components/MentorLoadBar';

export function MentorLoadScreen(): ReactElement {
  const { mentorId } = useRouteParams<'MentorLoad'>();
  const { data: load } = useMentorLoad(mentorId);
  const query = useMentorConnections({ mentorId });
  const endConnection = useEndConnection();
  return (
    <Screen
      header={<ScreenHeader title="Mentor" />}
      footer={<AssignmentForm mentorId={mentorId} />}
    >
      <PagedList
        query={query}
        items={query.data}
        getKey={connection => connection.id}
        header={
          load && (
            <>
              <Card>
                <PersonHeading
                  fullName={load.fullName}
                  caption={load.headline ?? 'No profile yet'}
                />
                <MentorLoadBar load={load} />
                {load.requestCount > 0 && (
                  <Banner
                    tone="warning"
                    icon="timer-sand"
                    message={`${formatCount(load.requestCount, 'request')} waiting for an answer`}
                  />
                )}
              </Card>
              <Section title="Candidates" />
            </>
          )
        }
        renderRow={connection => {
          const { fullName } = connection.candidate;
          return (
            <ListRow
              title={fullName}
              subtitle={describeSessionHistory(connection)}
              leading={<Avatar name={fullName} />}
              accessory={
                <IconButton
                  icon="account-remove-outline"
                  label={`End connection with ${fullName}`}
                  color="muted"
                  onPress={() => endConnection(connection.id, fullName)}
                />
              }
            />
          );
        }}
        empty={
          <EmptyState
            icon="account-group-outline"
            title="No candidates yet"
            message="Add some below, or select candidates in a group and assign this mentor."
          />
        }
      />
    </Screen>
  );
}

function AssignmentForm({ mentorId }: { mentorId: string }): ReactElement {
  const assignMentor = useAssignMentor();
  const [candidateIds, setCandidateIds] = useState<string[]>([]);
  return (
    <>
      <CandidatesField label="Add candidates" value={candidateIds} onChange={setCandidateIds} />
      {candidateIds.length > 0 && (
        <Button
          label={`Assign ${formatCount(candidateIds.length, 'candidate')}`}
          isBusy={assignMentor.isPending}
          onPress={() =>
            assignMentor.mutate(
              { mentorId, candidateIds },
              { onSuccess: () => setCandidateIds([]) },
            )
          }
        />
      )}
    </>
  );
}
