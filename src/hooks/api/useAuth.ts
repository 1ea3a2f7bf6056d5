import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

import { useBranding } from '../useBranding';
import { type LoginResult, useContinueLogin } from '../useContinueLogin';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { type Mutation, useApiMutation } from './useApiMutation';

/** A request that ends in a new session or in its MFA step. The screen shows its error. */
export function useLoginMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<LoginResult>,
  nextLinkPath?: string,
): Mutation<Variables> {
  const continueLogin = useContinueLogin();
  return useApiMutation(
    async (api, variables) => continueLogin(await sendRequest(api, variables), nextLinkPath),
    // The new session has its own cache, so the current one needs no refetch.
    { hasInlineError: true, isReadOnly: true },
  );
}

function useLoginContext(): { deviceName: string; institutionCode: string | null } {
  const { config, services } = useRuntime();
  // A store build knows its code before its brand has loaded.
  const institutionCode = useBranding().code || config.institutionCode;
  return { deviceName: services.deviceName, institutionCode };
}

export function useLogIn(nextLinkPath?: string): Mutation<Schemas['LoginRequest']> {
  const context = useLoginContext();
  return useLoginMutation(
    (api, values) => api.post('/auth/login', { body: { ...values, ...context } }),
    nextLinkPath,
  );
}

export function useStartRegistration(): Mutation<Schemas['RegistrationRequest']> {
  const { institutionCode } = useLoginContext();
  return useApiMutation(
    (api, { email, fullName }) =>
      api.post('/auth/register', { body: { email, fullName, institutionCode } }),
    { hasInlineError: true },
  );
}

export function useConfirmRegistration(
  nextLinkPath?: string,
): Mutation<Schemas['RegistrationConfirmation']> {
  const { deviceName } = useLoginContext();
  return useLoginMutation(
    (api, values) => api.post('/auth/register/confirm', { body: { ...values, deviceName } }),
    nextLinkPath,
  );
}

export function useRedeemInvitation(): Mutation<Schemas['InvitationRedemption']> {
  const { deviceName } = useLoginContext();
  return useLoginMutation((api, values) =>
    api.post('/invitations/redeem', { body: { ...values, deviceName } }),
  );
}

export function useRequestPasswordReset(): Mutation<Schemas['CodeMailRequest']> {
  const { institutionCode } = useLoginContext();
  return useApiMutation(
    (api, { email }) => api.post('/auth/password/forgot', { body: { email, institutionCode } }),
    { hasInlineError: true },
  );
}

/** Sets the new password, then signs in with it. */
export function useResetPassword(nextLinkPath?: string): Mutation<Schemas['PasswordReset']> {
  const context = useLoginContext();
  const toast = useToast();
  return useLoginMutation(async (api, body) => {
    await api.post('/auth/password/reset', { body });
    toast.showSuccess('Your password was changed');
    return api.post('/auth/login', {
      body: { email: body.email, password: body.newPassword, ...context },
    });
  }, nextLinkPath);
}
