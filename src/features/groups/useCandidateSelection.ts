import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { type CandidateFilter, useLoadCandidateIds } from '@/hooks/api/useCandidates';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useServices } from '@/hooks/useRuntime';
import { toggleId } from '@/utils/selection';

interface CandidateSelection {
  /** Null outside selection mode. */
  ids: string[] | null;
  startSelection(): void;
  endSelection(): void;
  toggleCandidate(candidateId: string): void;
  /** Adds every match of `filter`, or deselects everything if they are all selected already. */
  toggleAll(filter: CandidateFilter): void;
}

export function useCandidateSelection(): CandidateSelection {
  const { haptics } = useServices();
  const loadCandidateIds = useLoadCandidateIds();
  const [ids, setIds] = useState<string[] | null>(null);
  const endSelection = (): void => setIds(null);
  useHardwareBack(useIsFocused() && ids ? endSelection : undefined);

  return {
    ids,
    startSelection: () => setIds([]),
    endSelection,
    toggleCandidate(candidateId) {
      haptics.playFeedback('selection');
      setIds(currentIds => toggleId(currentIds ?? [], candidateId));
    },
    toggleAll(filter) {
      haptics.playFeedback('selection');
      loadCandidateIds.mutate(filter, {
        onSuccess: ({ candidateIds }) =>
          setIds(currentIds => currentIds && toggleMatches(currentIds, candidateIds)),
      });
    },
  };
}

function toggleMatches(selectedIds: string[], matchingIds: string[]): string[] {
  const allIds = [...new Set([...selectedIds, ...matchingIds])];
  return allIds.length === selectedIds.length ? [] : allIds;
}
