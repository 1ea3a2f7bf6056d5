import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

test('notification list', async ({ preview }) => {
  await preview.server.runJob('record_reminders');
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.pressButton(/^Notifications/);
  await preview.captureScreen('notifications/list');
});
