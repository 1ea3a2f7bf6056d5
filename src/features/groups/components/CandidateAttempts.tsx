import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AssessmentIcon, Badge, ListCard, ListRow, Section } from '@/components';
import { ATTEMPT_BADGES } from '@/components/assignments/attemptBadges';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';

type Attempt = Schemas['CandidateDetailAttempt'];

export function CandidateAttempts({
  candidate,
}: {
  candidate: Schemas['CandidateDetail'];
}): ReactElement {
  const navigation = useStackNavigation();
  const { timeZone } = useInstitution();
  const assignAction = {
    label: 'Assign',
    onPress: () => navigation.navigate('AssignmentBuilder', { candidateIds: [candidate.id] }),
  };

  function openAttempt({ id, assignmentId, state }: Attempt): void {
    if (state === 'scored') {
      navigation.navigate('IndividualReport', { attemptId: id });
    } else {
      navigation.navigate(state === 'submitted' ? 'LateSubmissions' : 'AssignmentDetail', {
        assignmentId,
      });
    }
  }

  return (
    <Section
      title="Assessments"
      action={candidate.status === 'deactivated' ? undefined : assignAction}
    >
      <ListCard>
        {candidate.attempts.length === 0 && (
          <ListRow title="Nothing assigned yet" titleColor="muted" />
        )}
        {candidate.attempts.map(attempt => (
          <ListRow
            key={attempt.id}
            title={attempt.title}
            subtitle={describeAttempt(attempt, timeZone)}
            leading={<AssessmentIcon category={attempt.category} size={36} />}
            trailing={<Badge {...ATTEMPT_BADGES[attempt.state]} />}
            onPress={() => openAttempt(attempt)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function describeAttempt(
  { submittedAt, closesAt, isSyncedLate }: Attempt,
  timeZone: string,
): string {
  if (!submittedAt) {
    return `Due ${formatDate(closesAt, timeZone)}`;
  }
  return `${isSyncedLate ? 'Synced late' : 'Finished'} ${formatDate(submittedAt, timeZone)}`;
}
