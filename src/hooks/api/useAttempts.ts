import type { Schemas } from '@/api/types';
import { formatCount } from '@/utils/text';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type AttemptSummary = Schemas['AttemptSummary'];

export function useOwnAttempts(): PagedQuery<AttemptSummary> {
  return useApiPages('/attempts', { liveEvents: ['notification.created', 'payment.updated'] });
}

export function useAttempt(attemptId: string): Query<AttemptSummary> {
  return useApiQuery('/attempts/{attempt_id}', {
    path: { attempt_id: attemptId },
    liveEvents: ['notification.created', 'payment.updated'],
  });
}

export function useLateSubmissions(
  state: 'submitted' | 'scored',
  assignmentId?: string,
): PagedQuery<AttemptSummary> {
  return useApiPages('/attempts', {
    query: { isSyncedLate: true, state: [state], assignmentId },
    liveEvents: ['attempt.state'],
  });
}

export function useAcceptLateSubmission(): Mutation<string> {
  return useApiMutation(
    (api, attemptId) =>
      api.post('/attempts/{attempt_id}/accept', { path: { attempt_id: attemptId } }),
    { successMessage: 'Accepted and scored.' },
  );
}

export function useAcceptAllLateSubmissions(): Mutation<
  Schemas['LateSubmissionFilter'],
  Schemas['AcceptedSubmissions']
> {
  return useApiMutation((api, body) => api.post('/late-submissions/accept', { body }), {
    successMessage: ({ acceptedCount }) =>
      `${formatCount(acceptedCount, 'submission')} accepted and scored.`,
  });
}

export function useRestartAttempt(): Mutation<string> {
  return useApiMutation(
    (api, attemptId) =>
      api.post('/attempts/{attempt_id}/restart', { path: { attempt_id: attemptId } }),
    { successMessage: 'Restarted. The candidate has the full time again.' },
  );
}
