import { type ReactElement, type ReactNode, useState } from 'react';

import { Avatar, EmptyState, ListRow, PagedList, SearchField, SelectionMark } from '@/components';
import { type MentorLoad, useMentorLoads } from '@/hooks/api/useMentors';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { MentorLoadBar } from './MentorLoadBar';

interface MentorLoadListProps {
  header: ReactNode;
  /** Turns the rows into radio buttons. */
  isSelected?: (mentor: MentorLoad) => boolean;
  onPress(mentor: MentorLoad): void;
}

export function MentorLoadList({ header, isSelected, onPress }: MentorLoadListProps): ReactElement {
  const navigation = useStackNavigation();
  const [search, setSearch] = useState('');
  const query = useMentorLoads(useDebouncedValue(search));
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={mentor => mentor.id}
      header={
        <>
          {header}
          <SearchField label="Search mentors" value={search} onChange={setSearch} />
        </>
      }
      renderRow={mentor => (
        <ListRow
          title={mentor.fullName}
          subtitle={mentor.headline ?? 'No profile yet'}
          leading={<Avatar name={mentor.fullName} />}
          trailing={isSelected && <SelectionMark isChecked={isSelected(mentor)} />}
          selection={isSelected && { role: 'radio', isChecked: isSelected(mentor) }}
          onPress={() => onPress(mentor)}
        >
          <MentorLoadBar load={mentor} />
        </ListRow>
      )}
      empty={
        search ? (
          <EmptyState icon="magnify" title="No mentor matches" message="Try another name or job." />
        ) : (
          <EmptyState
            icon="account-heart-outline"
            title="No mentors yet"
            message="Invite a member of staff as a mentor. They appear here once they accept."
            action={{
              label: 'Invite a mentor',
              onPress: () => navigation.navigate('InviteStaff', { role: 'mentor' }),
            }}
          />
        )
      }
    />
  );
}
