import { expect } from '@playwright/test';

import { ACCOUNTS } from '@dev/testAccounts';

import { test } from './support/fixtures';

test('tickets of a suspended institution', async ({ preview, recorder }) => {
  const operatorApi = await preview.server.createClient(ACCOUNTS.operator);
  const adminApi = await preview.server.createClient(ACCOUNTS.admin);
  const institution = await adminApi.get('/institution');
  await operatorApi.post('/operator/institutions/{institution_id}/suspend', {
    path: { institution_id: institution.id },
    body: { reason: 'Two invoices are more than 60 days overdue.' },
  });
  await preview.signIn(ACCOUNTS.admin);
  await preview.openDrawerItem('Settings');
  await recorder.captureAppearance('support/suspended');
  await preview.pressButton('Get help');
  await recorder.captureScreen('support/tickets');
  await preview.pressButton('Phone numbers missing');
  await recorder.captureScreen('support/ticket');
  await preview.pressButton('Go back');
  await preview.pressButton('New ticket');
  await preview.pressButton('Send ticket');
  await recorder.captureScreen('support/new-ticket');
});

test('a long ticket opens at its newest reply', async ({ preview }) => {
  const api = await preview.server.createClient(ACCOUNTS.secondCandidate);
  const ticket = await api.post('/tickets', {
    form: { subject: 'A long story', body: 'And then it stopped.\n'.repeat(60) },
  });
  await api.post('/tickets/{ticket_id}/replies', {
    path: { ticket_id: ticket.id },
    body: { body: 'It works again.' },
  });
  await preview.signIn(ACCOUNTS.secondCandidate);
  await preview.openDrawerItem('Support');

  await preview.pressButton('A long story');

  await expect(preview.getText('It works again.')).toBeInViewport();
});

test('ticket queue', async ({ preview, recorder, page }) => {
  await preview.signIn(ACCOUNTS.operator);
  await preview.openTab('Tickets');
  await recorder.captureScreen('support/queue');
  await preview.pressButton('I cannot see the Engineering group');
  await recorder.captureAppearance('support/operator-ticket');
  await preview.pressButton(/^View$/);
  await expect(page.getByLabel('Attached screenshot').first()).toBeVisible();
  await recorder.captureAppearance('support/screenshot');
});
