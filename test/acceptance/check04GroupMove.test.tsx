import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton, pressControl } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('a group cannot be moved under its own child', async () => {
  const api = await server.createClient(ACCOUNTS.otherAdmin);
  const campus = await api.post('/groups', { body: { name: 'Campus A', kind: 'campus' } });
  await launchApp(server, ACCOUNTS.otherAdmin);
  await openTab('Groups');
  await pressButton('Actions for Campus A');
  await pressButton('Add a sub-group');
  await fillField('Name', 'Class 1');
  await pressButton('Add group');

  await pressButton('Actions for Campus A');
  await pressButton('Move');
  await pressControl('radio', 'Class 1');

  expect(await screen.findByText(/cannot be moved into itself/)).toBeOnTheScreen();
  expect((await api.get('/groups')).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Campus A', parentId: null }),
      expect.objectContaining({ name: 'Class 1', parentId: campus.id }),
    ]),
  );
});
