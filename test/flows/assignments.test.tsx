import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { assignTest } from '../assignTest';
import { assignToTwoCandidates, buyOneSeatPackage } from '../bulkPackage';
import { pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = setUpTestServer();

async function createJoinCode(): Promise<string> {
  const admin = await server.createClient(ACCOUNTS.admin);
  const subscriptions = await admin.get('/assignable-subscriptions');
  const group = await admin.post('/groups', { body: { name: 'Open day', kind: 'other' } });
  const assignment = await admin.post('/assignments', {
    body: {
      subscriptionId: String(subscriptions.items[0]?.id),
      destinationGroupId: group.id,
      opensAt: new Date(server.getCurrentTime() - DAY_MS).toISOString(),
      closesAt: new Date(server.getCurrentTime() + DAY_MS).toISOString(),
      payer: 'institution',
      mode: 'self_register',
      idempotencyKey: 'open-day',
    },
  });
  return String(assignment.selfRegistration?.joinCode);
}

test('the builder keeps its draft through a purchase of the missing seat', async () => {
  const fetchPackageUsage = await buyOneSeatPackage(server);
  await launchApp(server, ACCOUNTS.admin);
  await assignToTwoCandidates();

  await pressButton('Buy more');
  await pressButton('Pay $5.00');
  await pressButton('Done');
  await pressButton('Send invitations');

  expect(await screen.findByLabelText('Invited: 2')).toBeOnTheScreen();
  expect(await fetchPackageUsage()).toEqual({ seatsRemaining: 0, attemptCounts: [2] });
});

test('a join link takes a candidate of another institution to their new attempt', async () => {
  const joinCode = await createJoinCode();
  await launchApp(server, ACCOUNTS.otherCandidate);
  await screen.findByLabelText('Profile tab');

  await openDeepLink(`join/${joinCode}`);
  await pressButton('Join');

  expect(await screen.findByRole('button', { name: 'Start test' })).toBeOnTheScreen();
});

test('live progress shows the age of its figures once the connection drops', async () => {
  const phone = await launchApp(server, ACCOUNTS.groupManager);
  await pressButton('Live progress');
  await screen.findByText('Live');

  await phone.setOnline(false);

  expect(await screen.findByText(/^\d+ (s|min) ago$/)).toBeOnTheScreen();
});

test('a count opens its people, where a manager gives extra time', async () => {
  const { assignmentId } = await assignTest(server, { isTimed: true });
  await launchApp(server, ACCOUNTS.groupManager);
  await screen.findByLabelText('Home tab');
  await openDeepLink(`assignments/${assignmentId}`);

  await pressButton('Invited: 1');
  await pressButton(ACCOUNTS.candidate.fullName);
  await pressButton('Give extra time');
  await pressButton('+25%');
  await pressButton('Save');

  expect(await screen.findByText(/5 min extra/)).toBeOnTheScreen();
});
