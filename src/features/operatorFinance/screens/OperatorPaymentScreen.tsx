import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  Badge,
  Button,
  Column,
  EqualRow,
  QueryBody,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { PaymentDetails } from '@/components/money/PaymentDetails';
import { getPayerName, getPaymentBadge } from '@/components/money/labels';
import { useOperatorPayment, useRefundPayment } from '@/hooks/api/useOperatorPayments';
import { useConfirm } from '@/hooks/useConfirm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatMoney } from '@/utils/money';

import { TransferSheet } from '../components/TransferSheet';

const REFUND_EFFECTS: Record<Schemas['PaymentPurpose'], string> = {
  attempt: 'The sale is reversed, and an unsubmitted attempt is cancelled.',
  seats: 'The seats are taken back.',
  year: 'The year is taken back.',
};

export function OperatorPaymentScreen(): ReactElement {
  const query = useOperatorPayment(useRouteParams<'OperatorPayment'>().paymentId);
  return (
    <Screen
      header={<ScreenHeader title="Payment" />}
      footer={query.data && <PaymentActions payment={query.data} />}
    >
      <QueryBody query={query}>
        {payment => (
          <>
            <Column gap="sm" align="center">
              <Text variant="figure" isTabular>
                {formatMoney(payment.amount, payment.currency)}
              </Text>
              <Badge {...getPaymentBadge(payment)} />
              {payment.externalRef ? (
                <Text variant="caption" color="muted" selectable>
                  Transaction {payment.externalRef}
                </Text>
              ) : null}
            </Column>
            <PaymentDetails payment={payment} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function PaymentActions({ payment }: { payment: Schemas['PaymentView'] }): ReactElement {
  const confirm = useConfirm();
  const refundPayment = useRefundPayment(payment.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmRefund(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Refund ${formatMoney(payment.amount, payment.currency)}?`,
      message: `${REFUND_EFFECTS[payment.purpose]} Then send the money to ${getPayerName(payment)} yourself. This cannot be undone.`,
      confirmLabel: 'Record the refund',
      isDestructive: true,
    });
    if (isConfirmed) {
      refundPayment.mutate();
    }
  }

  return (
    <>
      <EqualRow>
        <Button
          label={payment.isPayable ? 'Confirm payment' : 'Record money'}
          variant={payment.isPayable ? 'primary' : 'secondary'}
          onPress={() => setIsSheetOpen(true)}
        />
        {payment.status === 'succeeded' && (
          <Button
            label="Refund"
            variant="dangerOutline"
            isBusy={refundPayment.isPending}
            onPress={confirmRefund}
          />
        )}
      </EqualRow>
      {isSheetOpen && <TransferSheet payment={payment} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
