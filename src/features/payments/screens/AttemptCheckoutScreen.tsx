import type { ReactElement } from 'react';

import { Banner, Card, DetailRow } from '@/components';
import { ProductHeading } from '@/components/money/ProductHeading';
import { TotalRow } from '@/components/money/TotalRow';
import { useAttemptCheckout } from '@/hooks/api/usePayments';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { CheckoutForm } from '../components/CheckoutForm';
import { OpenPaymentBanner } from '../components/OpenPaymentBanner';

export function AttemptCheckoutScreen(): ReactElement {
  const { attemptId } = useRouteParams<'AttemptCheckout'>();
  return (
    <CheckoutForm query={useAttemptCheckout(attemptId)} product={{ attemptId }}>
      {checkout => (
        <>
          <ProductHeading
            title={checkout.assessmentTitle}
            category={checkout.category}
            facts={[formatCount(checkout.itemCount, 'question'), `${checkout.durationMin} min`]}
          />
          <OpenPaymentBanner
            paymentId={checkout.openPaymentId}
            message="You already started this payment. Do not send the money twice."
          />
          {checkout.shortenedDurationMin !== null && (
            <Banner
              tone="warning"
              message={`This closes soon. You have only ${formatCount(checkout.shortenedDurationMin, 'minute')} to pay and finish.`}
            />
          )}
          <Card>
            <DetailRow label="Includes" value="One attempt and its report" />
            <DetailRow label="Finish by" value={formatDateTime(checkout.closesAt)} />
            <TotalRow label="Total" value={formatMoney(checkout.amount, checkout.currency)} />
          </Card>
        </>
      )}
    </CheckoutForm>
  );
}
