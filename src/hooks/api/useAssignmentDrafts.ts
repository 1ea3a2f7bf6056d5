import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { createQueryKey, type Query } from './useApiQuery';
import { useApi } from '../useSession';

const ADDITION_ROUTE = '/assignments/{assignment_id}/addition-draft';
// A form reads its initial values once, so it must not get them from a stale cache.
const READ_OPTIONS = { gcTime: 0, meta: { isMemoryOnly: true } };
const SAVE_OPTIONS = { successMessage: 'Draft saved. You can finish it from Home.' };
const DELETE_OPTIONS = { successMessage: 'Draft deleted' };

export function useAssignmentDraft(idempotencyKey: string): Query<Schemas['DraftContent']> {
  const api = useApi();
  const path = { idempotency_key: idempotencyKey };
  return useQuery({
    queryKey: createQueryKey('/assignment-drafts/{idempotency_key}', { path }),
    queryFn: () => api.get('/assignment-drafts/{idempotency_key}', { path }),
    ...READ_OPTIONS,
  });
}

export function useSaveAssignmentDraft(): Mutation<Schemas['AssignmentCreation']> {
  return useApiMutation((api, body) => api.put('/assignment-drafts', { body }), SAVE_OPTIONS);
}

export function useDeleteAssignmentDraft(idempotencyKey: string): Mutation {
  const path = { idempotency_key: idempotencyKey };
  return useApiMutation(
    api => api.delete('/assignment-drafts/{idempotency_key}', { path }),
    DELETE_OPTIONS,
  );
}

/** The candidates that wait to be added to an assignment. Empty when there is no draft. */
export function useAdditionDraft(assignmentId: string): Query<Schemas['DraftTargets']> {
  const api = useApi();
  const path = { assignment_id: assignmentId };
  return useQuery({
    queryKey: createQueryKey(ADDITION_ROUTE, { path }),
    queryFn: () => api.get(ADDITION_ROUTE, { path }),
    ...READ_OPTIONS,
  });
}

export function useSaveAdditionDraft(assignmentId: string): Mutation<Schemas['DraftTargets']> {
  const path = { assignment_id: assignmentId };
  return useApiMutation((api, body) => api.put(ADDITION_ROUTE, { path, body }), SAVE_OPTIONS);
}

export function useDeleteAdditionDraft(assignmentId: string): Mutation {
  const path = { assignment_id: assignmentId };
  return useApiMutation(api => api.delete(ADDITION_ROUTE, { path }), DELETE_OPTIONS);
}
