import { type ReactElement, useState } from 'react';

import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  TabHeader,
} from '@/components';
import { describeSessionHistory } from '@/components/mentoring/connectionText';
import { useMentorConnections } from '@/hooks/api/useMentorConnections';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function MenteesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [search, setSearch] = useState('');
  const query = useMentorConnections({ search: useDebouncedValue(search) });
  return (
    <Screen header={<TabHeader title="Candidates" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={connection => connection.id}
        header={<SearchField label="Search your candidates" value={search} onChange={setSearch} />}
        renderRow={connection => (
          <ListRow
            title={connection.candidate.fullName}
            subtitle={describeSessionHistory(connection)}
            leading={<Avatar name={connection.candidate.fullName} />}
            onPress={() =>
              navigation.navigate('Mentee', {
                connectionId: connection.id,
                candidateId: connection.candidate.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={search ? 'No candidate matches' : 'No candidates yet'}
            message="A candidate appears here when you accept their request or an administrator assigns them to you."
          />
        }
      />
    </Screen>
  );
}
