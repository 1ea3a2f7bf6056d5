import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { type Preview, test } from '../preview';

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

test('group tree', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton('Collapse Campus B');
  await preview.captureScreen('groups/tree');
  await swipeLeft(preview, /^Class 2$/);
  await preview.captureScreen('groups/tree-swipe');
  await preview.pressButton('Move');
  await preview.captureScreen('groups/move');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Actions for Year 12');
  await preview.captureScreen('groups/menu');
  await preview.pressButton('Add a sub-group');
  await preview.captureScreen('groups/new-group');
  await preview.pressButton(/^Close$/);
  await preview.fillField('Search groups and candidates', 'en');
  await expect(preview.getText(/^Candidates$/)).toBeVisible();
  await preview.captureScreen('groups/search');
});

test('candidates', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton(/^Class 1/);
  await preview.captureScreen('groups/detail');
  await preview.pressButton('Select candidates');
  for (const index of [1, 2, 4]) {
    await preview.page.getByRole('checkbox').nth(index).click();
  }
  await preview.captureScreen('groups/selection');
  await preview.pressButton(/^Close$/);
  await preview.fillField('Search by name or email', 'elodie');
  await expect(preview.getText(/^All 1$/)).toBeVisible();
  await preview.pressButton('Élodie Mensah');
  await preview.captureScreen('groups/candidate');
});

test('roster import and invitations', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openTab('Groups');
  await preview.pressButton('Collapse Campus A');
  await preview.pressButton(/^New Intake/);
  await preview.captureScreen('groups/empty-group');
  await preview.pressButton('Invite a candidate');
  await preview.captureScreen('groups/invite');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Import a list');
  await preview.captureScreen('groups/import');
  await chooseRoster(preview, 'Name,Phone\nAfia Boakye,');
  await expect(preview.getText('This file has no email addresses')).toBeVisible();
  await preview.captureScreen('groups/import-refused');
  await chooseRoster(preview, ROSTER);
  await expect(preview.getText('Skipped rows')).toBeVisible();
  await preview.captureScreen('groups/import-preview');
  await preview.pressButton('Add 3 candidates');
  await preview.pressButton('Done');
  await preview.pressButton('Maame Serwaa');
  await preview.captureScreen('groups/invited-candidate');
  await preview.pressButton('Correct details');
  await preview.captureScreen('groups/correct-details');
});
