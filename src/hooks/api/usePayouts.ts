import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, useApiPages } from './useApiQuery';

export function usePayouts(isResolved: boolean): PagedQuery<Schemas['PayoutView']> {
  return useApiPages('/operator/withdrawals', {
    query: { isResolved },
    isPolled: true,
    isMemoryOnly: true,
  });
}

export function useApprovePayout(withdrawalId: string): Mutation {
  return useApiMutation(
    api =>
      api.post('/operator/withdrawals/{withdrawal_id}/approve', {
        path: { withdrawal_id: withdrawalId },
      }),
    { successMessage: 'Payout approved' },
  );
}

export function useMarkPayoutPaid(withdrawalId: string): Mutation<string> {
  return useApiMutation(
    (api, transferReference) =>
      api.post('/operator/withdrawals/{withdrawal_id}/mark-paid', {
        path: { withdrawal_id: withdrawalId },
        body: { transferReference },
      }),
    { successMessage: 'Payout marked as paid' },
  );
}

export function useRejectPayout(withdrawalId: string): Mutation<string> {
  return useApiMutation(
    (api, reason) =>
      api.post('/operator/withdrawals/{withdrawal_id}/reject', {
        path: { withdrawal_id: withdrawalId },
        body: { reason },
      }),
    { successMessage: 'Payout rejected' },
  );
}
