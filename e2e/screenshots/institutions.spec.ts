import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';
import { registerFounder } from '../steps/accounts';
import { chooseLogo, fillWizardDetails } from '../steps/institutions';

test('wizard', async ({ preview }) => {
  await registerFounder(preview, { fullName: 'Selasi Doe', email: 'selasi@volta.example' });
  await fillWizardDetails(preview, 'Volta Skills Agency');
  await preview.captureScreen('institutions/wizard-details');
  await preview.pressButton('Continue');
  await preview.chooseOption('Purple');
  await preview.captureScreen('institutions/wizard-branding');
  await chooseLogo(preview);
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
