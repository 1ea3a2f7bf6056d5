import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';
import { NON_EMPTY_CONDITIONS } from './support/variants';

const DAY_MS = 24 * 60 * 60_000;

test('console', async ({ preview, recorder }) => {
  for (const jobName of ['record_reminders', 'deliver_mail', 'expire_attempts']) {
    await preview.server.runJob(jobName);
  }
  await preview.signIn(ACCOUNTS.operator);
  await recorder.captureScreen('operator/home');
  await preview.pressButton('Email delivery');
  await recorder.captureScreen('operator/failed-deliveries');
  await preview.pressButton('Go back');
  await preview.pressButton('Scheduled jobs');
  await recorder.captureScreen('operator/jobs', NON_EMPTY_CONDITIONS);
  await preview.pressButton('Go back');
  await preview.pressButton('Institutions to approve');
  await recorder.captureScreen('operator/approval-queue');
  await preview.pressButton('Go back');
  await preview.openTab('Institutions');
  await recorder.captureScreen('operator/institutions');
  await preview.pressButton('Savanna Careers');
  await recorder.captureScreen('operator/institution-review');
  await preview.pressButton(/^Suspend$/);
  await preview.fillField('Reason', 'We could not verify your business registration.');
  await recorder.captureScreen('operator/suspend');
  await preview.pressButton('Suspend institution');
  await expect(preview.getText('Suspended: We could not')).toBeVisible();
  await recorder.captureAppearance('operator/institution-suspended');
});

test('institution without an admin', async ({ preview, recorder }) => {
  const adminApi = await preview.server.createClient(ACCOUNTS.otherAdmin);
  await adminApi.put('/me/deletion', { body: { password: ACCOUNTS.otherAdmin.password } });
  await preview.advanceClock(15 * DAY_MS);
  await preview.server.runJob('anonymize_users');
  await preview.signIn(ACCOUNTS.operator);
  await preview.pressButton('Admins to appoint');
  await preview.pressButton('Akoma Training');
  await preview.pressButton('Appoint an administrator');
  await preview.fillField('Full name', 'Esi Badu');
  await preview.fillField('Email', 'esi.badu@example.org');
  await recorder.captureScreen('operator/appoint-admin');
  await preview.pressButton('Send invitation');
  await expect(preview.getText(/^Invited$/)).toBeVisible();
  await recorder.captureAppearance('operator/admin-invited');
});
