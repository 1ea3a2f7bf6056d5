import type { ReactElement } from 'react';

import { Column, Text, TextLink } from '@/components';
import { formatCountdown } from '@/utils/countdown';

import { useCountdown } from '../useCountdown';
import { AuthErrorBanner } from './AuthErrorBanner';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  request: { submittedAt: number; error: Error | null };
  onResend(): void;
}

export function ResendCode({ request, onResend }: ResendCodeProps): ReactElement {
  return (
    <>
      <AuthErrorBanner error={request.error} />
      <Column gap="md" align="center">
        <Text variant="caption" color="muted" align="center">
          No mail yet? Look in your spam folder too.
        </Text>
        <ResendLink key={request.submittedAt} onPress={onResend} />
      </Column>
    </>
  );
}

function ResendLink({ onPress }: { onPress(): void }): ReactElement {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  return remainingSeconds === 0 ? (
    <TextLink label="Send a new code" onPress={onPress} />
  ) : (
    <Text variant="label" color="muted" isTabular>
      Send a new code in {formatCountdown(remainingSeconds)}
    </Text>
  );
}
