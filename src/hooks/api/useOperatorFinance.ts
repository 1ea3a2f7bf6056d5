import type { Schemas } from '@/api/types';

import { type Query, useApiQuery } from './useApiQuery';

export function useOperatorQueues(): Query<Schemas['OperatorQueues']> {
  return useApiQuery('/operator/finance/queues');
}
