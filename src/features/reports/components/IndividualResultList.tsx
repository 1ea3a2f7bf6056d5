import { type ReactElement, useState } from 'react';

import { EmptyState, PagedList, SearchField } from '@/components';
import { ResultRow } from '@/components/reports/ResultRow';
import { useResults } from '@/hooks/api/useReports';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { type AssessmentChoice, AssessmentFilter } from './AssessmentFilter';

export function IndividualResultList(choice: AssessmentChoice): ReactElement {
  const [search, setSearch] = useState('');
  const query = useResults({
    assessmentId: choice.assessmentId,
    search: useDebouncedValue(search),
  });
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={result => result.attemptId}
      renderRow={result => <ResultRow result={result} titleKind="candidate" />}
      header={
        <>
          <AssessmentFilter {...choice} />
          <SearchField label="Search by name" value={search} onChange={setSearch} />
        </>
      }
      empty={
        <EmptyState
          icon="account-search-outline"
          title="Nobody found"
          message="Nobody with this name has finished this assessment."
          action={{ label: 'Show everyone', onPress: () => setSearch('') }}
        />
      }
    />
  );
}
