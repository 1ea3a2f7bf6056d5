import { ACCOUNTS } from '@dev/testAccounts';
import type { TestServer } from '@test/server/testServer';

import { test } from './support/fixtures';
import { chooseAssignedGroup } from '../steps/assignments';
import { DATA_CONDITIONS } from './support/variants';

async function answerOneItem(server: TestServer, title: string): Promise<void> {
  const api = await server.createClient(ACCOUNTS.candidate);
  const attempts = await api.get('/attempts');
  const path = { attempt_id: String(attempts.items.find(attempt => attempt.title === title)?.id) };
  const { items } = await api.post('/attempts/{attempt_id}/start', { path });
  await api.put('/attempts/{attempt_id}/answers/{item_id}', {
    path: { ...path, item_id: String(items.at(-1)?.id) },
    body: { optionIndexes: [0], revision: server.getCurrentTime() },
  });
}

test('the set-up checklist', async ({ preview, recorder }) => {
  const api = await preview.server.createClient(ACCOUNTS.otherAdmin);
  await api.put('/institution/branding', {
    form: { primaryColor: '#86198F', secondaryColor: '#BE185D', removesLogo: true },
  });
  await preview.signIn(ACCOUNTS.otherAdmin);
  await recorder.captureAppearance('assignments/checklist');
  await preview.pressButton('Show all steps');
  await preview.getText('Read the first results').scrollIntoViewIfNeeded();
  await recorder.captureAppearance('assignments/checklist-expanded');
});

test('home, live progress and people', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await recorder.captureScreen('assignments/home');
  await preview.pressButton('Active assignments:');
  await recorder.captureScreen('assignments/list');
  await preview.pressButton('Work Styles');
  await recorder.captureScreen('assignments/detail', ['forbidden', 'uncached', ...DATA_CONDITIONS]);
  await preview.pressButton('Live progress');
  await answerOneItem(preview.server, 'Work Styles');
  await preview.getText(ACCOUNTS.candidate.fullName).waitFor();
  await recorder.captureScreen('assignments/live-progress');
  await preview.pressButton(/^Help$/);
  await recorder.captureAppearance('assignments/help');
  await preview.pressButton('Got it');
  await preview.pressButton('Class 1:');
  await recorder.captureScreen('assignments/people');
});

test('a group manager changes an assignment', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.groupManager);
  await recorder.captureAppearance('assignments/manager-home');
  await preview.pressButton('Live progress');
  await recorder.captureAppearance('assignments/live-progress-picker');
  await preview.pressButton('Go back');
  await preview.pressButton(/Reasoning Skills.*Class 1/);
  await preview.pressButton('Add candidates');
  await recorder.captureScreen('assignments/add-candidates');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Change closing date');
  await recorder.captureScreen('assignments/closing-time');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Invited:');
  await preview.fillField('Search people', ACCOUNTS.candidate.fullName);
  await preview.pressButton(ACCOUNTS.candidate.fullName);
  await recorder.captureAppearance('assignments/person-actions');
  await preview.pressButton('Give extra time');
  await preview.pressButton('+25%');
  await recorder.captureAppearance('assignments/extra-time');
});

test('the builder', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.pressButton('Assign test');
  await preview.pressButton('Review');
  await recorder.captureScreen('assignments/builder-errors');
  await preview.pressButton('Assessment:');
  await recorder.captureAppearance('assignments/builder-assessments');
  await preview.chooseOption('Reasoning Skills');
  await chooseAssignedGroup(preview, 'Campus A');
  await recorder.captureAppearance('assignments/builder');
  await preview.pressButton('Groups:');
  await recorder.captureAppearance('assignments/builder-groups');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Individual candidates:');
  await recorder.captureAppearance('assignments/builder-candidates');
  await preview.pressButton('Close sheet');
  await preview.pressButton('Review');
  await recorder.captureAppearance('assignments/builder-review');
  await preview.pressButton('Send invitations');
  await preview.getText('Buy more seats?').waitFor();
  await recorder.captureAppearance('assignments/builder-buy-more');
  await preview.pressButton(/^Buy more$/);
  await preview.getText('Number of seats').waitFor();
  await preview.signIn(ACCOUNTS.admin);
  await recorder.captureAppearance('assignments/home-draft');
  await preview.pressButton('Draft: Reasoning Skills');
  await recorder.captureScreen('assignments/builder-draft');
});

test('self-registration', async ({ preview, recorder }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.pressButton(/Reasoning Skills.*Campus A/);
  await preview.pressButton('Join code, link and QR');
  await recorder.captureScreen('assignments/join-code');
  const joinCode = await preview.getText(/^[A-Z2-9]{8}$/).innerText();
  await preview.signIn(ACCOUNTS.otherCandidate);
  await preview.pressButton(/code/i);
  await preview.fillField('Code', joinCode);
  await preview.pressButton('Continue');
  await preview.getText('Who sees your results').waitFor();
  await recorder.captureScreen('assignments/join');
});
