import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';

test('a candidate finds a mentor', async ({ preview, recorder, page }) => {
  await preview.signIn(ACCOUNTS.candidate);
  await preview.openTab('Mentors');
  await expect(preview.getText('Suggested for you')).toBeVisible();
  await recorder.captureScreen('mentoring/directory');
  await preview.pressButton('Naa Lamptey');
  await preview.pressButton('4 free times');
  await preview.chooseOption('10:30');
  await preview.fillField('What would you like to talk about?', 'Can I combine science and art?');
  await recorder.captureScreen('mentoring/booking');
  await preview.pressButton(/^Request /);
  await expect(preview.getText('Waiting for Naa')).toBeVisible();
  await recorder.captureScreen('mentoring/session-requested');
  await preview.pressButton('Reschedule');
  await preview.pressButton('4 free times');
  await preview.chooseOption('11:15');
  await recorder.captureAppearance('mentoring/reschedule');
  await preview.pressButton(/^Request /);
  await expect(preview.getText(/11:15.* – 12:00/)).toBeVisible();
  await preview.pressButton('Go back');
  await preview.pressButton('Sessions');
  await recorder.captureScreen('mentoring/candidate-sessions');
  await preview.pressButton('Messages');
  await preview.pressButton(ACCOUNTS.mentor.fullName);
  await recorder.captureScreen('mentoring/conversation');
  await page.context().setOffline(true);
  await preview.fillField('Message', 'Thank you, I will.');
  await preview.pressButton('Send');
  await recorder.captureAppearance('mentoring/conversation-offline');
  await preview.pressButton('Conversation options');
  await recorder.captureAppearance('mentoring/conversation-options');
  await preview.pressButton('Report conversation');
  await recorder.captureScreen('mentoring/report-form');
});

test('a mentor works through their day', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.mentor);
  await expect(preview.getText('To mark done')).toBeVisible();
  await recorder.captureScreen('mentoring/mentor-home');
  await preview.openTab('Messages');
  await recorder.captureScreen('mentoring/conversations');
  await preview.openTab('Candidates');
  await recorder.captureScreen('mentoring/mentees');
  await preview.pressButton(ACCOUNTS.candidate.fullName);
  await recorder.captureScreen('mentoring/mentee');
  await preview.pressButton('Sessions and notes');
  await recorder.captureScreen('mentoring/mentee-sessions');
  await preview.pressButton('Go back');
  await preview.pressButton('Go back');
  await preview.openTab('Sessions');
  await recorder.captureScreen('mentoring/mentor-sessions');
  await preview.pressButton('To mark done');
  await preview.pressButton('Confirmed');
  await recorder.captureAppearance('mentoring/session-confirmed');
  await preview.pressButton('Mark done');
  await preview.fillField('Note', 'Apply for the district scholarship by March.');
  await recorder.captureScreen('mentoring/session-note');
  await preview.pressButton('Mark session done');
  await expect(preview.getText('Your note')).toBeVisible();
});

test('a new mentor becomes bookable', async ({ preview, recorder, page }) => {
  const adminApi = await preview.server.createClient(ACCOUNTS.admin);
  const { identity } = await preview.server.logIn(ACCOUNTS.groupManager);
  await adminApi.put('/staff/{membership_id}/access', {
    path: { membership_id: String(identity.membershipId) },
    body: { role: 'mentor', groupIds: [] },
  });
  await preview.signIn(ACCOUNTS.groupManager);
  await expect(preview.getText('Let candidates find you')).toBeVisible();
  await recorder.captureAppearance('mentoring/new-mentor-home');
  await preview.pressButton('Create your profile');
  await preview.fillField('Headline', 'Civil engineer');
  await preview.fillField('Languages', 'English, Igbo');
  await page.getByRole('checkbox', { name: 'Realistic' }).click();
  await recorder.captureScreen('mentoring/profile-form');
  await preview.fillField('Location or link', 'Room 4');
  await preview.pressButton('Save and set your hours');
  await preview.pressButton('Add hours on Monday');
  await preview.pressButton(/^Thu$/);
  await preview.pressButton(/^From:/);
  await preview.fillField('Pick a time', '13:30');
  await recorder.captureAppearance('mentoring/time-sheet');
  await preview.pressButton('Done');
  await recorder.captureAppearance('mentoring/hours-sheet');
  await preview.pressButton('Apply');
  await preview.pressButton('Add dates');
  await recorder.captureAppearance('mentoring/blocked-dates-sheet');
  await preview.pressButton('Block 1 day');
  await recorder.captureScreen('mentoring/availability');
  await preview.pressButton('Save availability');
  await expect(preview.getText('No more sessions today')).toBeVisible();
  await expect(preview.getText('When are you free?')).toBeHidden();
});

test('an admin oversees mentoring', async ({ preview, recorder, page }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Mentoring');
  await recorder.captureScreen('mentoring/mentor-loads');
  await preview.pressButton(ACCOUNTS.mentor.fullName);
  await recorder.captureScreen('mentoring/mentor-load');
  await preview.pressButton('Go back');
  await preview.pressButton('Reported');
  await recorder.captureScreen('mentoring/reports');
  await preview.pressButton('Edem Kpodo');
  await recorder.captureScreen('mentoring/report-review');
  await preview.pressButton('Keep blocked');
  await expect(preview.getText('Kept blocked')).toBeVisible();
  await preview.pressButton('Go back');
  await preview.openTab('Groups');
  await preview.pressButton(/^Campus A/);
  await page.getByRole('button', { name: '@northgate.example' }).first().click({ delay: 800 });
  await preview.pressButton(/^Mentor$/);
  await preview.chooseOption('Samira');
  await recorder.captureScreen('mentoring/assign-mentor');
  await preview.pressButton('Assign Samira');
  await expect(preview.getText('1 candidate connected')).toBeVisible();
});
