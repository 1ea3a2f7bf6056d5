import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDrawerItem, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const MINUTE_MS = 60_000;
const server = setUpTestServer();

test('a cold start without a network resumes the session', async () => {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await phone.setOnline(false);

  await phone.restartApp();

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
});

test('a cold start after the idle timeout shows sign-in', async () => {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await phone.killApp();
  await server.advanceClock(61 * MINUTE_MS);

  await phone.startApp();

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('sign-out leaves nothing personal in storage', async () => {
  const { services } = await launchApp(server, ACCOUNTS.candidate);

  await openDrawerItem('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Welcome back');

  expect(services.secureStorage.entries.size).toBe(0);
  expect([...services.storage.entries.values()].join()).not.toContain(ACCOUNTS.candidate.email);
});
