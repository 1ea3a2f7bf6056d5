import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

import type { ItemAnswer } from './localAttempt';

/** The requests that the queue sends. */
export interface AttemptApi {
  startAttempt(attemptId: string): Promise<Schemas['StartedAttempt']>;
  fetchContent(attemptId: string): Promise<Schemas['StartedAttempt']>;
  saveAnswers(attemptId: string, answers: ItemAnswer[]): Promise<void>;
  submitAttempt(attemptId: string, answers: ItemAnswer[]): Promise<Schemas['SubmissionReceipt']>;
}

export function createAttemptApi(api: ApiClient): AttemptApi {
  return {
    startAttempt: attemptId =>
      api.post('/attempts/{attempt_id}/start', { path: { attempt_id: attemptId } }),
    fetchContent: attemptId =>
      api.get('/attempts/{attempt_id}/content', { path: { attempt_id: attemptId } }),
    saveAnswers: (attemptId, answers) =>
      api.put('/attempts/{attempt_id}/answers', { path: { attempt_id: attemptId }, body: answers }),
    submitAttempt: (attemptId, answers) =>
      api.post('/attempts/{attempt_id}/submit', {
        path: { attempt_id: attemptId },
        body: { answers },
      }),
  };
}
