import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type InstitutionFilter = Schemas['InstitutionFilter'];
export type InstitutionListing = Schemas['InstitutionListing'];
export type InstitutionReview = Schemas['InstitutionReview'];

export function useInstitutionListings(
  filter: InstitutionFilter | undefined,
  search?: string,
): PagedQuery<InstitutionListing> {
  return useApiPages('/operator/institutions', {
    query: { filter, search },
    liveEvents: ['notification.created'],
    keepsPreviousData: true,
  });
}

export function useInstitutionReview(institutionId: string): Query<InstitutionReview> {
  const path = { institution_id: institutionId };
  return useApiQuery('/operator/institutions/{institution_id}', { path });
}

export function useApproveInstitution(institutionId: string): Mutation {
  const path = { institution_id: institutionId };
  return useApiMutation(
    api => api.post('/operator/institutions/{institution_id}/approve', { path }),
    { successMessage: 'Institution approved' },
  );
}

export function useSuspendInstitution(
  institutionId: string,
): Mutation<Schemas['InstitutionSuspension']> {
  const path = { institution_id: institutionId };
  return useApiMutation(
    (api, body) => api.post('/operator/institutions/{institution_id}/suspend', { path, body }),
    { successMessage: 'Institution suspended', hasInlineError: true },
  );
}

export function useReinstateInstitution(institutionId: string): Mutation {
  const path = { institution_id: institutionId };
  return useApiMutation(
    api => api.post('/operator/institutions/{institution_id}/reinstate', { path }),
    { successMessage: 'Institution reinstated' },
  );
}

export function useAppointAdmin(institutionId: string): Mutation<Schemas['StaffContact']> {
  const path = { institution_id: institutionId };
  return useApiMutation(
    (api, body) => api.post('/operator/institutions/{institution_id}/admins', { path, body }),
    { successMessage: 'Administrator appointed', hasInlineError: true },
  );
}
