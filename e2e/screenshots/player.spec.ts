import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';
import { SMALL_VIEWPORT } from './support/variants';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test('assessments and the player', async ({ preview, recorder, page, context }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await recorder.captureScreen('player/assessments');
  await preview.pressButton('Continue');
  await recorder.captureScreen('player/likert');
  await context.setOffline(true);
  await page.getByRole('radio').nth(3).click();
  await expect(preview.getText('Question 14 of')).toBeVisible();
  await preview.pressButton('Back');
  await recorder.captureAppearance('player/offline');
  await preview.pressButton('Review');
  await recorder.captureAppearance('player/review');
  await context.setOffline(false);
  await preview.pressButton('Close test');

  await preview.pressButton(/Reasoning Skills.*Ready/);
  await recorder.captureScreen('player/intro');
  await preview.pressButton('Start test');
  await expect(preview.getText('Question 1 of')).toBeVisible();
  await recorder.captureAppearance('player/timed');
  await page.getByRole('radio').first().click();
  await expect(preview.getText('Question 2 of')).toBeVisible();
  await preview.advanceClock(26 * MINUTE_MS);
  await expect(preview.getText('You answered 1 of')).toBeVisible();
  await recorder.captureAppearance('player/time-up');
  await context.setOffline(true);
  await preview.pressButton('Submit answers');
  await recorder.captureAppearance('player/will-submit');
  await preview.pressButton('Back to assessments');
  await recorder.captureAppearance('player/assessments-offline');
});

test('all five answers fit a small phone', async ({ preview, page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await preview.signIn(ACCOUNTS.candidate);

  await preview.pressButton('Continue');

  await expect(page.getByRole('radio').nth(4)).toBeInViewport({ ratio: 1 });
});

test('a test that cannot be downloaded', async ({ preview, recorder, page }) => {
  await page.route('**/attempts/*/content', route => route.abort());
  await preview.signIn(ACCOUNTS.candidate);
  await preview.pressButton('Continue');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await recorder.captureAppearance('player/download-failed');
});

test('an unpaid test', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.secondCandidate);
  await recorder.captureAppearance('player/assessments-unpaid');
  await preview.pressButton(/Career Interests.*closes/);
  await recorder.captureAppearance('player/intro-unpaid');
});

test('a multi-select item', async ({ preview, recorder, page }) => {
  await preview.advanceClock(8 * DAY_MS);
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.pressButton('Career Readiness');
  await preview.pressButton('Start test');
  await expect(preview.getText('Question 1 of')).toBeVisible();
  while ((await page.getByRole('checkbox').count()) === 0) {
    await preview.pressButton('Next');
  }
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await recorder.captureAppearance('player/multi');
});

test('a test that closes while it is being taken', async ({ preview, recorder, page }) => {
  const api = await preview.server.createClient(ACCOUNTS.secondCandidate);
  const attempt = (await api.get('/attempts')).items.find(({ isTimed }) => isTimed);
  const timeLeftMs = Date.parse(String(attempt?.closesAt)) - preview.server.getCurrentTime();
  await preview.advanceClock(timeLeftMs - 12 * MINUTE_MS);
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.pressButton(/Reasoning Skills.*Ready/);
  await recorder.captureAppearance('player/intro-shortened');
  await preview.pressButton('Start test');
  await page.route('**/answers', route => route.abort());
  await page.getByRole('radio').first().click();
  await recorder.captureAppearance('player/reconnecting');

  await preview.advanceClock(20 * MINUTE_MS);
  await page.unroute('**/answers');
  await preview.pressButton('Not now');
  await expect(preview.getText(/has closed.*unsent answer/)).toBeVisible();
  await recorder.captureAppearance('player/assessments-refused');
  await preview.pressButton('Open test');
  await preview.pressButton('Submit answers');
  await expect(preview.getText('Every answer is stored')).toBeVisible();
  await recorder.captureAppearance('player/synced-late');
});

test('late submissions', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Late submissions');
  await recorder.captureScreen('player/late-submissions');
  await preview.pressButton('Accept all');
  await preview.pressButton('Accept and score');
  await expect(preview.getText('Nothing is waiting')).toBeVisible();
});
