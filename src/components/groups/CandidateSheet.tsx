import { type ReactElement, useState } from 'react';

import { type Candidate, useCandidates } from '@/hooks/api/useCandidates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { PickerRow, type PickerSheetProps } from './PickerRow';
import { PickerSheet } from './PickerSheet';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { ListCard } from '../lists/ListCard';
import { QueryView } from '../states/QueryView';

/** Chooses among the invited and active candidates that the user may see. */
export function CandidateSheet(picker: PickerSheetProps<Candidate>): ReactElement {
  const [search, setSearch] = useState('');
  const query = useCandidates({ search: useDebouncedValue(search) });
  return (
    <PickerSheet picker={picker} searchLabel="Search candidates" onSearch={setSearch}>
      <QueryView
        query={query}
        empty={
          <Text color="muted" align="center">
            {search ? 'Nobody matches your search.' : 'There are no candidates to choose from yet.'}
          </Text>
        }
      >
        {candidates => (
          <ListCard>
            {candidates.map(candidate => (
              <PickerRow
                key={candidate.id}
                picker={picker}
                item={candidate}
                title={candidate.fullName}
                subtitle={candidate.email}
                leading={<Avatar name={candidate.fullName} size={36} />}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Text color="muted" align="center">
          Search by name or email to find the others.
        </Text>
      )}
    </PickerSheet>
  );
}
