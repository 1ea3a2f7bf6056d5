import type { ReactElement } from 'react';

import { Column, TextLink } from '@/components';
import { useVerifyMfa } from '@/hooks/api/useMfa';
import { useContinueLogin } from '@/hooks/useContinueLogin';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { SixDigitCodeStep } from '../components/SixDigitCodeStep';
import { StepIntro } from '../components/StepIntro';

export function MfaVerifyScreen(): ReactElement {
  const { mfaToken, nextLinkPath } = useRouteParams<'MfaVerify'>();
  const navigation = useStackNavigation();
  const continueLogin = useContinueLogin();
  const verifyMfa = useVerifyMfa();

  return (
    <SixDigitCodeStep
      title="Two-step verification"
      submitLabel="Verify"
      submission={verifyMfa}
      autoFocus
      alternative={
        <Column align="center">
          <TextLink
            label="Use a recovery code"
            onPress={() => navigation.navigate('MfaRecovery', { mfaToken, nextLinkPath })}
          />
        </Column>
      }
      onSubmit={(code, onError) =>
        verifyMfa.mutate(
          { mfaToken, code },
          { onError, onSuccess: login => continueLogin(login, nextLinkPath) },
        )
      }
    >
      <StepIntro
        icon="shield-key-outline"
        title="Enter your code"
        message="Open your authenticator app and enter the 6 digits it shows."
      />
    </SixDigitCodeStep>
  );
}
