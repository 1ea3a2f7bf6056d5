import { FakeClock, START_TIME } from '@test/answerQueueFakes';

import { createServerClock } from './serverClock';

const MINUTE_MS = 60_000;

function createSynchronizedClock() {
  const clock = new FakeClock();
  clock.phoneTime += 17 * MINUTE_MS;
  const serverClock = createServerClock(clock);
  serverClock.synchronizeTime(START_TIME, 0);
  return { clock, serverClock };
}

test('time keeps passing when the phone is set back while the app runs', () => {
  const { clock, serverClock } = createSynchronizedClock();

  clock.advanceTime(5 * MINUTE_MS);
  clock.phoneTime -= 60 * MINUTE_MS;

  expect(serverClock.takeReading().serverTime).toBe(START_TIME + 5 * MINUTE_MS);
});

test('time passes while the phone sleeps', () => {
  const { clock, serverClock } = createSynchronizedClock();

  clock.phoneTime += 3 * MINUTE_MS;

  expect(serverClock.takeReading().serverTime).toBe(START_TIME + 3 * MINUTE_MS);
});

test('time used survives a restart with the phone set back', () => {
  const { clock, serverClock } = createSynchronizedClock();
  clock.advanceTime(5 * MINUTE_MS);
  const storedReading = serverClock.takeReading();

  clock.phoneTime -= 60 * MINUTE_MS;
  const restartedClock = createServerClock(clock, storedReading);

  expect(restartedClock.takeReading().serverTime).toBe(START_TIME + 5 * MINUTE_MS);
});

test('the server corrects a phone that jumped forward', () => {
  const { clock, serverClock } = createSynchronizedClock();
  clock.phoneTime += 60 * MINUTE_MS;

  serverClock.synchronizeTime(START_TIME, 0);

  expect(serverClock.takeReading().serverTime).toBe(START_TIME);
});

test('a slow response gives no time back', () => {
  const { clock, serverClock } = createSynchronizedClock();
  clock.advanceTime(20_000);

  serverClock.synchronizeTime(START_TIME + 1_000, 20_000);

  expect(serverClock.takeReading().serverTime).toBe(START_TIME + 20_000);
});
