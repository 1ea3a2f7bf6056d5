import type { ApiRequest, Schemas } from '@/api/types';
import type { StackParams } from '@/types/navigation';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

interface CareerChoiceChange {
  career: Schemas['CareerSummary'];
  choice: Schemas['CareerChoiceKind'] | null;
}

export function useCareerMatches(
  attemptId: string,
  filter: ApiRequest<'get', '/attempts/{attempt_id}/career-matches'>['query'],
): PagedQuery<Schemas['CareerMatch']> {
  return useApiPages('/attempts/{attempt_id}/career-matches', {
    path: { attempt_id: attemptId },
    query: filter,
    keepsPreviousData: true,
  });
}

export function useCareer({
  candidateId,
  occupationId,
  attemptId,
}: StackParams['Career']): Query<Schemas['CareerDetail']> {
  return useApiQuery('/candidates/{candidate_id}/careers/{occupation_id}', {
    path: { candidate_id: candidateId, occupation_id: occupationId },
    query: { attemptId },
  });
}

export function useSavedCareers(candidateId: string): PagedQuery<Schemas['CareerSummary']> {
  return useApiPages('/candidates/{candidate_id}/saved-careers', {
    path: { candidate_id: candidateId },
  });
}

export function useSetCareerChoice(): Mutation<CareerChoiceChange> {
  return useApiMutation(
    (api, { career, choice }) =>
      api.put('/careers/{occupation_id}/choice', {
        path: { occupation_id: career.id },
        body: { choice },
      }),
    { successMessage: (_, change) => describeChoiceChange(change) },
  );
}

function describeChoiceChange({ career, choice }: CareerChoiceChange): string {
  if (choice) {
    return choice === 'saved' ? 'Career saved' : 'Hidden from your matches';
  }
  return career.choice === 'saved' ? 'Removed from saved careers' : 'Back in your matches';
}
