import type { Schemas } from '@/api/types';
import { formatCount } from '@/utils/text';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';
import { usePreviewQuery } from './usePreviewQuery';

type AssignmentDetail = Schemas['AssignmentDetail'];
type EnrollmentChange = Schemas['EnrollmentChange'];

export function useAssignments(
  status: Schemas['AssignmentStatus'],
): PagedQuery<Schemas['AssignmentSummary']> {
  return useApiPages('/assignments', { query: { status }, liveEvents: ['attempt.state'] });
}

export function useAssignment(assignmentId: string): Query<AssignmentDetail> {
  return useApiQuery('/assignments/{assignment_id}', {
    path: { assignment_id: assignmentId },
    liveEvents: ['attempt.state', 'progress.updated'],
  });
}

export function useAssignableSubscriptions(): PagedQuery<Schemas['AssignableSubscription']> {
  return useApiPages('/assignable-subscriptions', {
    query: { limit: 100 },
    liveEvents: ['payment.updated'],
  });
}

export function useAssignmentPreview(
  body: Schemas['AssignmentTerms'],
): Query<Schemas['AssignmentPreview']> {
  return usePreviewQuery(['/assignments/preview', body], api =>
    api.post('/assignments/preview', { body }),
  );
}

export function useCreateAssignment(): Mutation<Schemas['AssignmentCreation'], AssignmentDetail> {
  return useApiMutation((api, body) => api.post('/assignments', { body }), {
    successMessage: 'Assignment created',
    hasInlineError: true,
  });
}

export function useAddAssignmentCandidates(
  assignmentId: string,
): Mutation<Schemas['AssignmentTargets'], EnrollmentChange> {
  const path = { assignment_id: assignmentId };
  return useApiMutation(
    (api, body) => api.post('/assignments/{assignment_id}/candidates', { path, body }),
    {
      successMessage: ({ attemptCount }) =>
        attemptCount > 0
          ? `${formatCount(attemptCount, 'candidate')} invited`
          : 'Everyone you chose is already in this assignment',
      hasInlineError: true,
    },
  );
}

export function useChangeClosingTime(
  assignmentId: string,
): Mutation<Schemas['ClosingTimeChange'], AssignmentDetail> {
  const path = { assignment_id: assignmentId };
  return useApiMutation((api, body) => api.patch('/assignments/{assignment_id}', { path, body }), {
    successMessage: 'Closing date changed',
    hasInlineError: true,
  });
}

export function useCancelUnusedAttempts(assignmentId: string): Mutation<void, EnrollmentChange> {
  const path = { assignment_id: assignmentId };
  return useApiMutation(api => api.post('/assignments/{assignment_id}/cancel-unused', { path }), {
    successMessage: ({ attemptCount }) => `${formatCount(attemptCount, 'invitation')} cancelled`,
  });
}

export function useCancelAttempt(): Mutation<string> {
  return useApiMutation(
    (api, attemptId) =>
      api.post('/attempts/{attempt_id}/cancel', { path: { attempt_id: attemptId } }),
    {
      successMessage: 'Invitation cancelled',
    },
  );
}

export function useSetExtraTime(attemptId: string): Mutation<Schemas['ExtraTimeChange']> {
  const path = { attempt_id: attemptId };
  return useApiMutation(
    (api, body) => api.put('/attempts/{attempt_id}/extra-time', { path, body }),
    {
      successMessage: 'Extra time saved',
      hasInlineError: true,
    },
  );
}
