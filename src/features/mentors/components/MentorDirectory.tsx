import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState, PagedList, SearchField } from '@/components';
import { NextSessionCard } from '@/components/mentoring/NextSessionCard';
import { useMentors, useMentorSuggestions } from '@/hooks/api/useMentors';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { MentorRow } from './MentorRow';
import { buildDirectoryEntries } from '../directorySections';

export function MentorDirectory({ header }: { header: ReactNode }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMentors(search);
  const { data: suggestions = [] } = useMentorSuggestions();
  return (
    <PagedList
      query={query}
      items={query.data && buildDirectoryEntries(query.data, search ? [] : suggestions)}
      getKey={({ mentor }) => mentor.id}
      getSectionTitle={search ? undefined : ({ section }) => section}
      renderRow={({ mentor, section }) => (
        <MentorRow mentor={mentor} isSuggested={section === 'Suggested for you'} />
      )}
      header={
        <>
          {header}
          <SearchField
            label="Search name, job or language"
            value={searchText}
            onChange={setSearchText}
          />
          {!search && <NextSessionCard />}
        </>
      }
      empty={
        search ? (
          <EmptyState
            icon="magnify"
            title="No mentor matches"
            message="Try a name, a job, a language or an interest."
          />
        ) : (
          <EmptyState
            icon="account-heart-outline"
            title="No mentors yet"
            message="Mentors appear here once they have set up their profile. Check back soon."
          />
        )
      }
    />
  );
}
