import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';
import type { PaymentFilter } from './usePayments';

const OUTCOME_MESSAGES: Record<Schemas['TransferOutcome'], string> = {
  confirmed: 'Payment confirmed',
  to_return: 'Not confirmed. The money is listed for return.',
  already_recorded: 'This transaction was already recorded',
};

export function useOperatorPayments(query: PaymentFilter): PagedQuery<Schemas['PaymentView']> {
  return useApiPages('/operator/payments', { query, keepsPreviousData: true });
}

export function useOperatorPayment(paymentId: string): Query<Schemas['PaymentView']> {
  return useApiQuery('/operator/payments/{payment_id}', { path: { payment_id: paymentId } });
}

export function useConfirmPayment(
  paymentId: string,
): Mutation<Schemas['TransferInput'], Schemas['PaymentConfirmation']> {
  return useApiMutation<Schemas['TransferInput'], Schemas['PaymentConfirmation']>(
    (api, body) =>
      api.post('/operator/payments/{payment_id}/confirm', {
        path: { payment_id: paymentId },
        body,
      }),
    { successMessage: ({ outcome }) => OUTCOME_MESSAGES[outcome], hasInlineError: true },
  );
}

export function useRefundPayment(paymentId: string): Mutation {
  return useApiMutation(
    api => api.post('/operator/payments/{payment_id}/refund', { path: { payment_id: paymentId } }),
    { successMessage: 'Refund recorded' },
  );
}

export function useReturns(isResolved: boolean): PagedQuery<Schemas['ReturnView']> {
  return useApiPages('/operator/returns', { query: { isResolved } });
}

export function useCompleteReturn(transferId: string): Mutation<string> {
  return useApiMutation(
    (api, transferReference) =>
      api.post('/operator/returns/{transfer_id}/complete', {
        path: { transfer_id: transferId },
        body: { transferReference },
      }),
    { successMessage: 'Marked as returned' },
  );
}

export function useDismissReturn(transferId: string): Mutation {
  return useApiMutation(
    api =>
      api.post('/operator/returns/{transfer_id}/dismiss', { path: { transfer_id: transferId } }),
    { successMessage: 'Dismissed' },
  );
}
