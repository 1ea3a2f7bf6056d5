import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { FakeBilling } from '@dev/fakes/billing';
import { ACCOUNTS } from '@dev/testAccounts';

import { assignTest } from '../assignTest';
import { registerFounder, submitInstitutionDetails } from '../founderActions';
import { fillField, openTab, pressButton, pressControl } from '../interactions';
import { confirmLatestPayment } from '../paymentActions';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const server = setUpTestServer();

async function payForNewTest(
  behavior: FakeBilling['behavior'],
  methodLabel = 'Mobile money',
): Promise<TestPhone> {
  const { title } = await assignTest(server, { payer: 'candidate' });
  const phone = await launchApp(server, ACCOUNTS.candidate);
  phone.services.billing.behavior = behavior;
  await pressButton(title);
  await pressButton('Buy for $20.00');
  await pressControl('radio', methodLabel);
  await pressButton('Pay $20.00');
  return phone;
}

test.each([
  ['Ghana', 'Subscribe to your first assessment.'],
  ['Japan', 'No prices in JPY yet'],
])('the catalog of a new institution in %s says "%s"', async (country, expectedText) => {
  await launchApp(server);
  await registerFounder(server, `abena@${country.toLowerCase()}.example`);
  await submitInstitutionDetails('Volta Skills', country);
  await pressButton('Continue');
  await pressButton('Create center');

  await openTab('Catalog');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed payment can be tried again', async () => {
  const { services } = await payForNewTest('fail');

  await pressButton('Try again');
  services.billing.behavior = 'succeed';
  await pressButton('Pay $20.00');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('checking a hanging payment resolves it', async () => {
  await payForNewTest('hang');

  await pressButton('Check payment');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('the waiting screen unlocks when the operator confirms the money', async () => {
  const operator = await server.createClient(ACCOUNTS.operator);
  await payForNewTest('defer');
  await screen.findByText('Waiting for your payment');

  await confirmLatestPayment(operator);

  expect(await screen.findByRole('button', { name: 'Share receipt' })).toBeOnTheScreen();
});

test('a test with a pending payment is not offered for sale again', async () => {
  await payForNewTest('defer');
  await screen.findByText('Waiting for your payment');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'See your pending payment' })).toBeOnTheScreen();
});

test('Home lists an order that waits for its payment', async () => {
  const admin = await server.createClient(ACCOUNTS.otherAdmin);
  const { items } = await admin.get('/assignable-subscriptions');
  await admin.post('/payments', {
    body: { subscriptionId: items[0]?.id, seatCount: 7, method: 'mobile_money' },
  });

  await launchApp(server, ACCOUNTS.otherAdmin);

  expect(await screen.findByText(/^Order: .* 7 seats$/)).toBeOnTheScreen();
});

test('a card payment opens the payment page of its currency', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await payForNewTest('defer', 'Card');

  await pressButton('Open payment page');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://pay.example.org/usd');
});

test('a receipt is shared as a PDF with its total', async () => {
  const { services } = await payForNewTest('succeed');

  await pressButton('Share receipt');

  await waitFor(() =>
    expect(services.sharing.sharePdf.mock.lastCall?.[0].html).toContain('$20.00'),
  );
});

test('the transactions are exported as a CSV file', async () => {
  const { services } = await launchApp(server, ACCOUNTS.admin);
  await openTab('Finance');

  await pressButton('Export');

  await waitFor(() =>
    expect(services.sharing.shareTextFile.mock.lastCall?.[0].content).toMatch(
      /,sale,.*,USD,15\.00,/,
    ),
  );
});

test('the operator dismisses money that was recorded by mistake', async () => {
  const operator = await server.createClient(ACCOUNTS.operator);
  const { items } = await operator.get('/operator/payments', { query: { limit: 1 } });
  await operator.post('/operator/payments/{payment_id}/confirm', {
    path: { payment_id: String(items[0]?.id) },
    body: { externalRef: 'MISTYPED', amount: 123 },
  });
  await launchApp(server, ACCOUNTS.operator);
  await openTab('Finance');
  await pressButton('Money to return');

  await pressButton('$1.23');
  await pressButton('Recorded by mistake');
  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryAllByText('$1.23')).toHaveLength(0));
});

test('a withdrawal typed with a decimal comma is requested to the cent', async () => {
  await launchApp(server, ACCOUNTS.admin);
  await openTab('Finance');
  await pressButton('Withdraw');

  await fillField('Amount', '12,50');
  await pressControl('radio', 'Bank transfer');
  await fillField('Account holder', 'Northgate College');
  await fillField('Bank', 'Example Bank');
  await fillField('Account number or IBAN', '0044 1098 7731');
  await pressButton('Continue');
  await fillField(
    '6-digit code',
    await server.generateFreshTotpCode(String(ACCOUNTS.admin.totpSecret)),
  );
  await pressButton('Request withdrawal');

  expect(await screen.findByText('Withdrawal of $12.50 · Requested')).toBeOnTheScreen();
});

test('payout destinations are not written to the phone', async () => {
  const { services } = await launchApp(server, ACCOUNTS.operator);
  await openTab('Finance');
  await pressButton(/^Payout queue$/);
  await screen.findAllByText('Requested');
  await pressButton('Go back');

  // The cache is written whole, so a later query in it shows that the queue was left out.
  await openTab('Tickets');
  const readCache = () => services.storage.entries.get('queryCache');
  await waitFor(() => expect(readCache()).toContain('/tickets'));

  expect(readCache()).not.toContain('/operator/withdrawals');
});
