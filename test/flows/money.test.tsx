import { screen } from '@testing-library/react-native';

import type { FakeBilling } from '@dev/fakes/billing';
import { ACCOUNTS } from '@dev/testAccounts';

import { assignTest } from '../assignTest';
import { fillField, openTab, pressButton, pressControl } from '../interactions';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const server = setUpTestServer();

async function payForNewTest(behavior: FakeBilling['behavior']): Promise<TestPhone> {
  const { title } = await assignTest(server, { payer: 'candidate' });
  const phone = await launchApp(server, ACCOUNTS.candidate);
  phone.services.billing.behavior = behavior;
  await pressButton(title);
  await pressButton('Buy for $20.00');
  await pressButton('Pay $20.00');
  return phone;
}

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
  const { items } = await operator.get('/operator/payments', { query: { limit: 1 } });

  await operator.post('/operator/payments/{payment_id}/confirm', {
    path: { payment_id: String(items[0]?.id) },
    body: { externalRef: 'TX-1' },
  });

  expect(await screen.findByRole('button', { name: 'Share receipt' })).toBeOnTheScreen();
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
