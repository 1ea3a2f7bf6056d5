import type { ReactElement } from 'react';

import { usePayment } from '@/hooks/api/usePayments';
import { useRouteParams } from '@/hooks/useRouteParams';

import { PaymentStatusView } from '../components/PaymentStatusView';

export function PaymentDetailScreen(): ReactElement {
  const { paymentId } = useRouteParams<'PaymentDetail'>();
  return <PaymentStatusView query={usePayment(paymentId)} billingProgress="idle" backKind="back" />;
}
