import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from '../preview';

test('published assessment', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Catalog');
  await preview.captureScreen('catalog/list');
  await preview.pressButton('Reasoning Skills');
  await preview.captureScreen('catalog/overview');
  await preview.pressButton('Edit prices');
  await preview.captureScreen('catalog/prices');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Scales 3');
  await preview.pressButton('Logic');
  await preview.captureScreen('catalog/scale');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Preview');
  await preview.pressButton('Next');
  await preview.chooseOption('32');
  await preview.captureScreen('catalog/preview');
});

test('draft editors', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Catalog');
  await preview.pressButton('Career Readiness');
  await preview.pressButton('More actions');
  await preview.pressButton('Duplicate');
  await preview.pressButton('Edit details');
  await preview.captureScreen('catalog/details-editor');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Questions 20');
  await preview.captureScreen('catalog/questions');
  await preview.pressButton('Which of these have you done in the past year?');
  await preview.captureScreen('catalog/question-editor');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Scales 4');
  await preview.pressButton('Applying');
  await preview.captureScreen('catalog/scale-editor');
  await preview.fillField('Highest score', '4');
  await preview.pressButton('Save');
  await preview.pressButton('Overview');
  await expect(preview.getText('to fix before publishing')).toBeVisible();
  await preview.captureScreen('catalog/publish-problems');
});
