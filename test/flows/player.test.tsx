import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { answerItems, assignTest, finishTest, startTest, type TestOptions } from '../assignTest';
import { openDrawerItem, openTab, pressButton } from '../interactions';
import { launchApp, setUpTestServer } from '../testPhone';

const MINUTE_MS = 60_000;
const server = setUpTestServer();

async function launchStartedTest(options?: TestOptions) {
  const assignment = await assignTest(server, options);
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await startTest(assignment.title);
  return { ...assignment, phone };
}

/** The newest attempt, which is the one under test, is listed first. */
async function pressFirstButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await Promise.all(buttons.slice(0, 1).map(button => fireEventAsync.press(button)));
}

test('an offline answer survives an immediate kill, and syncs later', async () => {
  const { phone, fetchAttempt } = await launchStartedTest();
  await phone.setOnline(false);
  await answerItems(1);

  await phone.restartApp();
  await screen.findByText('1 of 4 answered');
  await pressFirstButton('Continue');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Often' })).toBeChecked();
  await phone.setOnline(true);
  await screen.findByText('All answers saved.');
  expect(await fetchAttempt()).toMatchObject({ answeredCount: 1 });
});

test('an offline submission is scored once from the home tab after a restart', async () => {
  const { phone, title, fetchAttempt } = await launchStartedTest();
  await phone.setOnline(false);
  await finishTest();
  await screen.findByText('Will submit when online.');

  await phone.restartApp();
  await screen.findByText('Will submit when online.');
  await phone.setOnline(true);

  await screen.findByText('Submitted. Your result is ready.');
  expect(await fetchAttempt()).toMatchObject({ state: 'scored', answeredCount: 4 });
  const mails = await server.listMails(ACCOUNTS.candidate.email);
  expect(mails.filter(mail => mail.subject.includes(`${title} result`))).toHaveLength(1);
});

test('a submission that syncs after closing is stored whole, and one tap scores it', async () => {
  const { phone, title, fetchAttempt } = await launchStartedTest({ closesInMin: 5 });
  await phone.setOnline(false);
  await finishTest();
  await server.advanceClock(25 * MINUTE_MS);
  await server.runJob('expire_attempts');

  await phone.setOnline(true);
  await screen.findByText('Synced late');
  await phone.signIn(ACCOUNTS.admin);
  await openDeepLink('late-submissions');
  await screen.findByRole('heading', { name: title });
  await pressFirstButton('Accept');

  await screen.findByText('Accepted and scored.');
  expect(await fetchAttempt()).toMatchObject({
    state: 'scored',
    answeredCount: 4,
    isSyncedLate: true,
  });
});

test('answers refused after closing are reported and kept', async () => {
  await launchStartedTest({ closesInMin: 5 });
  await server.advanceClock(6 * MINUTE_MS);

  await answerItems(1);
  await pressButton('Close test');

  expect(await screen.findByText(/has closed.*keeps 1 unsent answer/)).toBeOnTheScreen();
});

test('setting the clock back an hour gives no time', async () => {
  const { phone } = await launchStartedTest({ isTimed: true });
  const startedAt = server.getCurrentTime();
  await server.advanceClock(5 * MINUTE_MS);
  await phone.killApp();
  await server.advanceClock(startedAt + 8 * MINUTE_MS - server.getCurrentTime());
  phone.clockErrorMs = -60 * MINUTE_MS;

  await phone.startApp();
  await screen.findByText('0 of 4 answered');
  await pressFirstButton('Continue');

  // 12:00, less the seconds that reopening takes.
  expect(await screen.findByLabelText(/^Time left (12:00|11:[45]\d)$/)).toBeOnTheScreen();
});

test('a timed test submits itself at zero', async () => {
  const { fetchAttempt } = await launchStartedTest({ isTimed: true });
  await answerItems(1);
  const deadline = Date.parse(String((await fetchAttempt())?.deadline));

  await server.advanceClock(deadline - server.getCurrentTime() - 2_000);

  await screen.findByText('Submitted. Your result is ready.');
  expect(await fetchAttempt()).toMatchObject({ state: 'scored', answeredCount: 1 });
});

test('queued answers stay hidden from the next candidate, and sync when their owner returns', async () => {
  const { title, fetchAttempt } = await assignTest(server);
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await openTab('Results');
  await pressFirstButton(/Career Interests/);
  await pressButton('Go back');
  await openTab('Assessments');
  await startTest(title);
  await phone.setOnline(false);
  await answerItems(3);
  await pressButton('Close test');
  await openDrawerItem('Sign out');
  await pressButton('Sign out');

  await phone.setOnline(true);
  await phone.signIn(ACCOUNTS.secondCandidate);
  await screen.findByText('Assigned to you');
  const firstCandidateText = new RegExp(`${title}|Élodie|Investigative`);
  expect(screen.queryByText(firstCandidateText, { includeHiddenElements: true })).toBeNull();
  expect([...phone.services.storage.entries.values()].join()).not.toContain('Statement 1');
  expect(await fetchAttempt()).toMatchObject({ answeredCount: 0 });

  await phone.signIn(ACCOUNTS.candidate);
  await waitFor(async () => expect(await fetchAttempt()).toMatchObject({ answeredCount: 3 }));
});
