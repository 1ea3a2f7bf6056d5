import { act, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { submitSignIn } from '../accountActions';
import { assignTest, finishTest, startTest } from '../assignTest';
import { findDemoConnection } from '../mentoringActions';
import { launchApp, setUpTestServer, type TestPhone } from '../testPhone';

const HOUR_MS = 60 * 60_000;
const server = setUpTestServer();

function getScheduledText({ services }: TestPhone): string {
  return services.notifications.scheduled.map(reminder => reminder.body).join();
}

test('a notification pressed after the idle timeout opens after the sign-in', async () => {
  const { services } = await launchApp(server, ACCOUNTS.candidate);
  await server.advanceClock(2 * HOUR_MS);

  await act(async () => services.notifications.pressNotification('privacy'));
  await submitSignIn(ACCOUNTS.candidate);

  expect(await screen.findByText('Download my data')).toBeOnTheScreen();
});

test('a new message raises a notification on a phone whose clock is ahead', async () => {
  const mentorApi = await server.createClient(ACCOUNTS.mentor);
  const path = await findDemoConnection(mentorApi);
  const phone = await launchApp(server);
  phone.clockErrorMs = HOUR_MS;
  await phone.signIn(ACCOUNTS.candidate);
  await waitFor(() => {
    const { isSocketConnected, session } = phone.runtime.sessionStore.getState();
    expect([isSocketConnected, session?.queryClient.isFetching()]).toEqual([true, 0]);
  });

  await mentorApi.post('/conversations/{connection_id}/messages', {
    path,
    body: { body: 'Are you there?', idempotencyKey: 'push' },
  });

  await waitFor(() =>
    expect(phone.services.notifications.displayed).toMatchObject([{ title: 'New message' }]),
  );
});

test('submitting a test removes its local reminder', async () => {
  const { title } = await assignTest(server, { closesInMin: 5 * 24 * 60 });
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await waitFor(() => expect(getScheduledText(phone)).toContain(title));

  await startTest(title);
  await finishTest();

  await waitFor(() => expect(getScheduledText(phone)).not.toContain(title));
});
