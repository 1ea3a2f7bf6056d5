import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { type Preview, test } from '../preview';
import {
  acceptInvitation,
  confirmEmail,
  enterTotpCode,
  fillInviteCode,
  fillRegistrationForm,
  readTotpSecret,
} from '../steps/accounts';

async function captureWithText(preview: Preview, text: string, name: string): Promise<void> {
  await expect(preview.getText(text)).toBeVisible();
  await preview.captureScreen(`accounts/${name}`);
}

test('sign-in', async ({ preview }) => {
  await captureWithText(preview, 'Welcome back', 'sign-in');
  await preview.pressButton('Use an institution code');
  await preview.fillField('Institution code', 'NORTHGATE');
  await preview.captureScreen('accounts/institution-code');
  await preview.pressButton('Continue');
  await preview.fillField('Email', ACCOUNTS.admin.email);
  await preview.fillField('Password', ACCOUNTS.admin.password);
  await captureWithText(preview, 'Northgate College', 'sign-in-branded');
  await preview.pressButton('Forgot password?');
  await preview.captureScreen('accounts/forgot-password');
  await preview.pressButton('Go back');
  await preview.pressButton('Sign in');
  await preview.pressButton('Use a recovery code');
  await preview.captureScreen('accounts/mfa-recovery');
  await preview.pressButton('Go back');
  for (const remainingTryCount of [4, 3, 2, 1]) {
    await preview.fillField('6-digit code', '000000');
    await expect(preview.getText(`You have ${remainingTryCount}`)).toBeVisible();
  }
  await preview.captureScreen('accounts/mfa-wrong-code');
  await preview.fillField('6-digit code', '000000');
  await captureWithText(preview, 'Try again in', 'mfa-locked');
});

test('registration', async ({ preview }) => {
  const email = 'abena@example.org';
  await fillRegistrationForm(preview, { fullName: 'Abena Ofori', email });
  await preview.captureScreen('accounts/register');
  await preview.pressButton('Continue');
  await captureWithText(preview, 'Check your mail', 'confirm-email');
  await confirmEmail(preview, email);
  const totpSecret = await readTotpSecret(preview);
  await preview.fillField('6-digit code', '4817');
  await preview.captureScreen('accounts/mfa-setup');
  await enterTotpCode(preview, totpSecret);
  await captureWithText(preview, 'Save your recovery codes', 'recovery-codes');
  await preview.pressButton('I have saved my codes');
  await preview.pressButton(/^(Go back|Close)$/);
  await captureWithText(preview, 'No invitations yet', 'welcome');
});

test('joining and profile', async ({ preview }) => {
  const contact = { email: 'zoe@example.org', fullName: 'Zoé Diallo' };
  await (await preview.server.createClient(ACCOUNTS.admin)).post('/candidates', { body: contact });
  await fillInviteCode(preview, await preview.server.readMailedCode(contact.email));
  await preview.captureScreen('accounts/enter-code');
  await preview.pressButton('Continue');
  await captureWithText(preview, 'You are invited', 'invitation');
  await acceptInvitation(preview);
  await preview.openTab('Profile');
  await preview.captureScreen('accounts/profile');
  await preview.pressButton('Edit details');
  await preview.captureScreen('accounts/edit-details');
  await preview.pressButton('Close');
  await preview.pressButton('Change password');
  await preview.captureScreen('accounts/change-password');
  await preview.pressButton('Close');
  await (
    await preview.server.createClient(ACCOUNTS.otherAdmin)
  ).post('/candidates', { body: contact });
  await preview.pressButton('Open menu');
  await preview.captureScreen('accounts/drawer');
  await preview.pressButton('Switch institution');
  await captureWithText(preview, 'Akoma Training', 'memberships');
  await preview.pressButton('Akoma Training');
  await preview.captureScreen('accounts/accept-invitation');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Join with a code');
  await preview.fillField('Code', await preview.server.readMailedCode(contact.email));
  await preview.pressButton('Continue');
  await captureWithText(preview, 'You are invited', 'invitation-signed-in');
});

test('devices, MFA reset and idle timeout', async ({ preview }) => {
  await preview.server.logIn(ACCOUNTS.operator);
  await preview.signIn(ACCOUNTS.operator);
  await preview.openDrawerItem('Reset two-step');
  await preview.captureScreen('accounts/mfa-reset');
  await preview.pressButton('Go back');
  await preview.openDrawerItem('Profile');
  await preview.captureScreen('accounts/account');
  await preview.pressButton('Signed-in devices');
  await captureWithText(preview, 'This one', 'devices');
  await preview.advanceClock(16 * 60_000);
  await preview.page.mouse.click(200, 600);
  await captureWithText(preview, 'You were away', 'idle-timeout');
  await fillInviteCode(preview, 'AKOMA');
  await preview.pressButton('Continue');
  await captureWithText(preview, 'I already have an account', 'institution-link');
});
