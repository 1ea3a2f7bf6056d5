import { type ReactElement, useState } from 'react';

import { FilterChips, Screen, SearchField, TabHeader } from '@/components';
import type { InstitutionFilter } from '@/hooks/api/useOperatorInstitutions';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { InstitutionList } from '../components/InstitutionList';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'pending', label: 'Pending' },
  { value: 'active', label: 'Active' },
  { value: 'suspended', label: 'Suspended' },
  { value: 'without_admin', label: 'No admin' },
] as const;

export function InstitutionsScreen(): ReactElement {
  const [filter, setFilter] = useState<InstitutionFilter>();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  return (
    <Screen header={<TabHeader title="Institutions" />}>
      <InstitutionList
        filter={filter}
        search={debouncedSearch}
        header={
          <>
            <SearchField label="Search by name or code" value={search} onChange={setSearch} />
            <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
          </>
        }
      />
    </Screen>
  );
}
