import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ChoiceTiles, FormAmountField } from '@/components';
import { PRICING_MODELS } from '@/components/money/subscriptionLabels';
import { formatMoney, parseAmount } from '@/utils/money';

import { SplitCard } from './SplitCard';
import type { PriceValues } from '../usePriceForm';

interface PriceFieldsProps {
  offer: Schemas['OfferDetail'];
  control: Control<PriceValues>;
}

export function PriceFields({ offer, control }: PriceFieldsProps): ReactElement {
  const { currency, yearlyPrice, subscription } = offer;
  const { field: pricingModel } = useController({ control, name: 'pricingModel' });
  const price = useWatch({ control, name: 'price' });
  const seatCost = formatMoney(offer.wholesaleCost, currency);
  const hints = {
    per_test: `${seatCost} comes out of each sale. To pay for candidates yourself, buy seats.`,
    bulk: `Buy a package at ${seatCost} a seat. Every candidate uses one.`,
    subscription: `${formatMoney(yearlyPrice ?? 0, currency)} a year, for any number of candidates.`,
  };
  const models = (['per_test', 'bulk', 'subscription'] as const).filter(
    model => model !== 'subscription' || yearlyPrice !== null,
  );

  return (
    <>
      <ChoiceTiles
        label="Pricing model"
        isLabelHidden={!subscription}
        hint={
          models.includes(pricingModel.value)
            ? hints[pricingModel.value]
            : 'Your subscription cannot be renewed.'
        }
        options={models.map(value => ({ value, ...PRICING_MODELS[value] }))}
        value={pricingModel.value}
        onChange={pricingModel.onChange}
      />
      <FormAmountField
        control={control}
        name="price"
        label="Your price per candidate"
        currency={currency}
        enterKeyHint="done"
      />
      <SplitCard
        offer={offer}
        pricingModel={pricingModel.value}
        retailPrice={parseAmount(price, currency)}
      />
    </>
  );
}
