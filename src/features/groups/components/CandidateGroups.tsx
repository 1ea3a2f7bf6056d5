import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { ListCard, ListRow, Section } from '@/components';
import { GroupIcon } from '@/components/groups/GroupIcon';
import { GroupSheet } from '@/components/groups/GroupSheet';
import { useMoveCandidates } from '@/hooks/api/useCandidates';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function CandidateGroups({
  candidate,
}: {
  candidate: Schemas['CandidateDetail'];
}): ReactElement {
  const navigation = useStackNavigation();
  const moveCandidates = useMoveCandidates();
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  return (
    <Section
      title="Groups"
      action={{ label: 'Add to a group', onPress: () => setIsChoosingGroup(true) }}
    >
      <ListCard>
        {candidate.groups.length === 0 && <ListRow title="Not in a group" titleColor="muted" />}
        {candidate.groups.map(group => (
          <ListRow
            key={group.id}
            title={group.name}
            leading={<GroupIcon kind={group.kind} />}
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        ))}
      </ListCard>
      {isChoosingGroup && (
        <GroupSheet
          title="Add to a group"
          selectedIds={candidate.groups.map(group => group.id)}
          onSelect={group =>
            moveCandidates.mutate({ candidateIds: [candidate.id], targetGroupId: group.id })
          }
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
    </Section>
  );
}
