import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { createIdempotencyKey } from '@/utils/identifiers';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type Query, useApiQuery } from './useApiQuery';

export function useActionPlan(candidateId: string): Query<Schemas['ActionPlan']> {
  return useApiQuery('/candidates/{candidate_id}/plan', {
    path: { candidate_id: candidateId },
    liveEvents: ['notification.created'],
  });
}

/** Without `stepId`, creates one step however often the save is retried. */
export function useSavePlanStep(
  candidateId: string,
  stepId: string | undefined,
): Mutation<Schemas['PlanStepInput']> {
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useApiMutation(
    async (api, body) => {
      await (stepId
        ? api.put('/plan-steps/{step_id}', { path: { step_id: stepId }, body })
        : api.post('/candidates/{candidate_id}/plan-steps', {
            path: { candidate_id: candidateId },
            body: { ...body, idempotencyKey },
          }));
    },
    { successMessage: stepId ? 'Step saved' : 'Added to the action plan', hasInlineError: true },
  );
}

export function useSetStepCompletion(stepId: string): Mutation<boolean> {
  return useApiMutation(
    (api, isCompleted) =>
      api.put('/plan-steps/{step_id}/completion', {
        path: { step_id: stepId },
        body: { isCompleted },
      }),
    { successMessage: (_, isCompleted) => (isCompleted ? 'Step done' : 'Step reopened') },
  );
}

export function useDeletePlanStep(): Mutation<string> {
  return useApiMutation(
    (api, stepId) => api.delete('/plan-steps/{step_id}', { path: { step_id: stepId } }),
    {
      successMessage: 'Step deleted',
    },
  );
}
