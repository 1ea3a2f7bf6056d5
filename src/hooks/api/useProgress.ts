import type { ApiRequest, Schemas } from '@/api/types';

import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

const PROGRESS_EVENTS = ['progress.updated', 'attempt.state'] as const;

type ParticipantFilter = ApiRequest<'get', '/assignments/{assignment_id}/participants'>['query'];

export function useLiveProgress(assignmentId: string): Query<Schemas['LiveProgress']> {
  return useApiQuery('/assignments/{assignment_id}/progress', {
    path: { assignment_id: assignmentId },
    liveEvents: PROGRESS_EVENTS,
  });
}

export function useParticipants(
  assignmentId: string,
  filter: ParticipantFilter,
): PagedQuery<Schemas['Participant']> {
  return useApiPages('/assignments/{assignment_id}/participants', {
    path: { assignment_id: assignmentId },
    query: filter,
    liveEvents: PROGRESS_EVENTS,
    keepsPreviousData: true,
  });
}
