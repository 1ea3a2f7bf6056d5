import type { Schemas } from '@/api/types';

import { useRuntime } from '../useRuntime';
import { type Mutation, useApiMutation } from './useApiMutation';

// The steps of a challenge use the public client, also during a switch of membership: a challenge
// that has expired answers 401, which must not end the current session.
const CHALLENGE_OPTIONS = { hasInlineError: true, isReadOnly: true };

export function useStartMfaSetup(): Mutation<Schemas['MfaSetupRequest'], Schemas['MfaSetup']> {
  const { publicApi } = useRuntime();
  return useApiMutation(
    (_api, body) => publicApi.post('/auth/mfa/setup', { body }),
    CHALLENGE_OPTIONS,
  );
}

export function useVerifyMfa(): Mutation<Schemas['MfaVerification'], Schemas['VerifiedLogin']> {
  const { publicApi } = useRuntime();
  return useApiMutation(
    (_api, body) => publicApi.post('/auth/mfa/verify', { body }),
    CHALLENGE_OPTIONS,
  );
}

export function useRecoverMfa(): Mutation<Schemas['MfaVerification'], Schemas['MfaChallenge']> {
  const { publicApi } = useRuntime();
  return useApiMutation(
    (_api, body) => publicApi.post('/auth/mfa/recover', { body }),
    CHALLENGE_OPTIONS,
  );
}

export function useResetMfa(): Mutation<Schemas['MfaResetRequest']> {
  return useApiMutation((api, body) => api.post('/operator/mfa-resets', { body }), {
    hasInlineError: true,
    successMessage: 'Two-step verification was reset',
  });
}
