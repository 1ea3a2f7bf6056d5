import { waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { assignTest, finishTest } from '../assignTest';
import { pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('a bought and completed test is scored, and the ledger shows its split', async () => {
  const { title, fetchAttempt } = await assignTest(server, { payer: 'candidate' });
  await launchApp(server, ACCOUNTS.candidate);

  await pressButton(title);
  await pressButton('Buy for $20.00');
  await pressButton('Pay $20.00');
  await pressButton('Done');
  await pressButton('Start test');
  await finishTest();

  await waitFor(async () => expect(await fetchAttempt()).toMatchObject({ state: 'scored' }));
  const admin = await server.createClient(ACCOUNTS.admin);
  const { items } = await admin.get('/ledger-entries');
  expect(items.filter(entry => entry.assessmentTitle === title)).toMatchObject([
    { type: 'platform_fee', amount: -200 },
    { type: 'sale', amount: 1500 },
  ]);
});
