import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages } from './useApiQuery';
import { usePreviewQuery } from './usePreviewQuery';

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

export function useJoinCodePreview(joinCode: string): Query<Schemas['JoinCodePreview']> {
  return usePreviewQuery(['/join-codes/preview', joinCode], api =>
    api.post('/join-codes/preview', { body: { joinCode } }),
  );
}

export function useJoinByCode(): Mutation<string, Schemas['JoinedAssignment']> {
  return useApiMutation((api, joinCode) => api.post('/join-codes/join', { body: { joinCode } }));
}

export function useIssueJoinCode(assignmentId: string): Mutation {
  const path = { assignment_id: assignmentId };
  return useApiMutation(api => api.post('/assignments/{assignment_id}/join-code', { path }), {
    successMessage: 'New join code created',
  });
}

export function useRevokeJoinCode(assignmentId: string): Mutation {
  const path = { assignment_id: assignmentId };
  return useApiMutation(api => api.delete('/assignments/{assignment_id}/join-code', { path }), {
    successMessage: 'Join code turned off',
  });
}
