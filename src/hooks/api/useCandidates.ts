import type { ApiRequest, Schemas } from '@/api/types';
import { formatCount } from '@/utils/text';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type Candidate = Schemas['CandidateListItem'];
export type CandidateFilter = NonNullable<ApiRequest<'get', '/candidate-ids'>['query']>;

export function useCandidates(filter: CandidateFilter, isEnabled = true): PagedQuery<Candidate> {
  return useApiPages('/candidates', { query: filter, isEnabled, keepsPreviousData: true });
}

export function useCandidateCounts(filter: CandidateFilter): Query<Schemas['CandidateCounts']> {
  return useApiQuery('/candidate-counts', { query: filter, keepsPreviousData: true });
}

/** Loads the ID of every match, including those of pages that are not loaded. */
export function useLoadCandidateIds(): Mutation<CandidateFilter, Schemas['CandidateSelection']> {
  return useApiMutation((api, query) => api.get('/candidate-ids', { query }), { isReadOnly: true });
}

export function useCandidate(candidateId: string): Query<Schemas['CandidateDetail']> {
  return useApiQuery('/candidates/{candidate_id}', { path: { candidate_id: candidateId } });
}

export function useAddCandidate(): Mutation<
  Schemas['CandidateCreation'],
  Schemas['CandidateDetail']
> {
  return useApiMutation((api, body) => api.post('/candidates', { body }), {
    successMessage: candidate => `${candidate.fullName} added`,
    hasInlineError: true,
  });
}

export function useCorrectContact(candidateId: string): Mutation<Schemas['CandidateContact']> {
  return useApiMutation(
    (api, body) =>
      api.put('/candidates/{candidate_id}/contact', { path: { candidate_id: candidateId }, body }),
    { successMessage: 'Details saved', hasInlineError: true },
  );
}

export function useMoveCandidates(): Mutation<Schemas['CandidateMove']> {
  return useApiMutation((api, body) => api.post('/candidate-moves', { body }), {
    successMessage: (_, { candidateIds, sourceGroupId }) =>
      `${formatCount(candidateIds.length, 'candidate')} ${sourceGroupId ? 'moved' : 'added to the group'}`,
  });
}

export function useRemoveCandidates(): Mutation<{ groupId: string; candidateIds: string[] }> {
  return useApiMutation(
    (api, { groupId, candidateIds }) =>
      api.post('/groups/{group_id}/candidate-removals', {
        path: { group_id: groupId },
        body: { candidateIds },
      }),
    {
      successMessage: (_, { candidateIds }) =>
        `${formatCount(candidateIds.length, 'candidate')} removed from the group`,
    },
  );
}
