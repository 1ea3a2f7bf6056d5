import type { Identity, Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, useApiPages } from './useApiQuery';

export function useUpdateProfile(): Mutation<Schemas['ProfileUpdate'], Identity> {
  return useApiMutation((api, body) => api.put('/me', { body }), {
    hasInlineError: true,
    successMessage: 'Your details were saved',
  });
}

export function useChangePassword(): Mutation<Schemas['PasswordChange']> {
  return useApiMutation((api, body) => api.put('/me/password', { body }), {
    hasInlineError: true,
    successMessage: 'Your password was changed',
  });
}

export function useDevices(): PagedQuery<Schemas['SignedInDevice']> {
  return useApiPages('/me/devices');
}

export function useSignOutDevice(): Mutation<string> {
  return useApiMutation(
    (api, deviceId) => api.delete('/me/devices/{device_id}', { path: { device_id: deviceId } }),
    { successMessage: 'The device was signed out' },
  );
}

export function useSignOutOtherDevices(): Mutation {
  return useApiMutation(api => api.delete('/me/devices'), {
    successMessage: 'Your other devices were signed out',
  });
}
