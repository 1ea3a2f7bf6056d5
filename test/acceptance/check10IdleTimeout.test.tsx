import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('staff who return after 16 idle minutes see the sign-in screen', async () => {
  const phone = await launchApp(server, ACCOUNTS.admin);
  await screen.findByLabelText('Open menu');

  await phone.setAppState('background');
  await server.advanceClock(16 * 60_000);
  await phone.setAppState('active');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
