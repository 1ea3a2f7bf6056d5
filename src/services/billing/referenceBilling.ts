import type { BillingService } from './billingService';

/** Payment by reference: the payer sends the money outside the app, and the operator confirms it. */
export function createReferenceBilling(): BillingService {
  return { purchase: async productId => ({ status: 'pending', externalRef: productId }) };
}
