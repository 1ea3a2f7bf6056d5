import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { createUploadFile } from '../fakeServices';
import { fillField, openTab, pressButton, pressControl } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('"Select all" moves candidates beyond the loaded page', async () => {
  const api = await server.createClient(ACCOUNTS.otherAdmin);
  const source = await api.post('/groups', { body: { name: 'Applicants', kind: 'other' } });
  const target = await api.post('/groups', { body: { name: 'Admitted', kind: 'other' } });
  const lines = Array.from({ length: 120 }, (_, index) => `Person ${index},p${index}@example.org`);
  const file = createUploadFile('roster.csv', 'text/csv', ['name,email', ...lines].join('\n'));
  await api.post('/groups/{group_id}/roster-imports', {
    path: { group_id: source.id },
    form: { file },
  });
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openTab('Groups');
  await pressButton('Applicants');

  await pressButton('Select candidates');
  await pressButton('Select all');
  await pressButton('Move');
  await pressControl('radio', 'Admitted');

  await screen.findByText('120 candidates moved');
  const counts = await api.get('/candidate-counts', { query: { groupId: target.id } });
  expect(counts.totalCount).toBe(120);
});

test('a corrected address receives the invitation', async () => {
  const api = await server.createClient(ACCOUNTS.otherAdmin);
  await api.post('/candidates', { body: { fullName: 'Xolani Dube', email: 'xolani@exmaple.org' } });
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openTab('Groups');
  await fillField('Search groups and candidates', 'xolani');
  await pressButton('Xolani Dube');

  await pressButton('Correct details');
  await fillField('Email', 'xolani@example.org');
  await pressButton('Save');

  await screen.findByText('Details saved');
  expect(await server.listMails('xolani@example.org')).toHaveLength(1);
});
