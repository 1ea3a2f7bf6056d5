import type { ReactElement } from 'react';

import { ListCard, QueryView, Section } from '@/components';
import { ResultRow } from '@/components/reports/ResultRow';
import { type GroupReportIds, useGroupResults } from '@/hooks/api/useReports';
import { useStackNavigation } from '@/hooks/useStackNavigation';

const PREVIEW_ROW_COUNT = 5;

export function GroupPeople(ids: GroupReportIds): ReactElement {
  const navigation = useStackNavigation();
  const query = useGroupResults(ids);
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
