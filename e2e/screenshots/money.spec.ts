import { expect } from '@playwright/test';

import type { FakeBilling } from '@dev/fakes/billing';
import { ACCOUNTS } from '@dev/testAccounts';

import type { Preview } from '../preview';
import { test } from './support/fixtures';

async function setBillingBehavior(
  preview: Preview,
  behavior: FakeBilling['behavior'],
): Promise<void> {
  await preview.pressButton('Dev menu');
  await preview.chooseOption(behavior);
  await preview.pressButton('Close dev menu');
}

test('catalog, price form and buying seats', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Catalog');
  await expect(preview.getText('Your assessments')).toBeVisible();
  await recorder.captureScreen('money/catalog');
  await preview.pressButton('Work Values');
  await preview.fillField('Your price per candidate', '4');
  await preview.pressButton(/^Subscribe$/);
  await expect(preview.getText('You break even at')).toBeVisible();
  await recorder.captureAppearance('money/price-too-low');
  await preview.fillField('Your price per candidate', '20.00');
  await expect(preview.getText('$13.00')).toBeVisible();
  await recorder.captureAppearance('money/price-form');
  await preview.pressButton('Sample questions');
  await expect(preview.getText('Sample 1 of 3')).toBeVisible();
  await recorder.captureAppearance('money/samples');
  await preview.pressButton('Close sheet');
  await preview.pressButton('What it measures');
  await recorder.captureAppearance('money/scales');
  await preview.pressButton('Close sheet');
  await preview.chooseOption('Bulk');
  await preview.pressButton(/^Subscribe$/);
  await preview.pressButton('Buy seats');
  await expect(preview.getText(/^Pay .*250/)).toBeVisible();
  await recorder.captureAppearance('money/buy-seats');
  await preview.pressButton(/^Pay .*250/);
  await preview.pressButton(/^Done$/);
  await expect(preview.getText('50 seats left')).toBeVisible();
  await recorder.captureScreen('money/subscription');
  await preview.pressButton('Go back');
  await preview.pressButton(/Career Readiness.*Subscription/);
  await preview.pressButton('Renew');
  await expect(preview.getText('Valid until')).toBeVisible();
  await recorder.captureScreen('money/renew');
});

test('checkout in every state', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.secondCandidate);
  await setBillingBehavior(preview, 'fail');
  await preview.pressButton(/Career Interests.*\$20/);
  await preview.pressButton('Buy for');
  await expect(preview.getText('Pay with')).toBeVisible();
  await recorder.captureScreen('money/checkout');
  await preview.pressButton(/^Pay /);
  await expect(preview.getText('Payment not completed')).toBeVisible();
  await recorder.captureAppearance('money/payment-failed');
  await setBillingBehavior(preview, 'hang');
  await preview.pressButton('Try again');
  await preview.pressButton(/^Pay /);
  await expect(preview.getText('Processing your payment')).toBeVisible();
  await recorder.captureAppearance('money/payment-processing');
  await expect(preview.getText('Taking longer than usual')).toBeVisible();
  await recorder.captureAppearance('money/payment-hanging');
  await preview.pressButton('Check payment');
  await expect(preview.getText('Share receipt')).toBeVisible();
  await recorder.captureScreen('money/payment-succeeded');
});

test('payment by reference and payment history', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.otherAdmin);
  await setBillingBehavior(preview, 'defer');
  await preview.openTab('Catalog');
  await preview.pressButton(/Career Interests.*Per test/);
  await preview.pressButton('Buy more');
  await preview.chooseOption('Bank transfer');
  await preview.pressButton(/^Pay /);
  await expect(preview.getText('Waiting for your payment')).toBeVisible();
  await recorder.captureAppearance('money/payment-pending');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Go back');
  await preview.openTab('Home');
  await recorder.captureAppearance('money/home-pending-order');
  await preview.openTab('Finance');
  await expect(preview.getText('Requested')).toBeVisible();
  await recorder.captureAppearance('money/finance-pending-withdrawal');
  await preview.openDrawerItem('Payments');
  await expect(preview.getText('Our purchases')).toBeVisible();
  await recorder.captureScreen('money/payment-history');
  await preview.pressButton(/Career Interests.*Paid/s);
  await recorder.captureScreen('money/payment-detail');
});

