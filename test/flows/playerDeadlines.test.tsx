import { screen } from '@testing-library/react-native';

import { ACCOUNTS } from '@dev/testAccounts';

import { openDeepLink } from '../accountActions';
import { answerItems, finishTest, launchStartedTest, pressNewestButton } from '../assignTest';
import { pressButton } from '../interactions';
import { setUpTestServer } from '../testPhone';

const MINUTE_MS = 60_000;
const server = setUpTestServer();

test('setting the clock back an hour gives no time', async () => {
  const { phone, fetchAttempt } = await launchStartedTest(server, { isTimed: true });
  const deadline = Date.parse(String((await fetchAttempt()).deadline));
  await server.advanceClock(5 * MINUTE_MS);
  await phone.killApp();
  await server.advanceClock(deadline - 12 * MINUTE_MS - server.getCurrentTime());
  phone.clockErrorMs = -60 * MINUTE_MS;

  await phone.startApp();
  await screen.findByText('0 of 4 answered');
  await pressNewestButton('Continue');

  // 12:00, less the seconds that reopening takes.
  expect(await screen.findByLabelText(/^Time left (12:00|11:[3-5]\d)$/)).toBeOnTheScreen();
});

test('a timed test submits itself at zero', async () => {
  const { fetchAttempt } = await launchStartedTest(server, { isTimed: true });
  await answerItems(1);
  await screen.findByText('Question 2 of 4');
  const deadline = Date.parse(String((await fetchAttempt()).deadline));

  await server.advanceClock(deadline - server.getCurrentTime() - 3_000);

  await screen.findByText('Submitted. Your result is ready.');
  expect(await fetchAttempt()).toMatchObject({ state: 'scored', answeredCount: 1 });
});

test('extra time reaches an open player', async () => {
  const { attemptId } = await launchStartedTest(server, { isTimed: true });
  const admin = await server.createClient(ACCOUNTS.admin);

  await admin.put('/attempts/{attempt_id}/extra-time', {
    path: { attempt_id: attemptId },
    body: { extraTimeMin: 10 },
  });

  expect(await screen.findByLabelText(/^Time left 2[89]:/)).toBeOnTheScreen();
});

test('a restart by staff leaves the new countdown for the candidate to start', async () => {
  const { attemptId, fetchAttempt } = await launchStartedTest(server, { isTimed: true });
  const admin = await server.createClient(ACCOUNTS.admin);

  await admin.post('/attempts/{attempt_id}/restart', { path: { attempt_id: attemptId } });

  await screen.findByText(/Staff restarted this test/);
  expect(await fetchAttempt()).toMatchObject({ nextStep: 'start', deadline: null });
});

test('a submission that syncs after closing is stored whole, and one tap scores it', async () => {
  const { phone, title, fetchAttempt } = await launchStartedTest(server, { closesInMin: 5 });
  await phone.setOnline(false);
  await finishTest();
  await server.advanceClock(25 * MINUTE_MS);
  await server.runJob('expire_attempts');

  await phone.setOnline(true);
  await screen.findByText('Synced late');
  await phone.signIn(ACCOUNTS.admin);
  await openDeepLink('late-submissions');
  await screen.findByText(title);
  await pressNewestButton('Accept');

  await screen.findByText('Accepted and scored.');
  expect(await fetchAttempt()).toMatchObject({
    state: 'scored',
    answeredCount: 4,
    isSyncedLate: true,
  });
});

test('a closed test whose answers are saved can be submitted late', async () => {
  const { phone, attemptId, fetchAttempt } = await launchStartedTest(server, {
    isTimed: true,
    closesInMin: 5,
  });
  await answerItems(1);
  await screen.findByText('All answers saved.');
  await server.advanceClock(6 * MINUTE_MS);
  await phone.signIn(ACCOUNTS.candidate);

  await openDeepLink(`attempts/${attemptId}`);
  await pressButton('Submit late');

  await screen.findByText('Synced late');
  expect(await fetchAttempt()).toMatchObject({ state: 'submitted', answeredCount: 1 });
});

test('an answer refused after closing is kept, and can be submitted late', async () => {
  const { phone, fetchAttempt } = await launchStartedTest(server, {
    isTimed: true,
    closesInMin: 5,
  });
  await phone.setOnline(false);
  await answerItems(1);
  await server.advanceClock(6 * MINUTE_MS);
  await phone.signIn(ACCOUNTS.candidate);
  await phone.setOnline(true);
  await screen.findByText(/has closed.*keeps 1 unsent answer/);

  await pressButton('Submit late');

  await screen.findByText(/^Submitted after the closing time/);
  expect(await fetchAttempt()).toMatchObject({ state: 'submitted', answeredCount: 1 });
});
