import { screen, waitFor } from '@testing-library/react-native';

import { SessionEndedError } from '@/api/errors';
import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openDrawerItem, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const MINUTE_MS = 60_000;
const server = setUpTestServer();

test('a cold start without a network resumes the session', async () => {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await phone.setOnline(false);

  await phone.restartApp();

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
});

test('a cold start after the idle timeout says why it shows sign-in', async () => {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await phone.killApp();
  await server.advanceClock(61 * MINUTE_MS);

  await phone.startApp();

  expect(await screen.findByText(/You were away for a while/)).toBeOnTheScreen();
});

test('sign-out leaves nothing personal in storage', async () => {
  const { services } = await launchApp(server, ACCOUNTS.candidate);

  await openDrawerItem('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Welcome back');

  expect(services.secureStorage.entries.size).toBe(0);
  expect([...services.storage.entries.values()].join()).not.toContain(ACCOUNTS.candidate.email);
});

test('a response that arrives after sign-out is discarded', async () => {
  const { runtime } = await launchApp(server, ACCOUNTS.candidate);
  const response = runtime.sessionStore.getState().session?.api.get('/me');

  const signOut = runtime.sessionManager.endSession('signedOut');

  await expect(Promise.all([response, signOut])).rejects.toThrow(SessionEndedError);
});

test('a press without a touch, as from a screen reader, counts as activity', async () => {
  const { runtime } = await launchApp(server, ACCOUNTS.candidate);
  const recordActivity = jest.spyOn(runtime.sessionManager, 'recordActivity');

  await pressButton('Open menu');

  expect(recordActivity).toHaveBeenCalled();
});

test('a 401 returns to sign-in and says why', async () => {
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await phone.killApp();
  const otherDevice = await server.createClient(ACCOUNTS.candidate);

  await otherDevice.delete('/me/devices');
  await phone.startApp();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('the profile shows a new name after it is saved', async () => {
  await launchApp(server, ACCOUNTS.secondCandidate);
  await openTab('Profile');
  await pressButton('Edit details');

  await fillField('Full name', 'Yaw Asante-Boateng');
  await pressButton('Save');

  expect(await screen.findByText('Yaw Asante-Boateng')).toBeOnTheScreen();
});

test('a change of role erases what the previous role had cached', async () => {
  const adminApi = await server.createClient(ACCOUNTS.admin);
  const { runtime, services } = await launchApp(server, ACCOUNTS.groupManager);
  await waitFor(() => expect(services.storage.entries.get('queryCache')).toContain('/dashboard'));

  await adminApi.put('/staff/{membership_id}/access', {
    path: { membership_id: String(runtime.sessionStore.getState().identity?.membershipId) },
    body: { role: 'mentor', groupIds: [] },
  });

  await waitFor(() =>
    expect(services.storage.entries.get('queryCache')).not.toContain('/dashboard'),
  );
});