test('finance and withdrawal', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Finance');
  await expect(preview.getText('Transactions')).toBeVisible();
  await recorder.captureScreen('money/finance');
  await preview.pressButton('This year');
  await preview.pressButton('By assessment');
  await preview.pressButton('Dates');
  await recorder.captureAppearance('money/finance-by-assessment');
  await preview.pressButton('Withdrawals');
  await expect(preview.getText(/^Rejected$/)).toBeVisible();
  await recorder.captureScreen('money/withdrawals');
  await preview.pressButton('New withdrawal');
  await recorder.captureScreen('money/withdrawal-form');
  await preview.fillField('Amount', '250');
  await preview.fillField('Account holder', 'Northgate College');
  await preview.fillField('Mobile network', 'Example Mobile');
  await preview.fillField('Mobile money number', '024 555 0142');
  await preview.pressButton('Continue');
  await expect(preview.getText('Check and confirm')).toBeVisible();
  await recorder.captureAppearance('money/withdrawal-code');
});

test('finance with failing requests', async ({ preview, recorder, page }) => {
  await page.route('**/finance/earnings?*', route => route.abort());
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Finance');
  await recorder.captureAppearance('money/finance-chart-failed');
  await page.route('**/ledger-entries?*', route => route.abort());
  await preview.pressButton('Last month');
  await recorder.captureAppearance('money/finance-period-failed');

  await expect(page.getByText('This did not load')).toHaveCount(1);
});

test('operator payments and statement import', async ({ preview, recorder }) => {
  const operator = await preview.server.createClient(ACCOUNTS.operator);
  const { items } = await operator.get('/operator/payments', { query: { status: 'pending' } });
  const statement = [
    'Date;Transaction ID;Details;Amount;Status',
    `08.01.2027;T101;Fees ${items[1]?.reference} thank you;20,00`,
    `08.01.2027;T102;${items[2]?.reference};15,00`,
    '08.01.2027;T103;Career test for Kofi;20,00',
    `08.01.2027;T104;${items[2]?.reference};20,00;Abandoned`,
  ];
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Finance');
  await expect(preview.getText('Balanced')).toBeVisible();
  await recorder.captureScreen('money/operator-finance');
  await preview.pressButton(/^Pending payments$/);
  await expect(preview.getText(String(items[0]?.reference))).toBeVisible();
  await recorder.captureScreen('money/pending-payments');
  await preview.pressButton(String(items[0]?.reference));
  await preview.pressButton('Confirm payment');
  await preview.fillField('Transaction ID', 'T100');
  await preview.fillField('Amount received', '20');
  await recorder.captureAppearance('money/confirm-payment');
  await preview.pressButton('Record the money');
  await expect(preview.getText('Transaction T100')).toBeVisible();
  await recorder.captureScreen('money/operator-payment');
  await preview.pressButton(/^Refund$/);
  await preview.pressButton('Record the refund');
  await expect(preview.getText('Refunded on')).toBeVisible();
  await preview.pressButton('Go back');
  await preview.pressButton('Import statement');
  await preview.pressButton('Currency of the account');
  await preview.chooseOption('USD');
  await recorder.captureScreen('money/statement-start');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({
    name: 'january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(statement.join('\n')),
  });
  await expect(preview.getText('Exact matches')).toBeVisible();
  await recorder.captureAppearance('money/statement-preview');
  await preview.pressButton('Record 2 transfers');
  await expect(preview.getText('Imported. 1 payment confirmed.')).toBeVisible();
});

test('operator payouts, returns and currencies', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Finance');
  await preview.pressButton(/^Payout queue$/);
  await expect(preview.getText('Requested')).toBeVisible();
  await recorder.captureScreen('money/payout-queue');
  await preview.pressButton(/Akoma Training.*Requested/s);
  await preview.pressButton(/^Approve$/);
  await preview.fillField('Transfer reference', 'OUT-2041');
  await recorder.captureAppearance('money/payout');
  await preview.pressButton('Mark as paid');
  await expect(preview.getText('Nothing to pay out')).toBeVisible();
  await preview.pressButton('Go back');
  await preview.pressButton(/^Money to return$/);
  await recorder.captureScreen('money/returns');
  await preview.pressButton('Paid twice');
  await preview.fillField('Transfer reference', 'OUT-2042');
  await recorder.captureAppearance('money/money-to-return');
  await preview.pressButton('Mark as returned');
  await expect(preview.getText('Nothing to return')).toBeVisible();
  await preview.pressButton('Go back');
  await preview.pressButton(/^Refunds$/);
  await recorder.captureScreen('money/refundable-payments');
  await preview.pressButton('Go back');
  await preview.pressButton(/^Currencies$/);
  await expect(preview.getText('Ghanaian Cedi')).toBeVisible();
  await recorder.captureScreen('money/currencies');
  await preview.pressButton('Ghanaian Cedi');
  await preview.fillField('Exchange rate', '12,4');
  await recorder.captureScreen('money/currency-editor');
  await preview.pressButton(/^Save$/);
  await expect(preview.getText('12.4 per USD')).toBeVisible();
});
