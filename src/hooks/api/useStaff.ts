import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type StaffMember = Schemas['StaffMember'];
export type StaffAccess = Required<Schemas['StaffAccess']>;

export function useStaff(search: string): PagedQuery<StaffMember> {
  return useApiPages('/staff', { query: { search }, keepsPreviousData: true });
}

export function useStaffMember(membershipId: string): Query<StaffMember> {
  return useApiQuery('/staff/{membership_id}', { path: { membership_id: membershipId } });
}

export function useInviteStaffMember(): Mutation<Schemas['StaffInvitation'], StaffMember> {
  return useApiMutation((api, body) => api.post('/staff', { body }), {
    successMessage: member => `${member.fullName} is invited`,
    hasInlineError: true,
  });
}

export function useChangeStaffAccess(membershipId: string): Mutation<StaffAccess, StaffMember> {
  return useApiMutation(
    (api, body) =>
      api.put('/staff/{membership_id}/access', { path: { membership_id: membershipId }, body }),
    { successMessage: 'Access updated', hasInlineError: true },
  );
}
