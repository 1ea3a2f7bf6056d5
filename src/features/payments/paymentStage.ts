import type { Schemas } from '@/api/types';

/** How far the billing service is with a purchase that this screen started. */
export type BillingProgress = 'processing' | 'hanging' | 'idle';

export type PaymentStage = Schemas['PaymentStatus'] | 'processing' | 'hanging' | 'closed';

/** The server's status always wins over what the billing service is doing. */
export function getPaymentStage(
  { status, isPayable }: Pick<Schemas['PaymentView'], 'status' | 'isPayable'>,
  billingProgress: BillingProgress,
): PaymentStage {
  if (status !== 'pending') {
    return status;
  }
  if (!isPayable) {
    return 'closed';
  }
  return billingProgress === 'idle' ? 'pending' : billingProgress;
}
