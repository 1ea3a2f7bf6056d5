import assert from 'node:assert';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, openTab, pressButton } from '../interactions';
import { findDemoConnection } from '../mentoringActions';
import { launchApp, setUpTestServer } from '../testPhone';

const { candidate, mentor } = ACCOUNTS;
const server = setUpTestServer();

async function pressMatch(role: 'button' | 'radio', name: RegExp, index = 0): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(index);
  assert(control);
  await fireEventAsync.press(control);
}

async function sendMessage(body: string): Promise<void> {
  await fillField('Message', body);
  await pressButton('Send');
  await screen.findByText(body);
  await waitFor(() => expect(screen.queryByText('Sending')).not.toBeOnTheScreen());
}

test('a result leads to a suggested mentor, a session, messages and a step in the plan', async () => {
  const candidateApi = await server.createClient(candidate);
  await candidateApi.post('/connections/{connection_id}/end', {
    path: await findDemoConnection(candidateApi),
  });
  const phone = await launchApp(server, candidate);

  await openTab('Results');
  await pressMatch('button', /Career Interests/);
  await pressButton('Talk it over with a mentor');
  await pressButton(/Shares your investigative and social interests/);
  await screen.findByText(/Kwame will see your results/);
  await pressMatch('button', /, 6 free times/);
  await pressMatch('radio', /\d:\d\d/, -1);
  await pressButton(/^Request /);
  await pressButton('Message Kwame');
  await sendMessage('May I bring a friend?');

  await phone.signIn(mentor);
  await pressButton(candidate.fullName);
  await pressButton('Accept');
  await pressButton('Results and plan');
  await screen.findAllByText('Career Interests');
  await pressButton('Message Élodie');
  await screen.findByText('May I bring a friend?');
  await sendMessage('Of course.');
  await pressButton('Go back');
  await pressButton('Action plan');
  await pressButton('Add a step');
  await fillField('Step', 'Book the laboratory tour');
  await pressButton('Add to plan');
  await screen.findByText('Book the laboratory tour');

  await phone.signIn(candidate);
  await pressButton('Session with Kwame Darko');
  await pressButton('Message Kwame');
  expect(await screen.findByText('Of course.')).toBeOnTheScreen();
  await pressButton('Go back');
  await pressButton('Your action plan');
  expect(await screen.findByText('Book the laboratory tour')).toBeOnTheScreen();
});
