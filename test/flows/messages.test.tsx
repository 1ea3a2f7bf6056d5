import { screen, waitFor } from '@testing-library/react-native';

import type { ApiClient } from '@/api/client';
import { NetworkError } from '@/api/errors';
import type { Session } from '@/store/sessionStore';
import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton } from '../interactions';
import { findDemoConnection } from '../mentoringActions';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const MESSAGES_ROUTE = '/conversations/{connection_id}/messages';
const server = setUpTestServer();

let mentorApi: ApiClient;
let path: { connection_id: string };

beforeAll(async () => {
  mentorApi = await server.createClient(ACCOUNTS.mentor);
  path = await findDemoConnection(mentorApi);
});

async function openCandidateConversation(): Promise<TestPhone> {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await openTab('Mentors');
  await pressButton(/^Messages/);
  await pressButton(ACCOUNTS.mentor.fullName);
  await screen.findAllByText(/^Sent /);
  return phone;
}

async function sendOffline(phone: TestPhone, body: string): Promise<void> {
  await phone.setOnline(false);
  await fillField('Message', body);
  await pressButton('Send');
  await screen.findByText('Will send when online');
}

async function countStoredMessages(body: string): Promise<number> {
  const { items } = await mentorApi.get(MESSAGES_ROUTE, { path });
  return items.filter(message => message.body === body).length;
}

test('a message from the other side appears in the open conversation', async () => {
  const phone = await openCandidateConversation();
  await waitFor(() => expect(phone.runtime.sessionStore.getState().isSocketConnected).toBe(true));

  await mentorApi.post(MESSAGES_ROUTE, {
    path,
    body: { body: 'Are you there?', idempotencyKey: 'live' },
  });

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
});

test('a message that arrives on another screen is counted on the tab', async () => {
  const phone = await openCandidateConversation();
  await pressButton('Go back');
  await openTab('Assessments');
  await waitFor(() => expect(phone.runtime.sessionStore.getState().isSocketConnected).toBe(true));

  await mentorApi.post(MESSAGES_ROUTE, {
    path,
    body: { body: 'See you soon', idempotencyKey: 'unread' },
  });

  const [badge] = await screen.findAllByLabelText('1 unread message');
  expect(badge).toBeOnTheScreen();
});

test('a message written offline survives a restart and arrives once', async () => {
  const phone = await openCandidateConversation();
  await sendOffline(phone, 'Written on the bus');

  await phone.restartApp();
  await phone.setOnline(true);

  await waitFor(async () => expect(await countStoredMessages('Written on the bus')).toBe(1));
});

test('a sent message stays in the thread when the reload fails', async () => {
  const phone = await openCandidateConversation();
  const { api } = phone.runtime.sessionStore.getState().session as Session;
  jest.spyOn(api, 'get').mockRejectedValue(new NetworkError('timeout'));

  await fillField('Message', 'Sent on one bar');
  await pressButton('Send');
  await waitFor(async () => expect(await countStoredMessages('Sent on one bar')).toBe(1));
  await waitFor(() => expect(screen.queryByText('Sending')).not.toBeOnTheScreen());

  expect(screen.getByText('Sent on one bar')).toBeOnTheScreen();
});

test('the next person on the phone neither sees nor sends a pending message', async () => {
  const phone = await openCandidateConversation();
  await sendOffline(phone, 'Still private');

  await phone.signIn(ACCOUNTS.mentor);
  await phone.setOnline(true);
  await openTab('Messages');
  await pressButton(ACCOUNTS.candidate.fullName);
  await screen.findAllByText(/^Sent /);

  expect(screen.queryByText('Still private')).not.toBeOnTheScreen();
  expect(await countStoredMessages('Still private')).toBe(0);
});
