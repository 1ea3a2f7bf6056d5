import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { ACCOUNTS } from '@dev/testAccounts';

import { pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

async function assignClosingInThreeDays(candidateId: string) {
  const admin = await server.createClient(ACCOUNTS.otherAdmin);
  const [subscription] = (await admin.get('/assignable-subscriptions')).items;
  await admin.post('/assignments', {
    body: {
      subscriptionId: String(subscription?.id),
      groupIds: [],
      candidateIds: [candidateId],
      opensAt: new Date(server.getCurrentTime()).toISOString(),
      closesAt: addHours(server.getCurrentTime(), 72).toISOString(),
      payer: 'institution',
      mode: 'manual',
      idempotencyKey: 'reminder-check',
    },
  });
}

test('the reminder job records one reminder, and a second run on the same day none', async () => {
  const candidate = await server.createClient(ACCOUNTS.otherCandidate);
  await assignClosingInThreeDays(String((await candidate.get('/me')).membershipId));

  await server.runJob('record_reminders');
  const { items: itemsAfterFirstRun } = await candidate.get('/notifications');
  await server.runJob('record_reminders');

  expect(itemsAfterFirstRun.filter(item => item.kind === 'reminder')).toHaveLength(1);
  await launchApp(server, ACCOUNTS.otherCandidate);
  await pressButton(/^Notifications/);
  expect(await screen.findAllByText(/^Reminder: finish/)).toHaveLength(1);
});
