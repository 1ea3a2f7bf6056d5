export interface BillingResult {
  status: 'succeeded' | 'failed' | 'pending';
  externalRef: string;
}

export interface BillingService {
  purchase(productId: string): Promise<BillingResult>;
}
