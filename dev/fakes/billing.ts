import type { BillingService } from '@/services/billing/billingService';

export const BILLING_BEHAVIORS = ['succeed', 'fail', 'hang'] as const;

export interface FakeBilling extends BillingService {
  behavior: (typeof BILLING_BEHAVIORS)[number];
}

export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    behavior: 'succeed',
    async purchase(productId) {
      if (billing.behavior === 'hang') {
        return new Promise(() => {});
      }
      const status = billing.behavior === 'succeed' ? 'succeeded' : 'failed';
      return { status, externalRef: `fake-${status}-${productId}` };
    },
  };
  return billing;
}
