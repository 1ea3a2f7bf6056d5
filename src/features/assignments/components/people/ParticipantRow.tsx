import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar, Badge, type BadgeProps, Column, ListRow, ProgressBar, Text } from '@/components';
import { useInstitution } from '@/hooks/useSession';
import { formatDateTime } from '@/utils/dates';
import { calculateRatio } from '@/utils/text';

const STATE_BADGES: Record<Exclude<Schemas['AttemptState'], 'started'>, BadgeProps> = {
  invited: { label: 'Invited', tone: 'muted' },
  paid: { label: 'Paid', tone: 'brand' },
  submitted: { label: 'To accept', tone: 'warning' },
  scored: { label: 'Completed', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

interface ParticipantRowProps {
  participant: Schemas['Participant'];
  itemCount: number;
  onPress(): void;
}

export function ParticipantRow({
  participant,
  itemCount,
  onPress,
}: ParticipantRowProps): ReactElement {
  const { timeZone } = useInstitution();
  const { fullName, state, answeredCount, extraTimeMin, submittedAt } = participant;
  const notes = [
    participant.groupName,
    participant.isDeactivated && 'Deactivated',
    participant.isPaymentDue && 'Not paid yet',
    extraTimeMin > 0 && `${extraTimeMin} min extra`,
    participant.isSyncedLate &&
      submittedAt &&
      `Synced late, ${formatDateTime(submittedAt, timeZone)}`,
  ];
  return (
    <ListRow
      title={fullName}
      subtitle={notes.filter(Boolean).join(' · ')}
      leading={<Avatar name={fullName} />}
      trailing={
        state === 'started' ? (
          <Column gap="xs" style={{ minWidth: 60 }}>
            <Text
              variant="subtitle"
              align="right"
              isTabular
            >{`${answeredCount} / ${itemCount}`}</Text>
            <ProgressBar
              ratio={calculateRatio(answeredCount, itemCount)}
              label="Answered"
              color="warningFill"
            />
          </Column>
        ) : (
          <Badge {...STATE_BADGES[state]} />
        )
      }
      onPress={onPress}
    />
  );
}
