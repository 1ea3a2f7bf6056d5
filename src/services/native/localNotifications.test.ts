import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const CURRENT_TIME = 1000;
const clock = { getCurrentTime: () => CURRENT_TIME, getMonotonicTime: () => 0 };
const reminder = { id: 'reminder', title: 'Closing soon', body: 'One day left', linkPath: null };
const press = {
  notification: { data: { linkPath: 'attempts/1' } },
  pressAction: { id: 'default' },
};
const library = jest.mocked(notifee);

/** Subscribes as one session does, and returns the links that it receives at once. */
async function collectSessionLinks(
  notifications: ReturnType<typeof createLocalNotifications>,
): Promise<string[]> {
  const linkPaths: string[] = [];
  const unsubscribe = notifications.subscribeToPresses(linkPath => linkPaths.push(linkPath));
  await new Promise<void>(resolve => setImmediate(resolve));
  unsubscribe();
  return linkPaths;
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(press);
});

test('the press that launched the app reaches only the first session', async () => {
  const notifications = createLocalNotifications(clock);

  expect(await collectSessionLinks(notifications)).toEqual(['attempts/1']);
  expect(await collectSessionLinks(notifications)).toEqual([]);
});

test('a press from before a sign-out does not reach the next session', async () => {
  const notifications = createLocalNotifications(clock);

  await notifications.cancelAll();

  expect(await collectSessionLinks(notifications)).toEqual([]);
});

test('a press while no screen is mounted waits for the next listener', async () => {
  const notifications = createLocalNotifications(clock);
  await collectSessionLinks(notifications);

  await library.onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: press });

  expect(await collectSessionLinks(notifications)).toEqual(['attempts/1']);
});

test.each([
  ['android', 'R&amp;D &lt;b&gt;'],
  ['ios', 'R&D <b>'],
] as const)('a title stays text on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLocalNotifications(clock).displayNotification({ ...reminder, title: 'R&D <b>' });

  expect(library.displayNotification.mock.lastCall?.[0].title).toBe(expectedTitle);
});

test('a time that has passed is left out of the schedule', async () => {
  await createLocalNotifications(clock).replaceSchedule([
    { ...reminder, displayAt: CURRENT_TIME },
    { ...reminder, displayAt: CURRENT_TIME + 1 },
  ]);

  const triggers = library.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);
  expect(triggers).toMatchObject([{ timestamp: CURRENT_TIME + 1 }]);
});

test('a sign-out also cancels a schedule that is still being written', async () => {
  const notifications = createLocalNotifications(clock);

  await Promise.all([
    notifications.replaceSchedule([{ ...reminder, displayAt: CURRENT_TIME + 1 }]),
    notifications.cancelAll(),
  ]);

  const [creationOrder] = library.createTriggerNotification.mock.invocationCallOrder;
  const [cancellationOrder] = library.cancelAllNotifications.mock.invocationCallOrder;
  expect(cancellationOrder).toBeGreaterThan(Number(creationOrder));
});
