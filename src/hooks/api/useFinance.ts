import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';
import { useServices } from '../useRuntime';

// A candidate's payment raises no event for the admins.
const SALES_REFRESH_OPTIONS = { liveEvents: ['notification.created'], isPolled: true } as const;

/** ISO dates in the institution's time zone, both included. */
export interface LedgerPeriod {
  fromDate: string;
  toDate: string;
}

export function useFinanceSummary(): Query<Schemas['FinanceSummary']> {
  return useApiQuery('/finance/summary', SALES_REFRESH_OPTIONS);
}

export function useEarnings(query: LedgerPeriod): Query<Schemas['Earnings']> {
  return useApiQuery('/finance/earnings', { query, ...SALES_REFRESH_OPTIONS });
}

export function useLedgerEntries(query: LedgerPeriod): PagedQuery<Schemas['LedgerEntryView']> {
  return useApiPages('/ledger-entries', { query, ...SALES_REFRESH_OPTIONS });
}

export function useExportLedger(): Mutation<LedgerPeriod> {
  const { sharing } = useServices();
  return useApiMutation(
    async (api, query) => {
      const content = await api.get('/ledger-entries/export', { query });
      const baseName = `Transactions ${query.fromDate} to ${query.toDate}`;
      await sharing.shareTextFile({ baseName, format: 'csv', content });
    },
    { isReadOnly: true },
  );
}

export function useWithdrawals(): PagedQuery<Schemas['WithdrawalView']> {
  return useApiPages('/withdrawals', { liveEvents: ['notification.created'] });
}

export function useRequestWithdrawal(): Mutation<
  Schemas['WithdrawalCreate'],
  Schemas['WithdrawalView']
> {
  return useApiMutation((api, body) => api.post('/withdrawals', { body }), {
    successMessage: 'Withdrawal requested',
    hasInlineError: true,
  });
}
