import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';

test('published assessment', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Catalog');
  await recorder.captureScreen('catalog/list');
  await preview.pressButton('Reasoning Skills');
  await recorder.captureScreen('catalog/overview');
  await preview.pressButton('Edit prices');
  await recorder.captureScreen('catalog/prices');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Scales 3');
  await preview.pressButton('Logic');
  await recorder.captureAppearance('catalog/scale');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Preview');
  await preview.pressButton('Next');
  await preview.chooseOption('32');
  await recorder.captureScreen('catalog/preview');
});

test('draft editors', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Catalog');
  await preview.pressButton('Career Readiness');
  await preview.pressButton('More actions');
  await recorder.captureAppearance('catalog/menu');
  await preview.pressButton('Duplicate');
  await preview.pressButton('Edit details');
  await recorder.captureScreen('catalog/details-editor');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Questions 20');
  await recorder.captureAppearance('catalog/questions');
  await preview.pressButton('Which of these have you done in the past year?');
  await recorder.captureScreen('catalog/question-editor');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Scales 4');
  await preview.pressButton('Applying');
  await recorder.captureScreen('catalog/scale-editor');
  await preview.fillField('Highest score', '4');
  await preview.pressButton('Save');
  await preview.pressButton('Overview');
  await expect(preview.getText('to fix before publishing')).toBeVisible();
  await recorder.captureAppearance('catalog/publish-problems');
});
