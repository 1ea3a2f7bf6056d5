import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { assignTest } from '../assignTest';
import { assignToTwoCandidates, buyOneSeatPackage } from '../bulkPackage';
import { fillField, pressButton, pressControl } from '../interactions';
import { confirmLatestPayment } from '../paymentActions';
import { launchApp, setUpTestServer } from '../testPhone';

const HOUR_MS = 60 * 60 * 1000;
const server = setUpTestServer();

test('a draft outlasts an idle sign-out while its purchase waits for the operator', async () => {
  await buyOneSeatPackage(server);
  const phone = await launchApp(server, ACCOUNTS.admin);
  phone.services.billing.behavior = 'defer';
  await assignToTwoCandidates();
  await pressButton('Buy more');
  await pressButton('Pay $5.00');
  await screen.findByText('Waiting for your payment');

  await phone.killApp();
  await server.advanceClock(3 * HOUR_MS);
  await confirmLatestPayment(await server.createClient(ACCOUNTS.operator));
  await phone.startApp();
  await phone.signIn(ACCOUNTS.admin);
  await pressButton('Draft: Work Values');
  await pressButton('Review');
  await pressButton('Send invitations');

  expect(await screen.findByLabelText('Invited: 2')).toBeOnTheScreen();
});

test('candidates to add are kept across a restart while their seats are bought', async () => {
  const { title, assignmentId } = await assignTest(server);
  const phone = await launchApp(server, ACCOUNTS.admin);
  await openDeepLink(`assignments/${assignmentId}`);
  await pressButton('Add candidates');
  await pressButton(/^Individual candidates:/);
  await fillField(/^Search/, ACCOUNTS.secondCandidate.email);
  await pressControl('checkbox', ACCOUNTS.secondCandidate.fullName);
  await pressButton('Done');
  await pressButton('Send invitations');
  await pressButton('Buy more');
  await pressButton('Pay $5.00');
  await screen.findByText('Payment received');
  await phone.restartApp();

  await pressButton(`Draft: ${title}`);
  await pressButton('Send invitations');

  expect(await screen.findByText('1 candidate invited')).toBeOnTheScreen();
});

test('a draft can be deleted', async () => {
  const admin = await server.createClient(ACCOUNTS.otherAdmin);
  const { items } = await admin.get('/assignable-subscriptions');
  await admin.put('/assignment-drafts', {
    body: {
      subscriptionId: String(items[0]?.id),
      opensAt: new Date(server.getCurrentTime()).toISOString(),
      closesAt: new Date(server.getCurrentTime() + HOUR_MS).toISOString(),
      payer: 'institution',
      mode: 'manual',
      idempotencyKey: 'obsolete',
    },
  });
  await launchApp(server, ACCOUNTS.otherAdmin);

  await pressButton(/^Draft:/);
  await pressButton('Delete draft');
  await pressButton('Delete');

  await screen.findByText('Draft deleted');
  expect((await admin.get('/dashboard')).drafts).toEqual([]);
});
