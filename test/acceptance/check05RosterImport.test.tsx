import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { createUploadFile } from '../fakeServices';
import { openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const ROSTER = 'name,email,phone\nAna,ana@example.org,\nBo,bo.example.org,\nCy,cy@example.org,\n';
const server = setUpTestServer();

test('a roster with one invalid email adds two candidates and lists one error', async () => {
  const api = await server.createClient(ACCOUNTS.otherAdmin);
  const group = await api.post('/groups', { body: { name: 'Evening Class', kind: 'class' } });
  const phone = await launchApp(server, ACCOUNTS.otherAdmin);
  phone.services.pickers.pickDocument.mockResolvedValue(
    createUploadFile('roster.csv', 'text/csv', ROSTER),
  );
  await openTab('Groups');
  await pressButton('Evening Class');
  await pressButton('Import a list');
  await pressButton('Choose a CSV file');

  await pressButton('Add 2 candidates');

  expect(await screen.findByText('2 candidates added')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('This is not an email address')).toBeOnTheScreen();
  const { items } = await api.get('/candidates', { query: { groupId: group.id } });
  expect(items.map(candidate => candidate.fullName)).toEqual(['Ana', 'Cy']);
});
