import { ACCOUNTS } from '@dev/testAccounts';
import type { TestServer } from '@test/server/testServer';

import { test } from '../preview';
import { chooseAssignedGroup } from '../steps/assignments';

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

test('the set-up checklist', async ({ preview }) => {
  const api = await preview.server.createClient(ACCOUNTS.otherAdmin);
  await api.put('/institution/branding', {
    form: { primaryColor: '#86198F', secondaryColor: '#BE185D', removesLogo: true },
  });
  await preview.signIn(ACCOUNTS.otherAdmin);
  await preview.captureScreen('assignments/checklist');
  await preview.pressButton('Show all steps');
  await preview.getText('Read the first results').scrollIntoViewIfNeeded();
  await preview.captureScreen('assignments/checklist-expanded');
});

test('home, live progress and people', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.captureScreen('assignments/home');
  await preview.pressButton('Active assignments:');
  await preview.captureScreen('assignments/list');
  await preview.pressButton('Work Styles');
  await preview.captureScreen('assignments/detail');
  await preview.pressButton('Live progress');
  await answerOneItem(preview.server, 'Work Styles');
  await preview.getText(ACCOUNTS.candidate.fullName).waitFor();
  await preview.captureScreen('assignments/live-progress');
  await preview.pressButton('Class 1:');
  await preview.captureScreen('assignments/people');
});

test('a group manager changes an assignment', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.groupManager);
  await preview.captureScreen('assignments/manager-home');
  await preview.pressButton('Live progress');
  await preview.captureScreen('assignments/live-progress-picker');
  await preview.pressButton('Go back');
  await preview.pressButton(/Reasoning Skills.*Class 1/);
  await preview.pressButton('Add candidates');
  await preview.captureScreen('assignments/add-candidates');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Change closing date');
  await preview.captureScreen('assignments/closing-time');
  await preview.pressButton(/^Close$/);
  await preview.pressButton('Invited:');
  await preview.fillField('Search people', ACCOUNTS.candidate.fullName);
  await preview.pressButton(ACCOUNTS.candidate.fullName);
  await preview.captureScreen('assignments/person-actions');
  await preview.pressButton('Give extra time');
  await preview.pressButton('+25%');
  await preview.captureScreen('assignments/extra-time');
});

test('the builder', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.pressButton('Assign test');
  await preview.pressButton('Review');
  await preview.captureScreen('assignments/builder-errors');
  await preview.pressButton('Assessment:');
  await preview.captureScreen('assignments/builder-assessments');
  await preview.chooseOption('Reasoning Skills');
  await chooseAssignedGroup(preview, 'Campus A');
  await preview.captureScreen('assignments/builder');
  await preview.pressButton('Review');
  await preview.captureScreen('assignments/builder-review');
  await preview.pressButton('Send invitations');
  await preview.getText('Buy more seats?').waitFor();
  await preview.captureScreen('assignments/builder-buy-more');
  await preview.pressButton(/^Buy more$/);
  await preview.getText('Number of seats').waitFor();
  await preview.signIn(ACCOUNTS.admin);
  await preview.captureScreen('assignments/home-draft');
  await preview.pressButton('Draft: Reasoning Skills');
  await preview.captureScreen('assignments/builder-draft');
});

test('self-registration', async ({ preview }) => {
  await preview.signIn(ACCOUNTS.admin);
  await preview.pressButton(/Reasoning Skills.*Campus A/);
  await preview.pressButton('Join code, link and QR');
  await preview.captureScreen('assignments/join-code');
  const joinCode = await preview.getText(/^[A-Z2-9]{8}$/).innerText();
  await preview.signIn(ACCOUNTS.otherCandidate);
  await preview.pressButton(/code/i);
  await preview.fillField('Code', joinCode);
  await preview.pressButton('Continue');
  await preview.getText('Who sees your results').waitFor();
  await preview.captureScreen('assignments/join');
});
