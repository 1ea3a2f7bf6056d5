import { type ReactElement, useState } from 'react';

import {
  Button,
  CODE_LENGTH,
  CodeInput,
  Column,
  ErrorBanner,
  IconCircle,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '@/components';
import { useVerifyMfa } from '@/hooks/api/useAuth';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useRuntime } from '@/hooks/useRuntime';

export function MfaVerifyScreen(): ReactElement {
  const { mfaToken } = useRouteParams<'MfaVerify'>();
  const { sessionManager } = useRuntime();
  const verifyMfa = useVerifyMfa();
  const [code, setCode] = useState('');

  function submitCode(enteredCode: string): void {
    verifyMfa.mutate(
      { mfaToken, code: enteredCode },
      { onSuccess: sessionManager.startSession, onError: () => setCode('') },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Two-step verification" />}
      footer={
        <Button
          label="Verify"
          isBusy={verifyMfa.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScrollBody>
        <Column gap="sm" align="center">
          <IconCircle icon="shield-key-outline" size={56} />
          <Text role="heading" variant="heading">
            Enter your code
          </Text>
          <Text color="muted" align="center">
            Open your authenticator app and enter the 6 digits it shows.
          </Text>
        </Column>
        <CodeInput autoFocus value={code} onChange={setCode} onComplete={submitCode} />
        <ErrorBanner error={verifyMfa.error} />
      </ScrollBody>
    </Screen>
  );
}
