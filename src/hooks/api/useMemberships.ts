import type { Schemas } from '@/api/types';

import { useContinueLogin } from '../useContinueLogin';
import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, useApiPages } from './useApiQuery';
import { useLoginMutation } from './useAuth';

export type OwnMembership = Schemas['OwnMembership'];

export function useOwnMemberships(): PagedQuery<OwnMembership> {
  return useApiPages('/me/memberships');
}

/** Replaces the app's session, after MFA if the role needs it, and then opens `linkPath`. */
export function useSwitchMembership(): Mutation<
  Schemas['MembershipSwitch'] & { linkPath?: string }
> {
  const continueLogin = useContinueLogin();
  return useApiMutation(
    async (api, { membershipId, linkPath }) =>
      continueLogin(await api.post('/auth/switch', { body: { membershipId } }), linkPath),
    { isReadOnly: true },
  );
}

/** Accepts the invitation with this membership ID, and switches to it. */
export function useAcceptInvitation(): Mutation<string> {
  return useLoginMutation(async (api, membershipId) => {
    const body = await api.post('/me/memberships/{membership_id}/accept', {
      path: { membership_id: membershipId },
    });
    return api.post('/auth/switch', { body });
  });
}

/** Joins the institution with this code as a candidate, and switches to it. */
export function useJoinInstitution(): Mutation<string> {
  return useLoginMutation(async (api, institutionCode) => {
    const body = await api.post('/me/memberships', { body: { institutionCode } });
    return api.post('/auth/switch', { body });
  });
}
