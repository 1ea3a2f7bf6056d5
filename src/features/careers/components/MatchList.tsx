import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState, FilterChips, PagedList, SearchField } from '@/components';
import { OccupationCredits } from '@/components/careers/OccupationCredits';
import { describeMatch, EDUCATION_LABELS } from '@/components/careers/careerLabels';
import { useCareerMatches } from '@/hooks/api/useCareers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { CareerRow } from './CareerRow';

type MatchFilter = 'all' | 'dismissed' | Schemas['EducationLevel'];

const EDUCATION_LEVELS = Object.keys(EDUCATION_LABELS) as Schemas['EducationLevel'][];
const FILTER_OPTIONS: { value: MatchFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...EDUCATION_LEVELS.map(level => ({ value: level, label: EDUCATION_LABELS[level] })),
  { value: 'dismissed', label: 'Hidden' },
];

export function MatchList({
  attemptId,
  candidateId,
}: {
  attemptId: string;
  candidateId: string;
}): ReactElement {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MatchFilter>('all');
  const query = useCareerMatches(attemptId, {
    search: useDebouncedValue(search),
    educationLevel: EDUCATION_LEVELS.find(level => level === filter),
    isDismissed: filter === 'dismissed',
  });

  function clearFilters(): void {
    setSearch('');
    setFilter('all');
  }

  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={match => match.id}
      renderRow={match => (
        <CareerRow
          career={match}
          caption={describeMatch(match)}
          candidateId={candidateId}
          attemptId={attemptId}
        />
      )}
      header={
        <>
          <SearchField label="Search careers" value={search} onChange={setSearch} />
          <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          <OccupationCredits occupations={query.data} />
        </>
      }
      empty={
        <EmptyState
          icon="briefcase-search-outline"
          title="No careers found"
          message={
            filter === 'dismissed'
              ? 'Careers marked “Not for me” are kept here.'
              : 'Only careers that fit these interests are listed. Try another word or education level.'
          }
          action={{ label: 'Show all matches', onPress: clearFilters }}
        />
      }
    />
  );
}
