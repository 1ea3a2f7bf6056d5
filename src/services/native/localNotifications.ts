import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import type { LocalNotification, LocalNotifications } from '../types';

async function buildNotification({
  id,
  title,
  body,
  linkPath,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: 'updates', name: 'Reminders and updates' });
  return {
    id,
    title,
    body,
    data: linkPath ? { linkPath } : {},
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  };
}

export function createLocalNotifications(): LocalNotifications {
  let pressListener: ((linkPath: string) => void) | null = null;

  function reportPress(notification: Notification | undefined): void {
    const linkPath = notification?.data?.linkPath;
    if (typeof linkPath === 'string') {
      pressListener?.(linkPath);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async displayNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async replaceSchedule(notifications) {
      await notifee.cancelTriggerNotifications();
      for (const notification of notifications) {
        await notifee.createTriggerNotification(await buildNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.displayAt,
        });
      }
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      pressListener = listener;
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
