import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

test('download and deletion', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await preview.openTab('Profile');
  await preview.pressButton('Privacy and your data');
  await preview.captureScreen('privacy/overview');
  await preview.pressButton('Request deletion');
  await preview.fillField('Password', ACCOUNTS.candidate.password);
  await preview.captureScreen('privacy/request');
  await preview.pressButton('Delete my account');
  await preview.getText('Keep my account').waitFor();
  await preview.captureScreen('privacy/requested');
});
