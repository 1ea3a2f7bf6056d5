import type { BillingResult, BillingService } from './billingService';

/** Payment by reference: the payer sends the money outside the app, and the operator confirms it. */
export function createReferenceBilling(): BillingService {
  const results = new Map<string, BillingResult>();

  async function listProducts(): Promise<BillingResult[]> {
    return [...results.values()];
  }

  return {
    listProducts,
    restore: listProducts,
    async purchase(productId) {
      const result: BillingResult = { productId, status: 'pending', externalRef: productId };
      results.set(productId, result);
      return result;
    },
  };
}
