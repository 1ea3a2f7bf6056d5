import type { ReactElement } from 'react';

import { Avatar, Badge, ListRow, SelectionMark } from '@/components';
import type { Candidate } from '@/hooks/api/useCandidates';
import { useIsNarrowScreen } from '@/hooks/useScreenLayout';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { CANDIDATE_STATUS_BADGES } from '../candidateStatuses';

interface CandidateRowProps {
  candidate: Candidate;
  /** Undefined outside selection mode, where a press opens the candidate. */
  isChecked?: boolean;
  onToggle?: () => void;
}

export function CandidateRow({ candidate, isChecked, onToggle }: CandidateRowProps): ReactElement {
  const navigation = useStackNavigation();
  const isNarrow = useIsNarrowScreen();
  const isSelecting = isChecked !== undefined;
  return (
    <ListRow
      title={candidate.fullName}
      subtitle={candidate.email}
      isSubtitleTruncated
      leading={
        <>
          {isSelecting && <SelectionMark isChecked={isChecked} />}
          {!(isSelecting && isNarrow) && <Avatar name={candidate.fullName} size={36} />}
        </>
      }
      trailing={
        candidate.hasFailedDelivery && candidate.status === 'invited' ? (
          <Badge label="Undelivered" tone="danger" />
        ) : (
          <Badge {...CANDIDATE_STATUS_BADGES[candidate.status]} />
        )
      }
      selection={isSelecting ? { role: 'checkbox', isChecked } : undefined}
      onLongPress={onToggle}
      onPress={() =>
        isSelecting
          ? onToggle?.()
          : navigation.navigate('CandidateDetail', { candidateId: candidate.id })
      }
    />
  );
}
