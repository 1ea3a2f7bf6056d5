import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';
import { registerFounder } from '../steps/accounts';
import { chooseLogo, fillWizardDetails } from '../steps/institutions';

test('wizard', async ({ preview, recorder }) => {
  await registerFounder(preview, { fullName: 'Selasi Doe', email: 'selasi@volta.example' });
  await expect(preview.getText('Name of your center')).toBeVisible();
  await recorder.captureScreen('institutions/wizard-details');
  await fillWizardDetails(preview, 'Volta Skills Agency');
  await preview.pressButton('Continue');
  await preview.chooseOption('Purple');
  await recorder.captureAppearance('institutions/wizard-branding');
  await chooseLogo(preview);
  await preview.pressButton('Continue');
  await recorder.captureAppearance('institutions/wizard-review');
  await preview.pressButton('Create center');
  await expect(preview.getText('Waiting for approval')).toBeVisible();
  await recorder.captureAppearance('institutions/pending-home');
  await preview.openTab('Finance');
  await recorder.captureAppearance('institutions/new-finance');
  await preview.pressButton('Assign an assessment');
  await recorder.captureAppearance('institutions/new-builder');
});

test('a currency without an exchange rate', async ({ preview, recorder }) => {
  await registerFounder(preview, { fullName: 'Aline Uwase', email: 'aline@kigali.example' });
  await fillWizardDetails(preview, 'Kigali Skills Center', 'Rwanda');
  await preview.pressButton('Continue');
  await preview.chooseOption('Purple');
  await preview.pressButton('Continue');
  await preview.pressButton('Create center');
  await preview.openTab('Catalog');
  await expect(preview.getText('No prices in RWF yet')).toBeVisible();
  await recorder.captureAppearance('institutions/prices-not-ready');
});

test('settings and audit log', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Settings');
  await recorder.captureScreen('institutions/settings');
  await preview.pressButton('Accra time');
  await recorder.captureScreen('institutions/details');
  await preview.pressButton('Time zone:');
  await recorder.captureAppearance('institutions/time-zones');
  await preview.pressButton('Close sheet');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Logo and colors');
  await preview.chooseOption('Yellow');
  await recorder.captureScreen('institutions/branding');
  await preview.chooseOption('Blue');
  await preview.pressButton('Save branding');
  await preview.pressButton('Go back');
  await preview.openDrawerItem('Audit log');
  await recorder.captureScreen('institutions/audit-log');
});

test('staff', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Staff');
  await preview.pressButton('Invite staff');
  await preview.fillField(
    'Full name',
    'Nana Akosua Oforiwaa Frimpong-Manso Boateng de la Fontaine',
  );
  await preview.fillField('Email', 'nana.akosua@northgate.example');
  await recorder.captureScreen('institutions/invite-staff');
  await preview.pressButton('Send invitation');
  await expect(preview.getText('No groups yet')).toBeVisible();
  await recorder.captureScreen('institutions/staff');
  await preview.pressButton('No groups yet');
  await recorder.captureScreen('institutions/staff-member');
  await preview.pressButton('Go back');
  await preview.pressButton('Daniel Okafor');
  await preview.pressButton('Their groups');
  await recorder.captureScreen('institutions/staff-access');
});
