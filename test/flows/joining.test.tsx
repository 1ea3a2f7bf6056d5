import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import {
  NEW_PASSWORD,
  openDeepLink,
  readTotpSecret,
  redeemMailedInvitation,
  submitSignIn,
} from '../accountActions';
import { fillField, openDrawerItem, pressButton, pressControl } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

async function inviteCandidate(email: string): Promise<void> {
  const adminApi = await server.createClient(ACCOUNTS.admin);
  await adminApi.post('/candidates', { body: { email, fullName: 'Zoé Diallo' } });
}

async function submitRegistration(email: string): Promise<void> {
  await fillField('Full name', 'Zoé Diallo');
  await fillField('Email', email);
  await fillField('Password', NEW_PASSWORD);
  await pressButton('Continue');
  await screen.findByText('Check your mail');
}

test('an invitation link that launches the app creates the account, and opens only once', async () => {
  await inviteCandidate('linked@example.org');
  const code = await server.readMailedCode('linked@example.org');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`pathloom://invite/${code}`);

  await launchApp(server);
  await screen.findByText('Who sees your results');
  await fillField('Password', NEW_PASSWORD);
  await pressButton('Join');

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
  expect(screen.queryByText('Have a code?')).not.toBeOnTheScreen();
});

test('applying the brand of a linked code does not look it up again', async () => {
  await inviteCandidate('branded@example.org');
  const code = await server.readMailedCode('branded@example.org');
  const { runtime } = await launchApp(server);
  const post = jest.spyOn(runtime.publicApi, 'post');

  await openDeepLink(`invite/${code}`);
  await fillField('Full name', 'Zoé');

  expect(post).toHaveBeenCalledTimes(1);
});

test('a confirmed address accepts its invitation without the code', async () => {
  await inviteCandidate('confirmed@example.org');
  await launchApp(server);
  await server.listMails('confirmed@example.org');
  await pressButton('Create an account');
  await pressControl('radio', 'Join an institution');
  await submitRegistration('confirmed@example.org');
  await fillField('6-digit code', await server.readMailedCode('confirmed@example.org'));

  await pressButton('Northgate College');
  await screen.findByText('Who sees your results');
  await pressButton('Accept invitation');

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
});

test('a new user joins with the code of an institution that allows self-registration', async () => {
  const adminApi = await server.createClient(ACCOUNTS.otherAdmin);
  await adminApi.patch('/institution', { body: { allowsSelfRegistration: true } });
  await launchApp(server);
  await pressButton('I have an invite code');
  await fillField('Code', 'akoma');
  await pressButton('Continue');

  await pressButton('Create an account');
  await submitRegistration('unregistered@example.org');
  await fillField('6-digit code', await server.readMailedCode('unregistered@example.org'));
  await pressButton('Join');

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
});

test('a join link takes a new user through registration to the assessment', async () => {
  const adminApi = await server.createClient(ACCOUNTS.admin);
  const { items } = await adminApi.get('/assignments');
  const assignmentId = String(items.find(item => item.mode === 'self_register')?.id);
  const { selfRegistration } = await adminApi.get('/assignments/{assignment_id}', {
    path: { assignment_id: assignmentId },
  });
  await launchApp(server);
  await screen.findByText('Welcome back');

  await openDeepLink(`join/${selfRegistration?.joinCode}`);
  await screen.findByText('Your assessment is waiting');
  await pressButton('Create an account');
  await submitRegistration('joiner@example.org');
  await fillField('6-digit code', await server.readMailedCode('joiner@example.org'));
  await pressButton('Join');

  expect(await screen.findByRole('button', { name: /^(Buy for|Start test)/ })).toBeOnTheScreen();
});

test('going back from the confirmation code keeps the email', async () => {
  await launchApp(server);
  await pressButton('Create an account');
  await submitRegistration('mistyped@example.org');

  await pressButton('Go back');

  expect(await screen.findByDisplayValue('mistyped@example.org')).toBeOnTheScreen();
});

test('going back from the confirmation code clears the password', async () => {
  await launchApp(server);
  await pressButton('Create an account');
  await submitRegistration('unattended@example.org');

  await pressButton('Go back');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
});

test('a candidate who accepts a staff role sets up MFA before entering it', async () => {
  const { email, fullName } = ACCOUNTS.otherCandidate;
  const adminApi = await server.createClient(ACCOUNTS.admin);
  await adminApi.post('/staff', { body: { email, fullName, role: 'mentor' } });
  const { runtime } = await launchApp(server, ACCOUNTS.otherCandidate);

  await openDrawerItem('Switch institution');
  await pressButton('Northgate College');
  await pressButton('Accept invitation');
  await fillField('6-digit code', await server.generateFreshTotpCode(await readTotpSecret()));
  await pressButton('I have saved my codes');

  await waitFor(() => expect(runtime.sessionStore.getState().identity?.role).toBe('mentor'));
});

test('a link that needs a session opens after sign-in', async () => {
  await launchApp(server);
  await screen.findByText('Welcome back');

  await openDeepLink('profile');
  await submitSignIn(ACCOUNTS.candidate);

  expect(await screen.findByText('Signed-in devices')).toBeOnTheScreen();
});

test('the link of a used invitation leads to sign-in', async () => {
  await inviteCandidate('joined@example.org');
  await redeemMailedInvitation(server, 'joined@example.org');
  await launchApp(server);

  await openDeepLink(`invite/${await server.readMailedCode('joined@example.org')}`);

  expect(await screen.findByRole('button', { name: 'Go to sign-in' })).toBeOnTheScreen();
});

test('a mailed link switches to the membership that it was sent to', async () => {
  const { email, fullName } = ACCOUNTS.admin;
  const adminApi = await server.createClient(ACCOUNTS.admin);
  const { id } = await adminApi.post('/staff', { body: { email, fullName, role: 'mentor' } });
  await adminApi.post('/me/memberships/{membership_id}/accept', { path: { membership_id: id } });
  await launchApp(server, ACCOUNTS.admin);

  await openDeepLink(`memberships/${id}/sessions`);

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});
