import notifee, {
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { html } from '@/utils/markup';

import type { Clock, LocalNotification, LocalNotifications } from '../types';
import { observeNotificationPresses } from './notificationPresses';

/** notifee renders a title and a body as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? html`${text}`.source : text;
}

async function buildNotification({
  id,
  title,
  body,
  linkPath,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: 'updates', name: 'Reminders and updates' });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: linkPath ? { linkPath } : {},
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  };
}

export function createLocalNotifications(clock: Clock): LocalNotifications {
  const { subscribeToPresses, discardPendingPress } = observeNotificationPresses();
  let lastChange = Promise.resolve();

  /** Runs changes in order, so that a sign-out also removes a schedule that is half written. */
  function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(applyChange, applyChange);
    return lastChange;
  }

  return {
    subscribeToPresses,
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    displayNotification: notification =>
      enqueueChange(async () => {
        await notifee.displayNotification(await buildNotification(notification));
      }),
    replaceSchedule: notifications =>
      enqueueChange(async () => {
        await notifee.cancelTriggerNotifications();
        for (const { displayAt, ...content } of notifications) {
          const notification = await buildNotification(content);
          // notifee rejects a time that has passed, which would drop the later notifications.
          if (displayAt > clock.getCurrentTime()) {
            await notifee.createTriggerNotification(notification, {
              type: TriggerType.TIMESTAMP,
              timestamp: displayAt,
            });
          }
        }
      }),
    cancelAll() {
      discardPendingPress();
      return enqueueChange(() => notifee.cancelAllNotifications());
    },
  };
}
