import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

test('sign-in and profile', async ({ preview }) => {
  await preview.captureScreen('accounts/sign-in');
  await preview.signIn(ACCOUNTS.candidate);
  await preview.openTab('Profile');
  await preview.captureScreen('accounts/profile');
  await preview.pressButton('Color scheme');
  await preview.captureScreen('accounts/color-scheme');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Open menu');
  await preview.captureScreen('accounts/drawer');
  await preview.pressButton('Sign out');
  await preview.captureScreen('accounts/sign-out');
});
