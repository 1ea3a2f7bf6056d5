import { screen, waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import {
  answerItems,
  assignTest,
  finishTest,
  launchStartedTest,
  pressNewestButton,
  startTest,
} from '../assignTest';
import { openDrawerItem, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const MINUTE_MS = 60_000;
const server = setUpTestServer();

async function countResultMails(title: string): Promise<number> {
  const mails = await server.listMails(ACCOUNTS.candidate.email);
  return mails.filter(mail => mail.subject.includes(`${title} result`)).length;
}

test('an offline answer survives an immediate kill, and syncs later', async () => {
  const { phone, fetchAttempt } = await launchStartedTest(server);
  await phone.setOnline(false);
  await answerItems(1);

  await phone.restartApp();
  await screen.findByText('1 of 4 answered');
  await pressNewestButton('Continue');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Often' })).toBeChecked();
  await phone.setOnline(true);
  await screen.findByText('All answers saved.');
  expect(await fetchAttempt()).toMatchObject({ answeredCount: 1 });
});

test('an offline submission is scored once from the home tab after a restart', async () => {
  const { phone, title, fetchAttempt } = await launchStartedTest(server);
  await phone.setOnline(false);
  await finishTest();
  await screen.findByText('Will submit when online.');

  await phone.restartApp();
  await screen.findByText('Will submit when online.');
  await phone.setOnline(true);

  await screen.findByText('Submitted. Your result is ready.');
  expect(await fetchAttempt()).toMatchObject({ state: 'scored', answeredCount: 4 });
  expect(await countResultMails(title)).toBe(1);
});

test('a submission whose response is lost is retried, with one result mail', async () => {
  const { phone, title } = await launchStartedTest(server);
  const responseLoss = phone.dropNextResponse(/POST \S+\/submit /);

  await finishTest();
  await responseLoss;

  await screen.findByText('Submitted. Your result is ready.');
  expect(await countResultMails(title)).toBe(1);
});

test('a submission that syncs in the background removes its local reminder', async () => {
  const { phone, title } = await launchStartedTest(server, { closesInMin: 7 * 24 * 60 });
  function hasReminder(): boolean {
    return phone.services.notifications.scheduled.some(({ body }) => body.includes(title));
  }
  await waitFor(() => expect(hasReminder()).toBe(true));
  await phone.setOnline(false);
  await finishTest();
  await pressButton('Back to assessments');

  await phone.setOnline(true);

  await waitFor(() => expect(hasReminder()).toBe(false));
});

test('a submission outlives an idle timeout that passes offline', async () => {
  const { phone, fetchAttempt } = await launchStartedTest(server);
  await phone.setOnline(false);
  await finishTest();
  await server.advanceClock(62 * MINUTE_MS);
  await phone.setAppState('active');
  await screen.findByText(/so we signed you out/);

  await phone.setOnline(true);
  await phone.signIn(ACCOUNTS.candidate);

  await screen.findByText('Submitted. Your result is ready.');
  expect(await fetchAttempt()).toMatchObject({ state: 'scored', answeredCount: 4 });
});

test('queued answers stay hidden from the next candidate, and sync when their owner returns', async () => {
  const { title, fetchAttempt } = await assignTest(server);
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await openTab('Results');
  await pressNewestButton(/Career Interests/);
  await pressButton('Go back');
  await openTab('Assessments');
  await startTest(title);
  await phone.setOnline(false);
  await answerItems(3);
  await pressButton('Close test');
  await openDrawerItem('Sign out');
  await screen.findByText(/Some of your answers are not sent yet/);
  await pressButton('Sign out');

  await phone.setOnline(true);
  await phone.signIn(ACCOUNTS.secondCandidate);
  await screen.findByText('Assigned to you');
  const firstCandidateText = new RegExp(`${title}|Élodie|Investigative`);
  expect(
    screen.queryByText(firstCandidateText, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  expect([...phone.services.storage.entries.values()].join()).not.toContain('Statement 1');
  expect(await fetchAttempt()).toMatchObject({ answeredCount: 0 });

  await phone.signIn(ACCOUNTS.candidate);
  await waitFor(async () => expect(await fetchAttempt()).toMatchObject({ answeredCount: 3 }));
});
