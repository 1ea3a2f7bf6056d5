import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type MentorSession = Schemas['MentorSessionDetail'];

export interface MentorSessionFilter {
  view?: Schemas['MentorSessionView'];
  connectionId?: string;
}

export function useMentorSessions(filter: MentorSessionFilter): PagedQuery<MentorSession> {
  return useApiPages('/mentor-sessions', { query: filter, liveEvents: ['notification.created'] });
}

export function useMentorSession(sessionId: string | undefined): Query<MentorSession> {
  return useApiQuery('/mentor-sessions/{session_id}', {
    path: { session_id: sessionId ?? '' },
    isEnabled: sessionId !== undefined,
    liveEvents: ['notification.created'],
  });
}

/** With `rescheduledSessionId`, the request replaces that session. */
export function useRequestSession(
  mentorId: string,
  rescheduledSessionId: string | undefined,
): Mutation<Schemas['MentorSessionProposal'], MentorSession> {
  return useApiMutation(
    (api, proposal) =>
      rescheduledSessionId
        ? api.post('/mentor-sessions/{session_id}/reschedule', {
            path: { session_id: rescheduledSessionId },
            body: proposal,
          })
        : api.post('/mentor-sessions', { body: { ...proposal, mentorId } }),
    { successMessage: 'Request sent', hasInlineError: true },
  );
}

export function useAcceptSession(sessionId: string): Mutation<void, MentorSession> {
  return useApiMutation(
    api => api.post('/mentor-sessions/{session_id}/accept', { path: { session_id: sessionId } }),
    { successMessage: 'Session confirmed' },
  );
}

export function useCancelSession(sessionId: string): Mutation<void, MentorSession> {
  return useApiMutation(
    api => api.post('/mentor-sessions/{session_id}/cancel', { path: { session_id: sessionId } }),
    { successMessage: 'Session cancelled' },
  );
}

/** Takes the mentor's note. */
export function useCloseSession(
  sessionId: string,
  action: 'decline' | 'complete',
): Mutation<string, MentorSession> {
  return useApiMutation(
    (api, note) =>
      api.post(`/mentor-sessions/{session_id}/${action}`, {
        path: { session_id: sessionId },
        body: { note },
      }),
    { successMessage: action === 'decline' ? 'Request declined' : 'Session marked done' },
  );
}
