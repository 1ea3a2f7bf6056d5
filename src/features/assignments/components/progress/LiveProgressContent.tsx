import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow, Section } from '@/components';
import { describeAssignment } from '@/components/assignments/assignmentText';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';

import { FreshnessBadge } from './FreshnessBadge';
import { GroupProgressRow } from './GroupProgressRow';
import { ProgressCard } from './ProgressCard';
import { AssessmentHeading } from '../AssessmentHeading';
import { ParticipantRow } from '../people/ParticipantRow';

interface LiveProgressContentProps {
  progress: Schemas['LiveProgress'];
  updatedAt: number;
}

export function LiveProgressContent({
  progress,
  updatedAt,
}: LiveProgressContentProps): ReactElement {
  const { navigate } = useStackNavigation();
  const { timeZone } = useInstitution();
  const { assignment, groups, answeringNow } = progress;
  const assignmentId = assignment.id;
  return (
    <>
      <AssessmentHeading
        title={assignment.assessment.title}
        subtitle={describeAssignment(assignment, instant => formatDateTime(instant, timeZone))}
        trailing={<FreshnessBadge updatedAt={updatedAt} />}
      />
      <ProgressCard assignment={assignment} />
      {groups.length > 0 && (
        <Section title="By group">
          <ListCard>
            {groups.map(group => (
              <GroupProgressRow
                key={group.id}
                assignmentId={assignmentId}
                group={group}
                isNameAmbiguous={groups.some(other => other !== group && other.name === group.name)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Section
        title="Answering now"
        action={{
          label: 'See all',
          onPress: () => navigate('AssignmentPeople', { assignmentId, stage: 'started' }),
        }}
      >
        <ListCard>
          {answeringNow.map(participant => (
            <ParticipantRow
              key={participant.attemptId}
              participant={participant}
              itemCount={assignment.assessment.itemCount}
              onPress={() => navigate('CandidateDetail', { candidateId: participant.candidateId })}
            />
          ))}
          {answeringNow.length === 0 && (
            <ListRow
              title="Nobody right now"
              subtitle="No answer arrived in the last few minutes."
              leading={<IconCircle icon="pulse" tone="muted" />}
            />
          )}
        </ListCard>
      </Section>
    </>
  );
}
