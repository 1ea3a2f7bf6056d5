import type { ApiClient } from '@/api/client';

export async function confirmLatestPayment(operator: ApiClient): Promise<void> {
  const { items } = await operator.get('/operator/payments', {
    query: { status: 'pending', limit: 1 },
  });
  const paymentId = String(items[0]?.id);
  await operator.post('/operator/payments/{payment_id}/confirm', {
    path: { payment_id: paymentId },
    body: { externalRef: `TX-${paymentId}` },
  });
}
