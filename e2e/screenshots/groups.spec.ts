import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import type { Preview } from '../preview';
import { test } from './support/fixtures';

const ROSTER = [
  'Name,Email,Phone',
  'Afia Boakye,afia@northgate.example,024 412 3456',
  'Esi Cudjoe,esi.northgate.example,',
  'Kobina Baah,kb@northgate.example,2.33244E+11',
  'Kobina Baah,KB@northgate.example,',
  'Maame Serwaa Nana Akua Asantewaa Oforiwaa Boatemaa-Agyemang,maame@northgate.example,',
].join('\n');

async function chooseRoster(preview: Preview, content: string): Promise<void> {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({ name: 'new-intake.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function swipeLeft(preview: Preview, text: RegExp): Promise<void> {
  const { y = 0 } = (await preview.getText(text).boundingBox()) ?? {};
  const session = await preview.page.context().newCDPSession(preview.page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 310, y }],
  });
  for (let x = 290; x > 80; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('group tree', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton('Collapse Campus B');
  await recorder.captureScreen('groups/tree');
  await swipeLeft(preview, /^Class 2$/);
  await recorder.captureAppearance('groups/tree-swipe');
  await preview.pressButton('Move');
  await recorder.captureAppearance('groups/move');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Actions for Year 12');
  await recorder.captureAppearance('groups/menu');
  await preview.pressButton('Add a sub-group');
  await recorder.captureScreen('groups/new-group');
  await preview.pressButton(/^Close$/);
  await preview.fillField('Search groups and candidates', 'en');
  await expect(preview.getText(/^Candidates$/)).toBeVisible();
  await recorder.captureAppearance('groups/search');
});

test('candidates', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton(/^Class 1/);
  await recorder.captureScreen('groups/detail');
  await preview.pressButton('Select candidates');
  for (const index of [1, 2, 4]) {
    await preview.page.getByRole('checkbox').nth(index).click();
  }
  await recorder.captureAppearance('groups/selection');
  await preview.pressButton(/^Close$/);
  await preview.fillField('Search by name or email', 'elodie');
  await expect(preview.getText(/^All 1$/)).toBeVisible();
  await preview.pressButton('Élodie Mensah');
  await recorder.captureScreen('groups/candidate');
});

test('roster import and invitations', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton('Collapse Campus A');
  await preview.pressButton(/^New Intake/);
  await recorder.captureAppearance('groups/empty-group');
  await preview.pressButton('Invite a candidate');
  await recorder.captureScreen('groups/invite');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Import a list');
  await recorder.captureScreen('groups/import');
  await chooseRoster(preview, 'Name,Phone\nAfia Boakye,');
  await expect(preview.getText('This file has no email addresses')).toBeVisible();
  await recorder.captureAppearance('groups/import-refused');
  await chooseRoster(preview, ROSTER);
  await expect(preview.getText('Skipped rows')).toBeVisible();
  await recorder.captureAppearance('groups/import-preview');
  await preview.pressButton('Add 3 candidates');
  await preview.pressButton('Done');
  await preview.pressButton('Maame Serwaa');
  await recorder.captureAppearance('groups/invited-candidate');
  await preview.pressButton('Correct details');
  await recorder.captureScreen('groups/correct-details');
});

test('a group manager’s tabs', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.groupManager);
  await preview.openTab('Reports');
  await recorder.captureScreen('groups/manager-reports');
  await preview.openTab('Groups');
  await recorder.captureScreen('groups/manager-tree');
  await preview.pressButton('All candidates');
  await recorder.captureScreen('groups/all-candidates');
  await preview.pressButton('Go back');
  await preview.pressButton('Open menu');
  await recorder.captureAppearance('groups/manager-drawer');
});
