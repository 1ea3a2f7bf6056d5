import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test('assessments and the player', async ({ preview, page, context }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await preview.captureScreen('player/assessments');
  await preview.pressButton('Continue');
  await preview.captureScreen('player/likert');
  await context.setOffline(true);
  await page.getByRole('radio').nth(3).click();
  await expect(preview.getText('Question 14 of')).toBeVisible();
  await preview.pressButton('Back');
  await preview.captureScreen('player/offline');
  await preview.pressButton('Review');
  await preview.captureScreen('player/review');
  await context.setOffline(false);
  await preview.pressButton('Close test');

  await preview.pressButton(/Reasoning Skills.*Ready/);
  await preview.captureScreen('player/intro');
  await preview.pressButton('Start test');
  await page.getByRole('radio').first().click();
  await preview.captureScreen('player/timed');
  await preview.advanceClock(26 * MINUTE_MS);
  await expect(preview.getText('You answered 1 of')).toBeVisible();
  await preview.captureScreen('player/time-up');
  await context.setOffline(true);
  await preview.pressButton('Submit answers');
  await preview.captureScreen('player/will-submit');
  await preview.pressButton('Back to assessments');
  await preview.captureScreen('player/assessments-offline');
});

test('an unpaid test and a multi-select item', async ({ preview, page }) => {
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.captureScreen('player/assessments-unpaid');
  await preview.pressButton(/Career Interests.*closes/);
  await preview.captureScreen('player/intro-unpaid');

  await preview.advanceClock(8 * DAY_MS);
  await preview.openApp();
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.pressButton('Career Readiness');
  await preview.pressButton('Start test');
  await expect(preview.getText('Question 1 of')).toBeVisible();
  while ((await page.getByRole('checkbox').count()) === 0) {
    await preview.pressButton('Next');
  }
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await preview.captureScreen('player/multi');
});

test('a test that closes while it is being taken', async ({ preview, page }) => {
  const api = await preview.server.createClient(ACCOUNTS.secondCandidate);
  const attempt = (await api.get('/attempts')).items.find(({ isTimed }) => isTimed);
  const timeLeftMs = Date.parse(String(attempt?.closesAt)) - preview.server.getCurrentTime();
  await preview.advanceClock(timeLeftMs - 12 * MINUTE_MS);
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.pressButton(/Reasoning Skills.*Ready/);
  await preview.captureScreen('player/intro-shortened');
  await preview.pressButton('Start test');
  await page.route('**/answers', route => route.abort());
  await page.getByRole('radio').first().click();
  await preview.captureScreen('player/reconnecting');

  await preview.advanceClock(20 * MINUTE_MS);
  await page.unroute('**/answers');
  await preview.pressButton('Not now');
  await expect(preview.getText(/has closed.*unsent answer/)).toBeVisible();
  await preview.captureScreen('player/assessments-refused');
  await preview.pressButton('Open test');
  await preview.pressButton('Submit answers');
  await expect(preview.getText('Every answer is stored')).toBeVisible();
  await preview.captureScreen('player/synced-late');
});

test('late submissions', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Late submissions');
  await preview.captureScreen('player/late-submissions');
  await preview.pressButton('Accept all');
  await preview.pressButton('Accept and score');
  await expect(preview.getText('Nothing is waiting')).toBeVisible();
  await preview.captureScreen('player/late-submissions-empty');
});
