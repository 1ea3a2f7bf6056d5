import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ListCard, QueryView, Section } from '@/components';
import { ResultRow } from '@/components/reports/ResultRow';
import type { PagedQuery } from '@/hooks/api/useApiQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';

const PREVIEW_ROW_COUNT = 5;

interface GroupPeopleProps {
  query: PagedQuery<Schemas['ResultSummary']>;
  groupId: string;
  assessmentId: string;
}

export function GroupPeople({ query, ...ids }: GroupPeopleProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Section
      title="People"
      action={{ label: 'See all', onPress: () => navigation.navigate('GroupResults', ids) }}
    >
      <QueryView query={query} isSecondary>
        {results => (
          <ListCard>
            {results.slice(0, PREVIEW_ROW_COUNT).map(result => (
              <ResultRow key={result.attemptId} result={result} titleKind="candidate" />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
