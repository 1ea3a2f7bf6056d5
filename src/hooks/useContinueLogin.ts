import type { Schemas } from '@/api/types';

import { useRuntime } from './useRuntime';
import { useStackNavigation } from './useStackNavigation';

export type LoginResult = Schemas['CompletedLogin'] | Schemas['MfaChallenge'];

const MFA_SCREENS = { mfa_required: 'MfaVerify', mfa_setup_required: 'MfaSetup' } as const;

/** Returns a function that starts the session of `result`, or opens the MFA step that it needs. */
export function useContinueLogin(): (result: LoginResult, nextLinkPath?: string) => Promise<void> {
  const { sessionManager } = useRuntime();
  const navigation = useStackNavigation();
  return async (result, nextLinkPath) => {
    if (result.status === 'authenticated') {
      await sessionManager.startSession(result, nextLinkPath);
    } else {
      navigation.navigate(MFA_SCREENS[result.status], { mfaToken: result.mfaToken, nextLinkPath });
    }
  };
}
