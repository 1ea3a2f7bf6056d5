import type { ReactElement } from 'react';

import { Button } from '@/components';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import type { AttemptSummary } from '@/hooks/api/useAttempts';
import { useIsOnline } from '@/hooks/useConnection';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { useAnswerQueue } from '../hooks/useAnswerQueue';
import { useQueueActions } from '../hooks/useQueueActions';

interface IntroActionProps {
  attempt: AttemptSummary;
  pendingPaymentId: string | undefined;
}

export function IntroAction({ attempt, pendingPaymentId }: IntroActionProps): ReactElement {
  const navigation = useStackNavigation();
  const { currency } = useInstitution();
  const isOnline = useIsOnline();
  const { submitAttempt } = useQueueActions(attempt.id);
  const queue = useAnswerQueue();
  const start = useApiMutation(() => queue.startAttempt(attempt.id));
  const params = { attemptId: attempt.id };

  function openPlayer(): void {
    navigation.replace('AttemptPlayer', params);
  }

  async function submitLate(): Promise<void> {
    if (await submitAttempt()) {
      openPlayer();
    }
  }

  if (attempt.canSubmitLate) {
    return <Button label="Submit late" onPress={submitLate} />;
  }
  switch (attempt.nextStep) {
    case 'await_opening':
      return (
        <Button
          label={`Opens ${formatDateTime(attempt.opensAt)}`}
          isDisabled
          onPress={openPlayer}
        />
      );
    case 'pay':
      return pendingPaymentId ? (
        <Button
          label="See your pending payment"
          icon="clock-outline"
          onPress={() => navigation.navigate('PaymentDetail', { paymentId: pendingPaymentId })}
        />
      ) : (
        <Button
          label={`Buy for ${formatMoney(attempt.amountDue ?? 0, currency)}`}
          onPress={() => navigation.navigate('AttemptCheckout', params)}
        />
      );
    case 'start':
      return (
        <Button
          label={isOnline ? 'Start test' : 'Connect to start'}
          isDisabled={!isOnline}
          isBusy={start.isPending}
          onPress={() => start.mutate(undefined, { onSuccess: openPlayer })}
        />
      );
    case 'resume':
      return <Button label="Continue test" onPress={openPlayer} />;
    case 'read_result':
      return (
        <Button
          label="See your result"
          onPress={() => navigation.replace('IndividualReport', params)}
        />
      );
    default:
      return <Button label="Back to assessments" variant="secondary" onPress={navigation.goBack} />;
  }
}
