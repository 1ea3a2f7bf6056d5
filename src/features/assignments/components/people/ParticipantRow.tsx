import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar, Badge, Column, ListRow, ProgressBar, Text } from '@/components';
import { ATTEMPT_BADGES } from '@/components/assignments/attemptBadges';
import { useInstitution } from '@/hooks/useSession';
import { formatDateTime } from '@/utils/dates';
import { calculateRatio } from '@/utils/text';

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
          <Badge {...ATTEMPT_BADGES[state]} />
        )
      }
      onPress={onPress}
    />
  );
}
