import { type ReactElement, useEffect } from 'react';

import { useCollectPayment, usePayment } from '@/hooks/api/usePayments';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRouteParams } from '@/hooks/useRouteParams';

import { PaymentStatusView } from '../components/PaymentStatusView';

const HANG_TIMEOUT_MS = 4000;

/** Follows a checkout: hands the payment to the billing service and shows how it ends. */
export function PaymentProgressScreen(): ReactElement {
  const query = usePayment(useRouteParams<'PaymentProgress'>().paymentId);
  const { mutate: collectPayment, isIdle, isPending } = useCollectPayment();
  const hasTimedOut = useDebouncedValue(isPending, HANG_TIMEOUT_MS);
  const payment = query.data;

  useEffect(() => {
    if (isIdle && payment?.isPayable) {
      collectPayment(payment);
    }
  }, [collectPayment, isIdle, payment]);

  const activeProgress = hasTimedOut ? 'hanging' : 'processing';
  return (
    <PaymentStatusView
      query={query}
      billingProgress={isIdle || isPending ? activeProgress : 'idle'}
      backKind="close"
    />
  );
}
