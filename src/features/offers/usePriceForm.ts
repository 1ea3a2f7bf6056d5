import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object, string } from 'yup';

import type { Schemas } from '@/api/types';
import { formatAmountInput, parseAmount } from '@/utils/money';
import { createAmountSchema } from '@/utils/validation';

export interface PriceValues {
  pricingModel: Schemas['PricingModel'];
  price: string;
}

export function usePriceForm({
  currency,
  wholesaleCost,
  subscription,
}: Schemas['Offer']): UseFormReturn<PriceValues> {
  const schema = object({
    pricingModel: string<Schemas['PricingModel']>().required(),
    price: createAmountSchema(currency).test(
      'minimum',
      `Price must be at least ${formatAmountInput(wholesaleCost, currency)}`,
      text => (parseAmount(text, currency) ?? wholesaleCost) >= wholesaleCost,
    ),
  });
  return useForm<PriceValues>({
    resolver: yupResolver(schema),
    values: {
      pricingModel: subscription?.pricingModel ?? 'per_test',
      price: subscription ? formatAmountInput(subscription.retailPrice, currency) : '',
    },
  });
}
