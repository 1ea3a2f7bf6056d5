import type { Schemas } from '@/api/types';

import { useRuntime } from '../useRuntime';
import { type Mutation, useApiMutation } from './useApiMutation';

export type CodeMatch =
  Schemas['InvitationCodeMatch'] | Schemas['InstitutionCodeMatch'] | Schemas['AssignmentCodeMatch'];

export function useLookUpCode(): Mutation<string, CodeMatch> {
  return useApiMutation((api, code) => api.post('/codes/lookup', { body: { code } }), {
    hasInlineError: true,
    isReadOnly: true,
  });
}

/** Makes the institution with this code the brand of the sign-in screen. */
export function useApplyInstitutionCode(): Mutation<string> {
  const { preferencesStore } = useRuntime();
  return useApiMutation(
    async (api, code) => {
      preferencesStore.setState({
        branding: await api.get('/branding/{code}', { path: { code } }),
      });
    },
    { hasInlineError: true, isReadOnly: true },
  );
}
