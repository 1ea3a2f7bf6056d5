import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { fillField } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('a half-written reply does not follow a link to another ticket', async () => {
  const api = await server.createClient(ACCOUNTS.candidate);
  const firstTicket = await api.post('/tickets', { form: { subject: 'First', body: 'Help' } });
  const secondTicket = await api.post('/tickets', { form: { subject: 'Second', body: 'Help' } });
  await launchApp(server, ACCOUNTS.operator);
  await screen.findByLabelText('Tickets tab');
  await openDeepLink(`support/${firstTicket.id}`);
  await fillField('Reply', 'For the first ticket');

  await openDeepLink(`support/${secondTicket.id}`);
  await screen.findByText('Second');

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});
