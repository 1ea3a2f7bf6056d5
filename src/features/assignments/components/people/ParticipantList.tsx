import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { ActionSheet, EmptyState, FilterChips, PagedList, SearchField } from '@/components';
import { useParticipants } from '@/hooks/api/useProgress';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatNumber } from '@/utils/text';

import { ExtraTimeSheet } from './ExtraTimeSheet';
import { ParticipantRow } from './ParticipantRow';
import { useParticipantActions } from './useParticipantActions';
import { STAGE_LABELS } from '../../labels';

type Stage = Schemas['ProgressStage'];
type Participant = Schemas['Participant'];

const MAIN_STAGES: Stage[] = ['invited', 'started', 'completed'];
const OCCASIONAL_STAGES: Stage[] = ['expired', 'cancelled'];

interface ParticipantListProps {
  assignment: Schemas['AssignmentSummary'];
  group: Schemas['GroupProgress'] | undefined;
  initialStage: Stage | undefined;
}

export function ParticipantList({
  assignment,
  group,
  initialStage,
}: ParticipantListProps): ReactElement {
  const [stage, setStage] = useState(initialStage);
  const [search, setSearch] = useState('');
  const [menuParticipant, setMenuParticipant] = useState<Participant | null>(null);
  const [extraTimeParticipant, setExtraTimeParticipant] = useState<Participant | null>(null);
  const participantsQuery = useParticipants(assignment.id, {
    stage,
    groupId: group?.id,
    search: useDebouncedValue(search),
  });
  const listActions = useParticipantActions(assignment, setExtraTimeParticipant);
  const { itemCount, durationMin } = assignment.assessment;
  const { counts } = group ?? assignment;
  const stageOptions = [
    ...MAIN_STAGES,
    ...OCCASIONAL_STAGES.filter(value => counts[value] > 0),
  ].map(value => ({
    value,
    label: `${STAGE_LABELS[value]} ${formatNumber(counts[value])}`,
  }));

  return (
    <>
      <PagedList
        query={participantsQuery}
        items={participantsQuery.data}
        getKey={participant => participant.attemptId}
        renderRow={participant => (
          <ParticipantRow
            participant={participant}
            itemCount={itemCount}
            onPress={() => setMenuParticipant(participant)}
          />
        )}
        header={
          <>
            <SearchField label="Search people" value={search} onChange={setSearch} />
            <FilterChips
              options={[{ value: undefined, label: 'All' }, ...stageOptions]}
              value={stage}
              onChange={setStage}
            />
          </>
        }
        empty={
          <EmptyState
            icon="account-search-outline"
            tone="muted"
            title="Nobody here"
            message={
              stage || search
                ? 'Try another filter or a different name.'
                : 'People appear here once they are invited or have joined.'
            }
          />
        }
      />
      {menuParticipant && (
        <ActionSheet
          title={menuParticipant.fullName}
          actions={listActions(menuParticipant)}
          onClose={() => setMenuParticipant(null)}
        />
      )}
      {extraTimeParticipant && (
        <ExtraTimeSheet
          participant={extraTimeParticipant}
          durationMin={durationMin}
          onClose={() => setExtraTimeParticipant(null)}
        />
      )}
    </>
  );
}
