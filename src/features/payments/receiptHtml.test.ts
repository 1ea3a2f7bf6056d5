import type { Schemas } from '@/api/types';

import { buildReceiptHtml } from './receiptHtml';

const PAYMENT: Schemas['PaymentView'] = {
  id: 'payment',
  reference: 'PL7K2M9QXD',
  purpose: 'attempt',
  attemptId: 'attempt',
  subscriptionId: 'subscription',
  amount: 2505,
  currency: { code: 'KWD', exponent: 3 },
  seatCount: 0,
  periodStart: null,
  periodEnd: null,
  method: 'card',
  status: 'succeeded',
  externalRef: 'TX-1',
  createdAt: '2027-03-01T09:00:00Z',
  paidAt: '2027-03-01T10:00:00Z',
  refundedAt: null,
  assessmentTitle: 'Career Interests',
  institutionName: 'Northgate College',
  payerName: 'A <b>& Co',
  isPayable: false,
};

test('the total has the decimals of its currency', () => {
  expect(buildReceiptHtml(PAYMENT, '#1A5E9A')).toContain('2.505');
});

test('a name stays text', () => {
  expect(buildReceiptHtml(PAYMENT, '#1A5E9A')).toContain('A &lt;b&gt;&amp; Co');
});
