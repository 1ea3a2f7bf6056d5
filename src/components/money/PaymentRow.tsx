import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';

import { AmountWithBadge } from './AmountWithBadge';
import { describePurchase, getPayerName, getPaymentBadge, PAYMENT_METHODS } from './labels';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../lists/ListRow';

interface PaymentRowProps {
  payment: Schemas['PaymentView'];
  /** Set where the list holds the payments of other people. */
  showsPayer?: boolean;
  onPress(): void;
}

export function PaymentRow({ payment, showsPayer, onPress }: PaymentRowProps): ReactElement {
  const purchase = describePurchase(payment);
  return (
    <ListRow
      title={showsPayer ? getPayerName(payment) : purchase}
      subtitle={showsPayer ? `${purchase}\n${payment.reference}` : payment.reference}
      leading={<IconCircle icon={PAYMENT_METHODS[payment.method].icon} />}
      trailing={<AmountWithBadge money={payment} badge={getPaymentBadge(payment)} />}
      onPress={onPress}
    />
  );
}
