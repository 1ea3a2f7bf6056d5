import type { ReactElement } from 'react';

import { describeError } from '@/api/describeError';
import { type ApiError, hasErrorCode, NetworkError } from '@/api/errors';
import { Banner, Card, Column, ErrorBanner, IconCircle, Row, Text } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCountdown } from '@/utils/countdown';

import { useCountdown } from '../useCountdown';

interface AuthErrorBannerProps {
  error: Error | null;
  onRetry?: () => void;
}

/** An ErrorBanner that counts a lockout down, and offers the way on where there is one. */
export function AuthErrorBanner({ error, onRetry }: AuthErrorBannerProps): ReactElement {
  const navigation = useStackNavigation();
  if (hasErrorCode(error, 'account_locked', 'rate_limited') && error.details.retryAfterSeconds) {
    return <LockoutCountdown error={error} />;
  }
  if (hasErrorCode(error, 'unauthenticated')) {
    return (
      <Banner
        tone="warning"
        message="This sign-in has expired."
        action={{ label: 'Start again', onPress: () => navigation.popToTop() }}
      />
    );
  }
  if (error instanceof NetworkError && onRetry) {
    return (
      <Banner
        tone="danger"
        message={describeError(error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return <ErrorBanner error={error} />;
}

function LockoutCountdown({ error }: { error: ApiError }): ReactElement {
  const remainingSeconds = useCountdown(Number(error.details.retryAfterSeconds));
  if (remainingSeconds === 0) {
    return <Banner tone="success" message="The wait is over. You can try again." />;
  }
  return (
    <Card>
      <Row>
        <IconCircle icon="lock-clock" tone="danger" />
        <Column isFilling>
          <Text aria-live="polite" variant="subtitle" color="danger">
            {error.code === 'account_locked'
              ? 'Locked after too many wrong codes'
              : 'Too many tries'}
          </Text>
          <Text color="muted" isTabular>
            Try again in {formatCountdown(remainingSeconds)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
