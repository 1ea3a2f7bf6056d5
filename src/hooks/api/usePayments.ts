import { useQuery } from '@tanstack/react-query';

import type { ApiRequest, Schemas } from '@/api/types';
import { purchaseOnce } from '@/services/billing/purchaseOnce';

import { type Mutation, useApiMutation } from './useApiMutation';
import {
  createQueryKey,
  type PagedQuery,
  type Query,
  useApiPages,
  useApiQuery,
  useSharedQueryOptions,
} from './useApiQuery';
import { useServices } from '../useRuntime';
import { useApi, useIdentity } from '../useSession';

// A socket event can be lost while the payer is in their bank's app.
const PENDING_POLL_INTERVAL_MS = 15_000;

export type PaymentFilter = ApiRequest<'get', '/payments'>['query'];

export function useAttemptCheckout(attemptId: string): Query<Schemas['AttemptCheckout']> {
  return useApiQuery('/attempts/{attempt_id}/checkout', { path: { attempt_id: attemptId } });
}

export function usePurchaseCheckout(
  subscriptionId: string,
  seatCount: number,
): Query<Schemas['PurchaseCheckout']> {
  return useApiQuery('/subscriptions/{subscription_id}/checkout', {
    path: { subscription_id: subscriptionId },
    query: { seatCount },
    keepsPreviousData: true,
    liveEvents: ['payment.updated'],
  });
}

export function usePayments(query: PaymentFilter): PagedQuery<Schemas['PaymentView']> {
  return useApiPages('/payments', { query, liveEvents: ['payment.updated'] });
}

/** The caller's own payments that wait for the operator: a candidate's, or an admin's orders. */
export function usePendingPayments(): Schemas['PaymentView'][] {
  const { role } = useIdentity();
  const { data = [] } = useApiPages('/payments', {
    query: { status: 'pending', payer: role === 'admin' ? 'institution' : 'candidate' },
    isEnabled: role === 'admin' || role === 'candidate',
    liveEvents: ['payment.updated'],
  });
  return data;
}

export function usePayment(paymentId: string): Query<Schemas['PaymentDetail']> {
  const api = useApi();
  const request = { path: { payment_id: paymentId } };
  const sharedOptions = useSharedQueryOptions({ liveEvents: ['payment.updated'] });
  return useQuery({
    ...sharedOptions,
    queryKey: createQueryKey('/payments/{payment_id}', request),
    queryFn: () => api.get('/payments/{payment_id}', request),
    refetchInterval: query =>
      query.state.data?.isPayable ? PENDING_POLL_INTERVAL_MS : sharedOptions.refetchInterval,
  });
}

export function useCreatePayment(): Mutation<Schemas['PaymentCreate'], Schemas['PaymentView']> {
  return useApiMutation((api, body) => api.post('/payments', { body }));
}

/** Runs a pending payment through the billing service, and has the server verify the receipt. */
export function useCollectPayment(): Mutation<
  Pick<Schemas['PaymentView'], 'id' | 'reference'>,
  Schemas['PaymentView']
> {
  const { billing } = useServices();
  return useApiMutation(async (api, { id, reference }) => {
    const { externalRef } = await purchaseOnce(billing, reference);
    return api.post('/payments/{payment_id}/verify', {
      path: { payment_id: id },
      body: { externalRef },
    });
  });
}

export function useCancelPayment(): Mutation<string> {
  return useApiMutation(
    (api, paymentId) =>
      api.post('/payments/{payment_id}/cancel', { path: { payment_id: paymentId } }),
    { successMessage: 'Order cancelled' },
  );
}
