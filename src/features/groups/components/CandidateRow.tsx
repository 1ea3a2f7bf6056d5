import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, SelectionMark, Text, Touchable } from '@/components';
import type { Candidate } from '@/hooks/api/useCandidates';
import { useIsNarrowScreen } from '@/hooks/useScreenLayout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';

import { CANDIDATE_STATUS_BADGES } from '../candidateStatuses';

interface CandidateRowProps {
  candidate: Candidate;
  /** Undefined outside selection mode, where a press opens the candidate. */
  isChecked?: boolean;
  onToggle?: () => void;
}

/** Not a ListRow, because an address must be cut off instead of wrapping in the middle. */
export function CandidateRow({ candidate, isChecked, onToggle }: CandidateRowProps): ReactElement {
  const navigation = useStackNavigation();
  const isNarrow = useIsNarrowScreen();
  const isSelecting = isChecked !== undefined;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      style={styles.row}
      onLongPress={onToggle}
      onPress={() =>
        isSelecting
          ? onToggle?.()
          : navigation.navigate('CandidateDetail', { candidateId: candidate.id })
      }
    >
      {isSelecting && <SelectionMark isChecked={isChecked} />}
      {!(isSelecting && isNarrow) && <Avatar name={candidate.fullName} size={36} />}
      <Column isFilling>
        <Text variant="subtitle" numberOfLines={3}>
          {candidate.fullName}
        </Text>
        <Text variant="small" weight="regular" color="muted" numberOfLines={1}>
          {candidate.email}
        </Text>
      </Column>
      {candidate.hasFailedDelivery && candidate.status === 'invited' ? (
        <Badge label="Undelivered" tone="danger" />
      ) : (
        <Badge {...CANDIDATE_STATUS_BADGES[candidate.status]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
});
