import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { createQueryKey, type Query } from './useApiQuery';
import { useApi } from '../useSession';

export function useAssignmentDraft(idempotencyKey: string): Query<Schemas['DraftContent']> {
  const api = useApi();
  const path = { idempotency_key: idempotencyKey };
  return useQuery({
    queryKey: createQueryKey('/assignment-drafts/{idempotency_key}', { path }),
    queryFn: () => api.get('/assignment-drafts/{idempotency_key}', { path }),
    // A form reads its initial values once, so it must not get them from a stale cache.
    gcTime: 0,
  });
}

export function useSaveAssignmentDraft(): Mutation<Schemas['AssignmentCreation']> {
  return useApiMutation((api, body) => api.put('/assignment-drafts', { body }), {
    successMessage: 'Draft saved. You can finish it from Home.',
  });
}

export function useDeleteAssignmentDraft(idempotencyKey: string): Mutation {
  const path = { idempotency_key: idempotencyKey };
  return useApiMutation(api => api.delete('/assignment-drafts/{idempotency_key}', { path }), {
    successMessage: 'Draft deleted',
  });
}
