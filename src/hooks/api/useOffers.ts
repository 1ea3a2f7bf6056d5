import type { ApiRequest, Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type OfferFilter = ApiRequest<'get', '/catalog'>['query'];
export type PriceTerms = Omit<Schemas['SubscriptionCreate'], 'assessmentId'>;

export function useOffers(query: OfferFilter): PagedQuery<Schemas['Offer']> {
  return useApiPages('/catalog', {
    query,
    keepsPreviousData: true,
    liveEvents: ['notification.created'],
  });
}

export function useOfferFacets(): Query<Schemas['OfferFacets']> {
  return useApiQuery('/catalog/facets');
}

export function useOffer(assessmentId: string): Query<Schemas['OfferDetail']> {
  return useApiQuery('/catalog/{assessment_id}', {
    path: { assessment_id: assessmentId },
    liveEvents: ['payment.updated'],
  });
}

/** A null `retailPrice` requests nothing. */
export function usePriceSplit(
  assessmentId: string,
  pricingModel: Schemas['PricingModel'],
  retailPrice: number | null,
): Query<Schemas['PriceSplit']> {
  return useApiQuery('/catalog/{assessment_id}/split', {
    path: { assessment_id: assessmentId },
    query: { pricingModel, retailPrice: retailPrice ?? 0 },
    isEnabled: retailPrice !== null,
    keepsPreviousData: true,
  });
}

/** Subscribes to `offer`, or changes the terms of its subscription. */
export function useSavePriceTerms(
  offer: Schemas['Offer'],
): Mutation<PriceTerms, Schemas['SubscriptionView']> {
  const { id, title, subscription } = offer;
  return useApiMutation(
    (api, terms) =>
      subscription
        ? api.patch('/subscriptions/{subscription_id}', {
            path: { subscription_id: subscription.id },
            body: terms,
          })
        : api.post('/subscriptions', { body: { ...terms, assessmentId: id } }),
    { successMessage: subscription ? 'Price saved' : `Subscribed to ${title}` },
  );
}
