import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useRecoverMfa } from '@/hooks/api/useMfa';
import { useContinueLogin } from '@/hooks/useContinueLogin';
import { useRouteParams } from '@/hooks/useRouteParams';

import { TextCodeStep } from '../components/TextCodeStep';

export function MfaRecoveryScreen(): ReactElement {
  const { mfaToken, nextLinkPath } = useRouteParams<'MfaRecovery'>();
  const continueLogin = useContinueLogin();
  const recoverMfa = useRecoverMfa();

  return (
    <TextCodeStep
      title="Two-step verification"
      intro={{
        icon: 'lifebuoy',
        title: 'Lost your authenticator?',
        message:
          'Enter one of the recovery codes you saved. You will set up a new authenticator, and your other devices will be signed out.',
      }}
      fieldLabel="Recovery code"
      submission={recoverMfa}
      onSubmit={code =>
        recoverMfa.mutate(
          { mfaToken, code },
          { onSuccess: challenge => continueLogin(challenge, nextLinkPath) },
        )
      }
    >
      <Banner
        tone="muted"
        message="No recovery code? A colleague can ask support to reset your two-step verification."
      />
    </TextCodeStep>
  );
}
