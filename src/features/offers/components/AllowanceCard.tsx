import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Column, HeroCard, Row, Text } from '@/components';
import { describeAllowance, PRICING_MODELS } from '@/components/money/subscriptionLabels';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';

interface AllowanceCardProps {
  subscription: Schemas['SubscriptionView'];
  isOnSale: boolean;
}

export function AllowanceCard({ subscription, isOnSale }: AllowanceCardProps): ReactElement {
  const { id, pricingModel, subscriptionEnd } = subscription;
  const navigation = useStackNavigation();
  const endDate = pricingModel === 'subscription' && subscriptionEnd;
  return (
    <HeroCard>
      <Row justify="space-between" isWrapping>
        <Column accessible>
          <Text variant="caption" color="onPrimary">
            {endDate
              ? `Paid until ${formatDate(parseISO(endDate))}`
              : PRICING_MODELS[pricingModel].label}
          </Text>
          <Text variant="heading" color="onPrimary">
            {describeAllowance(subscription).label}
          </Text>
        </Column>
        {isOnSale && (
          <Button
            label={getPurchaseLabel(subscription)}
            variant="inverse"
            isCompact
            onPress={() => navigation.navigate('InstitutionPurchase', { subscriptionId: id })}
          />
        )}
      </Row>
      {!isOnSale && (
        <Text variant="caption" color="onPrimary">
          No longer on sale. What you paid for stays usable.
        </Text>
      )}
    </HeroCard>
  );
}

function getPurchaseLabel({
  pricingModel,
  status,
  seatsRemaining,
}: Schemas['SubscriptionView']): string {
  if (pricingModel === 'subscription') {
    return status === 'unpaid' ? 'Pay for a year' : 'Renew';
  }
  return seatsRemaining > 0 ? 'Buy more' : 'Buy seats';
}
