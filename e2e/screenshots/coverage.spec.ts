import { expect } from '@playwright/test';

import { REGISTERED_SCREEN } from './support/coverageReporter';
import { test } from './support/fixtures';

test('the preview lists the registered screens', async ({ preview }, { annotations }) => {
  const screenNames = await preview.page.evaluate(() => previewControls.listScreenNames());

  expect(screenNames).toEqual(expect.arrayContaining(['SignInScreen', 'OperatorHomeScreen']));
  annotations.push(...screenNames.map(description => ({ type: REGISTERED_SCREEN, description })));
});
