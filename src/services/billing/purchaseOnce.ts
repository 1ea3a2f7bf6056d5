import type { BillingResult, BillingService } from './billingService';

/** Purchases `productId`, or restores a purchase that has begun, so nobody is charged twice. */
export async function purchaseOnce(
  billing: BillingService,
  productId: string,
): Promise<BillingResult> {
  function findResult(results: BillingResult[]): BillingResult | undefined {
    return results.find(result => result.productId === productId);
  }

  const knownResult = findResult(await billing.listProducts());
  if (!knownResult) {
    return billing.purchase(productId);
  }
  return findResult(await billing.restore()) ?? knownResult;
}
