import type { ReactElement } from 'react';

import { useVerifyMfa } from '@/hooks/api/useMfa';
import { useContinueLogin } from '@/hooks/useContinueLogin';
import { useRouteParams } from '@/hooks/useRouteParams';

import { AuthenticatorKey } from '../components/AuthenticatorKey';
import { RecoveryCodesStep } from '../components/RecoveryCodesStep';
import { SixDigitCodeStep } from '../components/SixDigitCodeStep';
import { StepIntro } from '../components/StepIntro';

export function MfaSetupScreen(): ReactElement {
  const { mfaToken, nextLinkPath } = useRouteParams<'MfaSetup'>();
  const continueLogin = useContinueLogin();
  const verifyMfa = useVerifyMfa();
  const login = verifyMfa.data;

  if (login) {
    return (
      <RecoveryCodesStep
        codes={login.recoveryCodes}
        onDone={() => continueLogin(login, nextLinkPath)}
      />
    );
  }
  return (
    <SixDigitCodeStep
      title="Two-step verification"
      submitLabel="Verify"
      submission={verifyMfa}
      onSubmit={(code, onError) => verifyMfa.mutate({ mfaToken, code }, { onError })}
    >
      <StepIntro
        icon="shield-key-outline"
        title="Protect your account"
        message="Scan this code with an authenticator app, then enter the 6 digits it shows."
      />
      <AuthenticatorKey mfaToken={mfaToken} />
    </SixDigitCodeStep>
  );
}
