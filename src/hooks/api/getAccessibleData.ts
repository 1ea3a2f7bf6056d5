import { hasErrorCode } from '@/api/errors';

import type { Query } from './useApiQuery';

/** A query's data, except the cached copy of something that the server now refuses. */
export function getAccessibleData<Data>(query: Query<Data>): Data | undefined {
  return hasErrorCode(query.error, 'forbidden', 'not_found') ? undefined : query.data;
}
