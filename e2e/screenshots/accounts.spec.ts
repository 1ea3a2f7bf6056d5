import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';
import {
  acceptInvitation,
  confirmEmail,
  enterTotpCode,
  fillInviteCode,
  fillRegistrationForm,
  readTotpSecret,
} from '../steps/accounts';

test('sign-in', async ({ preview, recorder }) => {
  await expect(preview.getText('Welcome back')).toBeVisible();
  await recorder.captureScreen('accounts/sign-in');
  await preview.pressButton('Use an institution code');
  await preview.fillField('Institution code', 'NORTHGATE');
  await recorder.captureScreen('accounts/institution-code');
  await preview.pressButton('Continue');
  await preview.fillField('Email', ACCOUNTS.admin.email);
  await preview.fillField('Password', ACCOUNTS.admin.password);
  await expect(preview.getText('Northgate College')).toBeVisible();
  await recorder.captureAppearance('accounts/sign-in-branded');
  await preview.pressButton('Forgot password?');
  await recorder.captureScreen('accounts/forgot-password');
  await preview.fillField('New password', 'a long new password');
  await preview.pressButton('Send code');
  await expect(preview.getText('Check your mail')).toBeVisible();
  await recorder.captureAppearance('accounts/reset-code');
  await preview.pressButton('Go back');
  await preview.pressButton('Go back');
  await preview.pressButton('Sign in');
  await preview.pressButton('Use a recovery code');
  await recorder.captureScreen('accounts/mfa-recovery');
  await preview.pressButton('Go back');
  for (const remainingTryCount of [4, 3, 2, 1]) {
    await preview.fillField('6-digit code', '000000');
    await expect(preview.getText(`You have ${remainingTryCount}`)).toBeVisible();
  }
  await recorder.captureScreen('accounts/mfa-wrong-code');
  await preview.fillField('6-digit code', '000000');
  await expect(preview.getText('Try again in')).toBeVisible();
  await recorder.captureAppearance('accounts/mfa-locked');
});

test('registration', async ({ preview, recorder }) => {
  const email = 'abena@example.org';
  await fillRegistrationForm(preview, { fullName: 'Abena Ofori', email });
  await recorder.captureScreen('accounts/register');
  await preview.pressButton('Continue');
  await expect(preview.getText('Check your mail')).toBeVisible();
  await recorder.captureAppearance('accounts/confirm-email');
  await confirmEmail(preview, email);
  const totpSecret = await readTotpSecret(preview);
  await preview.fillField('6-digit code', '4817');
  await recorder.captureScreen('accounts/mfa-setup');
  await enterTotpCode(preview, totpSecret);
  await expect(preview.getText('Save your recovery codes')).toBeVisible();
  await recorder.captureAppearance('accounts/recovery-codes');
  await preview.pressButton('I have saved my codes');
  await preview.pressButton(/^(Go back|Close)$/);
  await expect(preview.getText('No invitations yet')).toBeVisible();
  await recorder.captureScreen('accounts/welcome');
});

test('joining and profile', async ({ preview, recorder }) => {
  const contact = { email: 'zoe@example.org', fullName: 'Zoé Diallo' };
  await (await preview.server.createClient(ACCOUNTS.admin)).post('/candidates', { body: contact });
  await fillInviteCode(preview, await preview.server.readMailedCode(contact.email));
  await recorder.captureScreen('accounts/enter-code');
  await preview.pressButton('Continue');
  await expect(preview.getText('You are invited')).toBeVisible();
  await recorder.captureAppearance('accounts/invitation');
  await acceptInvitation(preview);
  await preview.openTab('Profile');
  await recorder.captureScreen('accounts/profile');
  await preview.pressButton('Edit details');
  await recorder.captureScreen('accounts/edit-details');
  await preview.pressButton('Close');
  await preview.pressButton('Change password');
  await recorder.captureScreen('accounts/change-password');
  await preview.pressButton('Close');
  await (
    await preview.server.createClient(ACCOUNTS.otherAdmin)
  ).post('/candidates', { body: contact });
  await preview.pressButton('Open menu');
  await recorder.captureAppearance('accounts/drawer');
  await preview.pressButton('Switch institution');
  await expect(preview.getText('Akoma Training')).toBeVisible();
  await recorder.captureScreen('accounts/memberships');
  await preview.pressButton('Akoma Training');
  await recorder.captureAppearance('accounts/accept-invitation');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Join with a code');
  await preview.fillField('Code', await preview.server.readMailedCode(contact.email));
  await preview.pressButton('Continue');
  await expect(preview.getText('You are invited')).toBeVisible();
  await recorder.captureAppearance('accounts/invitation-signed-in');
});

test('devices, MFA reset and idle timeout', async ({ preview, recorder }) => {
  await preview.server.logIn(ACCOUNTS.operator);
  await preview.signIn(ACCOUNTS.operator);
  await preview.openDrawerItem('Reset two-step');
  await recorder.captureScreen('accounts/mfa-reset');
  await preview.pressButton('Go back');
  await preview.openDrawerItem('Profile');
  await recorder.captureScreen('accounts/account');
  await preview.pressButton('Signed-in devices');
  await expect(preview.getText('This one')).toBeVisible();
  await recorder.captureScreen('accounts/devices');
  await preview.advanceClock(16 * 60_000);
  await preview.page.mouse.click(200, 600);
  await expect(preview.getText('You were away')).toBeVisible();
  await recorder.captureAppearance('accounts/idle-timeout');
  await fillInviteCode(preview, 'AKOMA');
  await preview.pressButton('Continue');
  await expect(preview.getText('I already have an account')).toBeVisible();
  await recorder.captureAppearance('accounts/institution-link');
});

test('an expired invitation link', async ({ preview, recorder, page }) => {
  await expect(preview.getText('Welcome back')).toBeVisible();
  await page.evaluate(() => previewControls.openLink('invite/AAAAA22222'));
  await expect(preview.getText('This link was used or has expired')).toBeVisible();
  await recorder.captureAppearance('accounts/expired-link');
});
