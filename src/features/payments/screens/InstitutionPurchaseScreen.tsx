import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';

import { Card, DetailRow } from '@/components';
import { ProductHeading } from '@/components/money/ProductHeading';
import { TotalRow } from '@/components/money/TotalRow';
import { describeAllowance } from '@/components/money/subscriptionLabels';
import { usePurchaseCheckout } from '@/hooks/api/usePayments';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { parseSeatCount } from '@/utils/seats';

import { CheckoutForm } from '../components/CheckoutForm';
import { OpenPaymentBanner } from '../components/OpenPaymentBanner';
import { SeatCountField } from '../components/SeatCountField';

const DEFAULT_SEAT_COUNT = 50;

export function InstitutionPurchaseScreen(): ReactElement {
  const { subscriptionId, missingSeatCount } = useRouteParams<'InstitutionPurchase'>();
  const [seatCountText, setSeatCountText] = useState(
    String(missingSeatCount || DEFAULT_SEAT_COUNT),
  );
  const seatCount = parseSeatCount(seatCountText);
  const query = usePurchaseCheckout(subscriptionId, seatCount ?? DEFAULT_SEAT_COUNT);
  const isPriced = seatCount !== null && !query.isPlaceholderData;

  return (
    <CheckoutForm query={query} product={isPriced ? { subscriptionId, seatCount } : null}>
      {({ offer, subscription, openPaymentId, periodEnd, amount }) => (
        <>
          <ProductHeading
            title={offer.title}
            category={offer.category}
            facts={[offer.category, describeAllowance(subscription).label]}
          />
          <OpenPaymentBanner
            paymentId={openPaymentId}
            message="An earlier order is waiting for payment. Pay or cancel it first."
          />
          {!periodEnd && <SeatCountField text={seatCountText} onChange={setSeatCountText} />}
          <Card>
            {periodEnd ? (
              <>
                <DetailRow label="One year" value="Unlimited candidates" />
                <DetailRow label="Valid until" value={formatDate(parseISO(periodEnd))} />
              </>
            ) : (
              <>
                <DetailRow
                  label="Price per seat"
                  value={formatMoney(offer.wholesaleCost, offer.currency)}
                />
                <DetailRow label="Seats expire" value="Never" />
              </>
            )}
            <TotalRow label="Total" value={isPriced ? formatMoney(amount, offer.currency) : '—'} />
          </Card>
        </>
      )}
    </CheckoutForm>
  );
}
