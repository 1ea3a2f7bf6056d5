import type { ReactElement } from 'react';

import { DetailSkeleton, QueryFallback, Screen, ScrollBody, TabHeader } from '@/components';
import { useFinanceSummary } from '@/hooks/api/useFinance';

import { BalanceSummary } from '../components/BalanceSummary';
import { Ledger } from '../components/Ledger';

export function FinanceScreen(): ReactElement {
  const query = useFinanceSummary();
  const summary = query.data;
  return (
    <Screen
      header={
        <TabHeader title="Finance">
          <BalanceSummary summary={summary} />
        </TabHeader>
      }
    >
      {summary ? (
        <Ledger summary={summary} refetchSummary={query.refetch} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        </ScrollBody>
      )}
    </Screen>
  );
}
