import type { ReactElement, ReactNode } from 'react';

import { EmptyState, PagedList } from '@/components';
import {
  type InstitutionFilter,
  useInstitutionListings,
} from '@/hooks/api/useOperatorInstitutions';

import { InstitutionRow } from './InstitutionRow';

const EMPTY_MESSAGES: Record<InstitutionFilter | 'all', string> = {
  all: 'Institutions appear here as soon as they register.',
  pending: 'Nobody is waiting for approval.',
  active: 'Approve a pending institution to see it here.',
  suspended: 'No institution is suspended.',
  without_admin: 'Every institution has an administrator.',
};

interface InstitutionListProps {
  filter: InstitutionFilter | undefined;
  search?: string;
  header?: ReactNode;
}

export function InstitutionList({ filter, search, header }: InstitutionListProps): ReactElement {
  const query = useInstitutionListings(filter, search);
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={institution => institution.id}
      renderRow={institution => <InstitutionRow institution={institution} />}
      header={header}
      empty={
        <EmptyState
          icon="office-building-outline"
          title="No institutions"
          message={
            search
              ? 'Try another name, or the whole institution code.'
              : EMPTY_MESSAGES[filter ?? 'all']
          }
        />
      }
    />
  );
}
