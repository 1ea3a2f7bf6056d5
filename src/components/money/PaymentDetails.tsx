import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { formatDate, formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { TotalRow } from './TotalRow';
import { describePurchase, getPayerName, PAYMENT_METHODS } from './labels';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';

type Payment = Schemas['PaymentView'];

/** The lines of a receipt, without those that do not apply to `payment`. */
export function listPaymentDetails(payment: Payment): { label: string; value: string }[] {
  const { createdAt, paidAt, refundedAt, periodEnd } = payment;
  const values = {
    For: describePurchase(payment),
    Payer: getPayerName(payment),
    Institution: payment.purpose === 'attempt' && payment.institutionName,
    Method: PAYMENT_METHODS[payment.method].label,
    Reference: payment.reference,
    Started: !paidAt && `${formatDate(createdAt)}, ${formatTime(createdAt)}`,
    'Paid on': paidAt && `${formatDate(paidAt)}, ${formatTime(paidAt)}`,
    'Valid until': !refundedAt && periodEnd && formatDate(parseISO(periodEnd)),
    'Refunded on': refundedAt && formatDate(refundedAt),
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function PaymentDetails({ payment }: { payment: Payment }): ReactElement {
  return (
    <Card>
      {listPaymentDetails(payment).map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      <TotalRow label="Total" value={formatMoney(payment.amount, payment.currency)} />
    </Card>
  );
}
