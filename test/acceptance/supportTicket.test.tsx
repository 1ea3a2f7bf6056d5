import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { pickImage } from '../imagePicking';
import { fillField, openDrawerItem, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const SUBJECT = 'My result is missing';
const ANSWER = 'Pull down on Results to refresh it.';
const server = setUpTestServer();

test('a ticket goes from open to answered to closed', async () => {
  const candidatePhone = await launchApp(server, ACCOUNTS.secondCandidate);
  await openDrawerItem('Support');
  await pressButton('New ticket');
  await fillField('Subject', SUBJECT);
  await fillField('What happened?', 'I finished the test and see nothing.');
  await pickImage(candidatePhone);
  await pressButton('Send ticket');
  expect(await screen.findByText('Open')).toBeOnTheScreen();
  await candidatePhone.killApp();

  const operatorPhone = await launchApp(server, ACCOUNTS.operator);
  await openTab('Tickets');
  await pressButton(SUBJECT);
  await pressButton('View');
  expect(await screen.findByLabelText('Attached screenshot')).toBeOnTheScreen();
  await pressButton('Close sheet');
  await fillField('Reply', ANSWER);
  await pressButton('Send');
  expect(await screen.findByText('Answered')).toBeOnTheScreen();
  await operatorPhone.killApp();

  await candidatePhone.startApp();
  await openDrawerItem('Support');
  await pressButton(SUBJECT);
  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  await pressButton('Close ticket');
  await pressButton('Close it');
  expect(await screen.findByText('This ticket is closed.')).toBeOnTheScreen();
});
