import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';

test('download and deletion', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await preview.openTab('Profile');
  await preview.pressButton('Privacy and your data');
  await recorder.captureScreen('privacy/overview');
  await preview.pressButton('Request deletion');
  await preview.fillField('Password', ACCOUNTS.candidate.password);
  await recorder.captureAppearance('privacy/request');
  await preview.pressButton('Delete my account');
  await preview.getText('Keep my account').waitFor();
  await recorder.captureAppearance('privacy/requested');
});
