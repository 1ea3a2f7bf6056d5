import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { NEW_PASSWORD, submitSignIn } from '../accountActions';
import { fillField, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('an institution code brands the sign-in screen, also after a cold start', async () => {
  const phone = await launchApp(server);
  await pressButton('Use an institution code');
  await fillField('Institution code', 'northgate');
  await pressButton('Continue');
  await screen.findByText('Northgate College');

  await phone.setOnline(false);
  await phone.restartApp();

  expect(await screen.findByText('Northgate College')).toBeOnTheScreen();
});

test('a store build shows its own brand, and no way to choose another', async () => {
  const phone = await launchApp(server);
  phone.institutionCode = 'NORTHGATE';

  await phone.restartApp();

  expect(await screen.findByText('Northgate College')).toBeOnTheScreen();
  expect(screen.queryByText('Use another institution')).not.toBeOnTheScreen();
});

test('a sign-in that cannot reach the API can be retried without typing again', async () => {
  const phone = await launchApp(server);
  await phone.setOnline(false);
  await submitSignIn(ACCOUNTS.candidate);
  await screen.findByText(/We could not reach the server/);

  await phone.setOnline(true);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
});

test('the fifth wrong code shows the time left of the lockout', async () => {
  await launchApp(server);
  await submitSignIn(ACCOUNTS.mentor);

  for (const remainingTryCount of [4, 3, 2, 1]) {
    await fillField('6-digit code', '000000');
    await screen.findByText(new RegExp(`You have ${remainingTryCount}`));
  }
  await fillField('6-digit code', '000000');

  expect(await screen.findByText(/Try again in (15:00|14:5\d)/)).toBeOnTheScreen();
});

test('resetting a forgotten password signs in', async () => {
  const { email } = ACCOUNTS.secondCandidate;
  await launchApp(server);
  await fillField('Email', email);
  await pressButton('Forgot password?');

  await fillField('New password', NEW_PASSWORD);
  await pressButton('Send code');
  await screen.findByText('Check your mail');
  await fillField('6-digit code', await server.readMailedCode(email));

  expect(await screen.findByLabelText('Profile tab')).toBeOnTheScreen();
});
