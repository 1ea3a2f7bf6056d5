import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AssessmentIcon, Badge, ListRow, Row } from '@/components';
import { describeAllowance, PRICING_MODELS } from '@/components/money/subscriptionLabels';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';

export function OfferRow({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { id, title, category, durationMin, wholesaleCost, currency, subscription } = offer;
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={title}
      subtitle={`${category} · ${durationMin} min · costs ${formatMoney(wholesaleCost, currency)}`}
      leading={<AssessmentIcon category={category} size={44} />}
      trailing={subscription ? null : undefined}
      onPress={() => navigation.navigate('CatalogDetail', { assessmentId: id })}
    >
      {subscription && (
        <Row gap="xs" isWrapping>
          <Badge
            tone="brand"
            label={`${PRICING_MODELS[subscription.pricingModel].label} · ${formatMoney(subscription.retailPrice, currency)}`}
          />
          <Badge {...describeAllowance(subscription)} />
          {offer.isPriceOutdated && <Badge tone="danger" label="Price below cost" />}
        </Row>
      )}
    </ListRow>
  );
}
