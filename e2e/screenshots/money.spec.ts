import { expect } from '@playwright/test';

import type { FakeBilling } from '@dev/fakes/billing';
import { ACCOUNTS } from '@dev/testAccounts';

import { type Preview, test } from '../preview';

async function setBillingBehavior(
  preview: Preview,
  behavior: FakeBilling['behavior'],
): Promise<void> {
  await preview.pressButton('Dev menu');
  await preview.chooseOption(behavior);
  await preview.pressButton('Close dev menu');
}

async function captureWhenShown(
  preview: Preview,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(preview.getText(text)).toBeVisible();
  await preview.captureScreen(`money/${name}`);
}

test('catalog, price form and buying seats', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Catalog');
  await captureWhenShown(preview, 'Your assessments', 'catalog');
  await preview.pressButton('Work Values');
  await preview.fillField('Your price per candidate', '4');
  await preview.pressButton(/^Subscribe$/);
  await captureWhenShown(preview, 'You break even at', 'price-too-low');
  await preview.fillField('Your price per candidate', '20.00');
  await captureWhenShown(preview, '$13.00', 'price-form');
  await preview.pressButton('Sample questions');
  await captureWhenShown(preview, 'Sample 1 of 3', 'samples');
  await preview.pressButton('Close sheet');
  await preview.pressButton('What it measures');
  await preview.captureScreen('money/scales');
  await preview.pressButton('Close sheet');
  await preview.chooseOption('Bulk');
  await preview.pressButton(/^Subscribe$/);
  await preview.pressButton('Buy seats');
  await captureWhenShown(preview, /^Pay .*250/, 'buy-seats');
  await preview.pressButton(/^Pay .*250/);
  await preview.pressButton(/^Done$/);
  await captureWhenShown(preview, '50 seats left', 'subscription');
  await preview.pressButton('Go back');
  await preview.pressButton(/Career Readiness.*Subscription/);
  await preview.pressButton('Renew');
  await captureWhenShown(preview, 'Valid until', 'renew');
});

test('checkout in every state', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.secondCandidate);
  await setBillingBehavior(preview, 'fail');
  await preview.pressButton(/Career Interests.*\$20/);
  await preview.pressButton('Buy for');
  await captureWhenShown(preview, 'Pay with', 'checkout');
  await preview.pressButton(/^Pay /);
  await captureWhenShown(preview, 'Payment not completed', 'payment-failed');
  await setBillingBehavior(preview, 'hang');
  await preview.pressButton('Try again');
  await preview.pressButton(/^Pay /);
  await captureWhenShown(preview, 'Processing your payment', 'payment-processing');
  await captureWhenShown(preview, 'Taking longer than usual', 'payment-hanging');
  await preview.pressButton('Check payment');
  await captureWhenShown(preview, 'Share receipt', 'payment-succeeded');
});

test('payment by reference and payment history', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.otherAdmin);
  await setBillingBehavior(preview, 'defer');
  await preview.openTab('Catalog');
  await preview.pressButton(/Career Interests.*Per test/);
  await preview.pressButton('Buy more');
  await preview.chooseOption('Bank transfer');
  await preview.pressButton(/^Pay /);
  await captureWhenShown(preview, 'Waiting for your payment', 'payment-pending');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Go back');
  await preview.openTab('Finance');
  await captureWhenShown(preview, 'Requested', 'finance-pending-withdrawal');
  await preview.openDrawerItem('Payments');
  await captureWhenShown(preview, 'Our purchases', 'payment-history');
});

test('finance and withdrawal', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Finance');
  await captureWhenShown(preview, 'Transactions', 'finance');
  await preview.pressButton('This year');
  await preview.pressButton('By assessment');
  await preview.pressButton('Dates');
  await preview.captureScreen('money/finance-by-assessment');
  await preview.pressButton('Withdrawals');
  await captureWhenShown(preview, /^Rejected$/, 'withdrawals');
  await preview.pressButton('New withdrawal');
  await preview.fillField('Amount', '250');
  await preview.fillField('Account holder', 'Northgate College');
  await preview.fillField('Mobile network', 'Example Mobile');
  await preview.fillField('Mobile money number', '024 555 0142');
  await preview.captureScreen('money/withdrawal-form');
  await preview.pressButton('Continue');
  await captureWhenShown(preview, 'Check and confirm', 'withdrawal-code');
});

test('operator payments and statement import', async ({ preview }) => {
  const operator = await preview.server.createClient(ACCOUNTS.operator);
  const { items } = await operator.get('/operator/payments', { query: { status: 'pending' } });
  const statement = [
    'Date;Transaction ID;Details;Amount',
    `08.01.2027;T101;Fees ${items[1]?.reference} thank you;20,00`,
    `08.01.2027;T102;${items[2]?.reference};15,00`,
    '08.01.2027;T103;Career test for Kofi;20,00',
  ];
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Finance');
  await captureWhenShown(preview, 'Balanced', 'operator-finance');
  await preview.pressButton(/^Pending payments$/);
  await captureWhenShown(preview, String(items[0]?.reference), 'pending-payments');
  await preview.pressButton(String(items[0]?.reference));
  await preview.pressButton('Confirm payment');
  await preview.fillField('Transaction ID', 'T100');
  await preview.fillField('Amount received', '20');
  await preview.captureScreen('money/confirm-payment');
  await preview.pressButton('Record the money');
  await captureWhenShown(preview, 'Transaction T100', 'operator-payment');
  await preview.pressButton(/^Refund$/);
  await preview.pressButton('Record the refund');
  await expect(preview.getText('Refunded on')).toBeVisible();
  await preview.pressButton('Go back');
  await preview.pressButton('Import statement');
  await preview.pressButton('Currency of the account');
  await preview.chooseOption('USD');
  await preview.captureScreen('money/statement-start');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({
    name: 'january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(statement.join('\n')),
  });
  await captureWhenShown(preview, 'Exact matches', 'statement-preview');
  await preview.pressButton('Record 2 transfers');
  await expect(preview.getText('Imported. 1 payment confirmed.')).toBeVisible();
});

test('operator payouts, returns and currencies', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Finance');
  await preview.pressButton(/^Payout queue$/);
  await captureWhenShown(preview, 'Requested', 'payout-queue');
  await preview.pressButton(/Akoma Training.*Requested/s);
  await preview.pressButton(/^Approve$/);
  await preview.fillField('Transfer reference', 'OUT-2041');
  await preview.captureScreen('money/payout');
  await preview.pressButton('Mark as paid');
  await captureWhenShown(preview, 'Nothing to pay out', 'payout-queue-empty');
  await preview.pressButton('Go back');
  await preview.pressButton(/^Money to return$/);
  await preview.pressButton('Paid twice');
  await preview.fillField('Transfer reference', 'OUT-2042');
  await preview.captureScreen('money/money-to-return');
  await preview.pressButton('Mark as returned');
  await expect(preview.getText('Nothing to return')).toBeVisible();
  await preview.pressButton('Go back');
  await preview.pressButton(/^Currencies$/);
  await captureWhenShown(preview, 'Ghanaian Cedi', 'currencies');
  await preview.pressButton('Ghanaian Cedi');
  await preview.fillField('Exchange rate', '12,4');
  await preview.captureScreen('money/currency-editor');
  await preview.pressButton(/^Save$/);
  await expect(preview.getText('12.4 per USD')).toBeVisible();
});
