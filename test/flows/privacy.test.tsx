import { screen, waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

async function openPrivacyScreen() {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await openTab('Profile');
  await pressButton('Privacy and your data');
  return phone;
}

test('a candidate downloads their data as a file', async () => {
  const { services } = await openPrivacyScreen();

  await pressButton('Download my data');

  await waitFor(() =>
    expect(services.sharing.shareTextFile.mock.lastCall?.[0].content).toContain(
      ACCOUNTS.candidate.email,
    ),
  );
});

test('a requested deletion can be cancelled', async () => {
  await openPrivacyScreen();
  await pressButton('Request deletion');
  await fillField('Password', ACCOUNTS.candidate.password);
  await pressButton('Delete my account');

  await pressButton('Keep my account');

  expect(await screen.findByText('Request deletion')).toBeOnTheScreen();
});
