import { screen } from '@testing-library/react-native';

import { ACCOUNTS, generateTotpCode } from '@dev/testAccounts';

import {
  NEW_PASSWORD,
  readTotpSecret,
  redeemMailedInvitation,
  submitSignIn,
} from '../accountActions';
import { fillField, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('an admin without MFA reaches the dashboard only after setting it up with a valid code', async () => {
  const email = 'new.admin@northgate.example';
  const adminApi = await server.createClient(ACCOUNTS.admin);
  await adminApi.post('/staff', { body: { email, fullName: 'Adjoa Poku', role: 'admin' } });
  await redeemMailedInvitation(server, email);
  await launchApp(server);

  await submitSignIn({ email, password: NEW_PASSWORD });
  const secret = await readTotpSecret();
  expect(screen.getByLabelText('QR code for your authenticator app')).toBeOnTheScreen();

  await fillField('6-digit code', generateTotpCode(secret, 0));
  await screen.findByText('That code is not right. You have 4 tries left.');
  expect(screen.queryByLabelText('Home tab')).not.toBeOnTheScreen();

  await fillField('6-digit code', generateTotpCode(secret, server.getCurrentTime()));
  await pressButton('I have saved my codes');
  expect(await screen.findByLabelText('Home tab')).toBeOnTheScreen();
});
