export interface BillingResult {
  /** The reference of the payment that the server created. */
  productId: string;
  status: 'succeeded' | 'failed' | 'pending';
  /** The receipt. The server verifies it and ignores `status`. */
  externalRef: string;
}

export interface BillingService {
  /** Lists the products whose purchase has begun on this phone, with their last known result. */
  listProducts(): Promise<BillingResult[]>;
  /** May never resolve. */
  purchase(productId: string): Promise<BillingResult>;
  /** Asks for the current result of every listed product, without charging again. */
  restore(): Promise<BillingResult[]>;
}
