import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('a price of 4 is refused for a wholesale cost of 5', async () => {
  const admin = await server.createClient(ACCOUNTS.admin);
  await launchApp(server, ACCOUNTS.admin);
  await openTab('Catalog');
  await pressButton('Work Values');

  await fillField('Your price per candidate', '4');
  await pressButton('Subscribe');

  expect(await screen.findByText('Price must be at least 5')).toBeOnTheScreen();
  const { items } = await admin.get('/catalog', { query: { search: 'Work Values' } });
  expect(items).toMatchObject([{ wholesaleCost: 500, subscription: null }]);
});
