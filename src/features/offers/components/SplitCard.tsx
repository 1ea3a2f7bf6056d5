import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Card,
  Column,
  DetailRow,
  QueryView,
  Skeleton,
  SkeletonBlock,
  StackedBar,
  Text,
} from '@/components';
import { TotalRow } from '@/components/money/TotalRow';
import { usePriceSplit } from '@/hooks/api/useOffers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type Currency, formatAmount, formatMoney } from '@/utils/money';

interface SplitCardProps {
  offer: Schemas['OfferDetail'];
  pricingModel: Schemas['PricingModel'];
  retailPrice: number | null;
}

export function SplitCard(props: SplitCardProps): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="subtitle" weight="bold">
        On each sale
      </Text>
      <SplitContent {...props} />
    </Card>
  );
}

function SplitContent({ offer, pricingModel, retailPrice }: SplitCardProps): ReactElement {
  const { currency, subscription } = offer;
  const hasSavedTerms =
    subscription?.pricingModel === pricingModel && subscription.retailPrice === retailPrice;
  const query = usePriceSplit(
    offer.id,
    pricingModel,
    useDebouncedValue(hasSavedTerms ? null : retailPrice),
  );

  if (retailPrice === null) {
    return (
      <Text color="muted">
        Enter a price of {formatMoney(offer.wholesaleCost, currency)} or more to see what you earn.
      </Text>
    );
  }
  if (hasSavedTerms && offer.split) {
    return <SplitRows split={offer.split} currency={currency} />;
  }
  return (
    <QueryView
      query={query}
      isSecondary
      skeleton={
        <Skeleton>
          <SkeletonBlock height={146} />
        </Skeleton>
      }
    >
      {split => <SplitRows split={split} currency={currency} />}
    </QueryView>
  );
}

function SplitRows({
  split,
  currency,
}: {
  split: Schemas['PriceSplit'];
  currency: Currency;
}): ReactElement {
  const { retailPrice, wholesaleOwed, prepaidCost, platformFee, institutionShare, loss } = split;
  const share = formatMoney(institutionShare, currency);
  return (
    <>
      <StackedBar
        label={`You earn ${share} of ${formatMoney(retailPrice, currency)}`}
        segments={[
          { value: institutionShare, color: 'success' },
          { value: wholesaleOwed, color: 'muted' },
          { value: platformFee, color: 'warning' },
        ]}
      />
      <Column gap="sm">
        <DetailRow label="Candidate pays" value={formatAmount(retailPrice, currency)} />
        <DetailRow
          label="Wholesale cost"
          value={wholesaleOwed ? formatAmount(-wholesaleOwed, currency) : 'Prepaid'}
        />
        <DetailRow
          label={`Platform fee (${split.feePercent}%)`}
          value={formatAmount(-platformFee, currency)}
        />
      </Column>
      <TotalRow
        label="You earn"
        value={share}
        valueColor={institutionShare < 0 ? 'danger' : 'success'}
      />
      {loss > 0 && (
        <Banner
          tone="warning"
          message={`${prepaidCost ? 'Counting the seat, you' : 'You'} lose ${formatMoney(loss, currency)} on each sale. You break even at ${formatMoney(split.breakEvenPrice, currency)}.`}
        />
      )}
    </>
  );
}
