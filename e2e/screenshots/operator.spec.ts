import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

const DAY_MS = 24 * 60 * 60_000;

test('console', async ({ preview }) => {
  for (const jobName of ['record_reminders', 'deliver_mail', 'expire_attempts']) {
    await preview.server.runJob(jobName);
  }
  await preview.signIn(ACCOUNTS.operator);
  await preview.captureScreen('operator/home');
  await preview.pressButton('Email delivery');
  await preview.captureScreen('operator/failed-deliveries');
  await preview.pressButton('Go back');
  await preview.pressButton('Scheduled jobs');
  await preview.captureScreen('operator/jobs');
  await preview.pressButton('Go back');
  await preview.pressButton('Institutions to approve');
  await preview.captureScreen('operator/approval-queue');
  await preview.pressButton('Go back');
  await preview.openTab('Institutions');
  await preview.captureScreen('operator/institutions');
  await preview.pressButton('Savanna Careers');
  await preview.captureScreen('operator/institution-review');
  await preview.pressButton(/^Suspend$/);
  await preview.fillField('Reason', 'We could not verify your business registration.');
  await preview.captureScreen('operator/suspend');
  await preview.pressButton('Suspend institution');
  await expect(preview.getText('Suspended: We could not')).toBeVisible();
  await preview.captureScreen('operator/institution-suspended');
});

test('institution without an admin', async ({ preview }) => {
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
  await preview.captureScreen('operator/appoint-admin');
  await preview.pressButton('Send invitation');
  await expect(preview.getText(/^Invited$/)).toBeVisible();
  await preview.captureScreen('operator/admin-invited');
});
