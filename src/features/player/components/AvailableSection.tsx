import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AssessmentIcon, Badge, ListCard, ListRow, Section } from '@/components';
import { useJoinAssignment } from '@/hooks/api/useSelfRegistration';
import { useConfirm } from '@/hooks/useConfirm';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { PriceTag } from './PriceTag';

type AvailableAssignment = Schemas['AvailableAssignment'];

export function AvailableSection({
  assignments,
}: {
  assignments: readonly AvailableAssignment[];
}): ReactElement {
  const navigation = useStackNavigation();
  const institution = useInstitution();
  const confirm = useConfirm();
  const joinAssignment = useJoinAssignment();

  async function confirmJoining({
    id,
    assessment,
    closesAt,
    price,
  }: AvailableAssignment): Promise<void> {
    const isConfirmed = await confirm({
      title: `Join ${assessment.title}?`,
      message: `It is open until ${formatDateTime(closesAt)}. ${price ? 'You pay in a later step, before you start.' : 'It is free for you.'}`,
      confirmLabel: 'Join',
    });
    if (isConfirmed) {
      joinAssignment.mutate(id, {
        onSuccess: ({ attemptId }) => navigation.navigate('AttemptIntro', { attemptId }),
      });
    }
  }

  return (
    <Section title={`More from ${institution.name}`}>
      <ListCard>
        {assignments.map(assignment => {
          const { category, title, durationMin, isTimed, itemCount } = assignment.assessment;
          const isJoinable = !assignment.isFull && !joinAssignment.isPending;
          const isJoining = joinAssignment.isPending && joinAssignment.variables === assignment.id;
          const details = `${durationMin} min · ${isTimed ? 'timed' : formatCount(itemCount, 'question')}`;
          return (
            <ListRow
              key={assignment.id}
              leading={<AssessmentIcon category={category} />}
              title={title}
              subtitle={isJoining ? 'Joining…' : details}
              trailing={
                assignment.isFull ? (
                  <Badge label="Full" />
                ) : (
                  <PriceTag amountMinor={assignment.price} />
                )
              }
              onPress={isJoinable ? () => confirmJoining(assignment) : undefined}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
