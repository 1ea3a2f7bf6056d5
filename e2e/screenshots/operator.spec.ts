import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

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
