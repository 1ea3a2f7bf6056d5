import type { BillingResult, BillingService } from '@/services/billing/billingService';

/** `defer` answers as production does: the payment stays pending until the operator confirms it. */
export const BILLING_BEHAVIORS = ['succeed', 'fail', 'hang', 'defer'] as const;

const STATUS_BY_BEHAVIOR = {
  succeed: 'succeeded',
  fail: 'failed',
  hang: 'pending',
  defer: 'pending',
} as const;

export interface FakeBilling extends BillingService {
  behavior: (typeof BILLING_BEHAVIORS)[number];
}

export function createFakeBilling(): FakeBilling {
  const results = new Map<string, BillingResult>();
  const hangingProductIds: string[] = [];

  function recordResult(productId: string, status: BillingResult['status']): BillingResult {
    const result = { productId, status, externalRef: `fake-${status}-${productId}` };
    results.set(productId, result);
    return result;
  }

  const billing: FakeBilling = {
    behavior: 'succeed',
    listProducts: async () => [...results.values()],
    async purchase(productId) {
      const result = recordResult(productId, STATUS_BY_BEHAVIOR[billing.behavior]);
      if (billing.behavior !== 'hang') {
        return result;
      }
      hangingProductIds.push(productId);
      return new Promise(() => {});
    },
    restore() {
      for (const productId of hangingProductIds.splice(0)) {
        recordResult(productId, billing.behavior === 'fail' ? 'failed' : 'succeeded');
      }
      return billing.listProducts();
    },
  };
  return billing;
}
