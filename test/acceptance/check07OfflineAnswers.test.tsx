import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { answerItems, launchStartedTest } from '../assignTest';
import { setUpTestServer } from '../testPhone';

const server = setUpTestServer();

test('three answers given in airplane mode sync and raise the live progress', async () => {
  const { phone, assignmentId, fetchAttempt } = await launchStartedTest(server);

  await phone.setOnline(false);
  await answerItems(3);
  await screen.findByText('Offline. 3 answers saved on this phone.');
  expect(await fetchAttempt()).toMatchObject({ answeredCount: 0 });
  await phone.setOnline(true);
  await screen.findByText('All answers saved.');

  await phone.signIn(ACCOUNTS.admin);
  await openDeepLink(`assignments/${assignmentId}/progress`);
  expect(await screen.findByText(/3 of 4 questions answered/)).toBeOnTheScreen();
});
