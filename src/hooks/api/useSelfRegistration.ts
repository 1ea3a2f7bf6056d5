import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, useApiPages } from './useApiQuery';

export function useAvailableAssignments(): PagedQuery<Schemas['AvailableAssignment']> {
  return useApiPages('/available-assignments', { liveEvents: ['notification.created'] });
}

export function useJoinAssignment(): Mutation<string, Schemas['JoinedAssignment']> {
  return useApiMutation((api, assignmentId) =>
    api.post('/available-assignments/{assignment_id}/join', {
      path: { assignment_id: assignmentId },
    }),
  );
}
