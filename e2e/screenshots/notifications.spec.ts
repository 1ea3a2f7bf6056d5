import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';

test('notification list', async ({ preview, recorder }) => {
  await preview.server.runJob('record_reminders');
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.pressButton(/^Notifications/);
  await recorder.captureScreen('notifications/list');
});

test('failed deliveries', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.pressButton('failed deliver');
  await recorder.captureScreen('notifications/failed-deliveries');
});
