import type { Schemas } from '@/api/types';

import { type Query, useApiQuery } from './useApiQuery';

export function useFinanceSummary({ isEnabled = true } = {}): Query<Schemas['FinanceSummary']> {
  return useApiQuery('/finance/summary', { isEnabled });
}
