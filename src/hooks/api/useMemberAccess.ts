import { type Mutation, useApiMutation } from './useApiMutation';

export function useResendInvitation(): Mutation<string> {
  return useApiMutation(
    (api, membershipId) =>
      api.post('/memberships/{membership_id}/resend-invitation', {
        path: { membership_id: membershipId },
      }),
    { successMessage: 'Invitation sent again' },
  );
}

/** Ends a membership, or revokes its invitation. */
export function useDeactivateMember(): Mutation<string> {
  return useApiMutation(
    (api, membershipId) =>
      api.post('/memberships/{membership_id}/deactivate', {
        path: { membership_id: membershipId },
      }),
    { successMessage: 'Access removed' },
  );
}

export function useReactivateMember(): Mutation<string> {
  return useApiMutation(
    (api, membershipId) =>
      api.post('/memberships/{membership_id}/reactivate', {
        path: { membership_id: membershipId },
      }),
    { successMessage: 'Access restored' },
  );
}
