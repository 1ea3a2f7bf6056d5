import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, EqualRow } from '@/components';
import { useCancelPayment, useCollectPayment } from '@/hooks/api/usePayments';
import { useConfirm } from '@/hooks/useConfirm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToast } from '@/hooks/useToast';

/** The ways on from a payment that is pending or has failed. */
export function PayerActions({ payment }: { payment: Schemas['PaymentView'] }): ReactElement {
  const { id, status, attemptId, subscriptionId, seatCount } = payment;
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const collectPayment = useCollectPayment();
  const cancelPayment = useCancelPayment();

  function reopenCheckout(): void {
    if (attemptId) {
      navigation.replace('AttemptCheckout', { attemptId });
    } else {
      navigation.replace('InstitutionPurchase', { subscriptionId, missingSeatCount: seatCount });
    }
  }

  function checkPayment(): void {
    collectPayment.mutate(payment, {
      onSuccess: ({ isPayable }) => isPayable && toast.showError('The money is not confirmed yet.'),
    });
  }

  async function cancelOrder(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this order?',
      message:
        'If you already sent the money, keep the order. Money for a cancelled order is returned.',
      confirmLabel: 'Cancel the order',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelPayment.mutate(id);
    }
  }

  if (status === 'failed') {
    return <Button label="Try again" onPress={reopenCheckout} />;
  }
  return (
    <EqualRow>
      {attemptId ? (
        <Button label="Change method" variant="secondary" onPress={reopenCheckout} />
      ) : (
        <Button
          label="Cancel order"
          variant="dangerOutline"
          isBusy={cancelPayment.isPending}
          onPress={cancelOrder}
        />
      )}
      <Button label="Check payment" isBusy={collectPayment.isPending} onPress={checkPayment} />
    </EqualRow>
  );
}
