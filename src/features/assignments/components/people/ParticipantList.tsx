import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { ActionSheet, EmptyState, PagedList } from '@/components';
import type { PagedQuery } from '@/hooks/api/useApiQuery';

import { ExtraTimeSheet } from './ExtraTimeSheet';
import { ParticipantRow } from './ParticipantRow';
import { useParticipantActions } from './useParticipantActions';

type Participant = Schemas['Participant'];

interface ParticipantListProps {
  assignment: Schemas['AssignmentSummary'];
  query: PagedQuery<Participant>;
  isFiltered: boolean;
  header: ReactElement;
}

export function ParticipantList({
  assignment,
  query,
  isFiltered,
  header,
}: ParticipantListProps): ReactElement {
  const [menuParticipant, setMenuParticipant] = useState<Participant | null>(null);
  const [extraTimeParticipant, setExtraTimeParticipant] = useState<Participant | null>(null);
  const listActions = useParticipantActions(assignment, setExtraTimeParticipant);
  const { itemCount, durationMin } = assignment.assessment;

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        getKey={participant => participant.attemptId}
        renderRow={participant => (
          <ParticipantRow
            participant={participant}
            itemCount={itemCount}
            onPress={() => setMenuParticipant(participant)}
          />
        )}
        header={header}
        empty={
          <EmptyState
            icon="account-search-outline"
            tone="muted"
            title="Nobody here"
            message={
              isFiltered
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
