import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

async function reduceBalanceTo(targetBalance: number): Promise<void> {
  const admin = await server.createClient(ACCOUNTS.admin);
  const operator = await server.createClient(ACCOUNTS.operator);
  const { balance } = await admin.get('/finance/summary');
  const { id } = await admin.post('/withdrawals', {
    body: {
      amount: balance - targetBalance,
      destination: {
        method: 'mobile_money',
        holderName: 'Northgate',
        providerName: 'MTN',
        phoneNumber: '0245550142',
      },
      code: await server.generateFreshTotpCode(String(ACCOUNTS.admin.totpSecret)),
    },
  });
  const path = { withdrawal_id: id };
  await operator.post('/operator/withdrawals/{withdrawal_id}/approve', { path });
  await operator.post('/operator/withdrawals/{withdrawal_id}/mark-paid', {
    path,
    body: { transferReference: 'OUT-1' },
  });
}

test('a withdrawal of 60 is blocked at a balance of 50', async () => {
  await reduceBalanceTo(5000);
  await launchApp(server, ACCOUNTS.admin);
  await openTab('Finance');
  await pressButton('Withdraw');

  await fillField('Amount', '60');
  await fillField('Account holder', 'Northgate');
  await fillField('Mobile network', 'MTN');
  await fillField('Mobile money number', '024 555 0142');
  await pressButton('Continue');

  expect(await screen.findByText('This is more than your balance of $50.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request withdrawal' })).toBeNull();
});
