import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { type Preview, test } from '../preview';

async function registerFounder(preview: Preview, email: string): Promise<void> {
  await preview.pressButton('Create an account');
  await preview.fillField('Full name', 'Selasi Doe');
  await preview.fillField('Email', email);
  await preview.fillField('Password', 'a long new password');
  await preview.pressButton('Continue');
  await expect(preview.getText('Check your mail')).toBeVisible();
  await preview.fillField('6-digit code', await preview.server.readMailedCode(email));
  const secret = (await preview.getText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await preview.fillField('6-digit code', await preview.server.generateFreshTotpCode(secret));
  await preview.pressButton('I have saved my codes');
}

test('wizard', async ({ preview, page }) => {
  await registerFounder(preview, 'selasi@volta.example');
  await preview.fillField('Name of your center', 'Volta Skills Agency');
  await preview.chooseOption('Training');
  await preview.pressButton('Country:');
  await preview.fillField('Search', 'Ghana');
  await preview.chooseOption('Ghana');
  await preview.captureScreen('institutions/wizard-details');
  await preview.pressButton('Continue');
  await preview.chooseOption('Purple');
  await preview.captureScreen('institutions/wizard-branding');
  const fileChooser = page.waitForEvent('filechooser');
  await preview.pressButton('PNG or JPG');
  await (await fileChooser).setFiles('test/fixtures/logo.png');
  await preview.pressButton('Continue');
  await preview.captureScreen('institutions/wizard-review');
  await preview.pressButton('Create center');
  await expect(preview.getText('Waiting for approval')).toBeVisible();
  await preview.captureScreen('institutions/pending-home');
});

test('settings and audit log', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Settings');
  await preview.captureScreen('institutions/settings');
  await preview.pressButton('Accra time');
  await preview.captureScreen('institutions/details');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Logo and colors');
  await preview.chooseOption('Yellow');
  await preview.captureScreen('institutions/branding');
  await preview.chooseOption('Blue');
  await preview.pressButton('Save branding');
  await preview.pressButton('Go back');
  await preview.openDrawerItem('Audit log');
  await preview.captureScreen('institutions/audit-log');
});

test('staff', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Staff');
  await preview.pressButton('Invite staff');
  await preview.fillField(
    'Full name',
    'Nana Akosua Oforiwaa Frimpong-Manso Boateng de la Fontaine',
  );
  await preview.fillField('Email', 'nana.akosua@northgate.example');
  await preview.captureScreen('institutions/invite-staff');
  await preview.pressButton('Send invitation');
  await expect(preview.getText('No groups yet')).toBeVisible();
  await preview.captureScreen('institutions/staff');
  await preview.pressButton('No groups yet');
  await preview.captureScreen('institutions/staff-member');
  await preview.pressButton('Go back');
  await preview.pressButton('Daniel Okafor');
  await preview.pressButton('Their groups');
  await preview.captureScreen('institutions/staff-access');
});
