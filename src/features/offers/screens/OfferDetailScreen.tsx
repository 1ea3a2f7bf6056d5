import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Button,
  DetailSkeleton,
  HelpButton,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollBody,
  StaleDataBanner,
} from '@/components';
import { ProductHeading } from '@/components/money/ProductHeading';
import type { Query } from '@/hooks/api/useApiQuery';
import { useOffer, useSavePriceTerms } from '@/hooks/api/useOffers';
import { usePendingPayments } from '@/hooks/api/usePayments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney, parseValidAmount } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { AllowanceCard } from '../components/AllowanceCard';
import { OfferContents } from '../components/OfferContents';
import { PriceFields } from '../components/PriceFields';
import { usePriceForm } from '../usePriceForm';

const HELP_STEPS = [
  'Choose how you pay for the assessment: per test, as a prepaid package or by the year.',
  'Set the price for candidates who pay themselves. A new price applies to new invitations only.',
  'Each sale adds the price, less the platform fee and any wholesale cost still owed, to your balance.',
];

export function OfferDetailScreen(): ReactElement {
  const query = useOffer(useRouteParams<'CatalogDetail'>().assessmentId);
  const subscriptionId = query.data?.subscription?.id;
  const pendingOrder = usePendingPayments().find(order => order.subscriptionId === subscriptionId);
  if (query.data) {
    return (
      <OfferForm
        key={query.data.id}
        offer={query.data}
        query={query}
        pendingOrderId={pendingOrder?.id}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Assessment" />}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}

function OfferForm({
  offer,
  query,
  pendingOrderId,
}: {
  offer: Schemas['OfferDetail'];
  query: Query<unknown>;
  pendingOrderId: string | undefined;
}): ReactElement {
  const { title, category, subscription } = offer;
  const navigation = useStackNavigation();
  const savePriceTerms = useSavePriceTerms(offer);
  const { control, formState, handleSubmit, reset } = usePriceForm(offer);
  useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    savePriceTerms.mutate(
      {
        pricingModel: values.pricingModel,
        retailPrice: parseValidAmount(values.price, offer.currency),
      },
      { onSuccess: () => reset(values) },
    ),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          actions={<HelpButton title="How pricing works" steps={HELP_STEPS} />}
        />
      }
      footer={
        subscription && !formState.isDirty ? (
          <Button
            label="Assign to candidates"
            icon="clipboard-plus-outline"
            onPress={() =>
              navigation.navigate('AssignmentBuilder', { subscriptionId: subscription.id })
            }
          />
        ) : (
          <Button
            label={subscription ? 'Save changes' : 'Subscribe'}
            isBusy={savePriceTerms.isPending || (savePriceTerms.isSuccess && query.isFetching)}
            onPress={submitForm}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <ProductHeading
          title={title}
          category={category}
          facts={[
            category,
            `${offer.durationMin} min${offer.isTimed ? ', timed' : ''}`,
            formatCount(offer.itemCount, 'question'),
          ]}
        />
        {subscription && <AllowanceCard subscription={subscription} isOnSale={offer.isOnSale} />}
        {pendingOrderId && (
          <Banner
            tone="warning"
            icon="clock-outline"
            message="Your order is usable once your payment is confirmed."
            action={{
              label: 'See status',
              onPress: () => navigation.navigate('PaymentDetail', { paymentId: pendingOrderId }),
            }}
          />
        )}
        {offer.isPriceOutdated && (
          <Banner
            tone="danger"
            message={`The wholesale cost has risen to ${formatMoney(offer.wholesaleCost, offer.currency)}. Raise your price to at least that.`}
          />
        )}
        <PriceFields offer={offer} control={control} />
        <OfferContents offer={offer} />
      </ScrollBody>
    </Screen>
  );
}
