import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export function useOperatorQueues(): Query<Schemas['OperatorQueues']> {
  return useApiQuery('/operator/finance/queues', { isPolled: true });
}

/** `month` is as in "2027-03". */
export function useMonthlySummaries(month: string): PagedQuery<Schemas['MonthlySummary']> {
  return useApiPages('/operator/finance/monthly-summaries', { query: { month } });
}

export function useCurrencySettings(): PagedQuery<Schemas['CurrencyUsage']> {
  return useApiPages('/operator/currencies');
}

export function useSaveCurrencySetting(): Mutation<
  Schemas['CurrencySettingInput'] & { currency: string }
> {
  return useApiMutation(
    (api, { currency, ...body }) =>
      api.put('/operator/currencies/{currency}', { path: { currency }, body }),
    { successMessage: 'Currency saved' },
  );
}
