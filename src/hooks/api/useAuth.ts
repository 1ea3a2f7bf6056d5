import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';

export type LoginResult = Schemas['CompletedLogin'] | Schemas['MfaChallenge'];

export function useLogIn(): Mutation<Schemas['LoginRequest'], LoginResult> {
  return useApiMutation((api, body) => api.post('/auth/login', { body }), { hasInlineError: true });
}

export function useVerifyMfa(): Mutation<Schemas['MfaVerification'], Schemas['CompletedLogin']> {
  return useApiMutation((api, body) => api.post('/auth/mfa/verify', { body }), {
    hasInlineError: true,
  });
}
