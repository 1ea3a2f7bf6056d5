import type { ReactElement } from 'react';

import { Column, EmptyState, PagedList, Screen, Section, TabHeader } from '@/components';
import { ResultRow } from '@/components/reports/ResultRow';
import { useActionPlan } from '@/hooks/api/usePlans';
import { usePrefetchedResults, useResults } from '@/hooks/api/useReports';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useViewedCandidate } from '@/hooks/useViewedCandidate';

import { NextSteps } from '../components/NextSteps';

export function ResultsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const query = useResults();
  const results = query.data;
  const planSteps = useActionPlan(useViewedCandidate().candidateId).data?.steps ?? [];
  usePrefetchedResults(results);
  return (
    <Screen header={<TabHeader title="Results" />}>
      <PagedList
        query={query}
        items={results}
        getKey={result => result.attemptId}
        renderRow={result => <ResultRow result={result} />}
        header={
          results?.length ? (
            <Column gap="lg">
              <NextSteps
                steps={planSteps}
                interestAttemptId={results.find(result => result.isInterestProfile)?.attemptId}
              />
              <Section title="Your reports" />
            </Column>
          ) : null
        }
        empty={
          <EmptyState
            icon="chart-box-outline"
            title="No results yet."
            message="Finish an assessment, and your report appears here straight away."
            action={{ label: 'See my assessments', onPress: () => openTab('Assessments') }}
            secondaryAction={{
              label: 'Open my action plan',
              onPress: () => navigation.navigate('ActionPlan'),
            }}
          />
        }
      />
    </Screen>
  );
}
