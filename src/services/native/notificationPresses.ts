import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { LocalNotifications } from '../types';

interface NotificationPresses {
  subscribeToPresses: LocalNotifications['subscribeToPresses'];
  /** Keeps a press that no listener has received from reaching the next one. */
  discardPendingPress(): void;
}

export function observeNotificationPresses(): NotificationPresses {
  let pressListener: ((linkPath: string) => void) | null = null;
  let pendingNotification: Notification | undefined;
  // Android also returns later presses as the initial notification, so it is read at most once.
  let isInitialNotificationUnread = true;

  function reportPress(notification: Notification | undefined): void {
    const linkPath = notification?.data?.linkPath;
    pendingNotification = pressListener ? undefined : notification;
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
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingNotification) {
        reportPress(pendingNotification);
      } else if (isInitialNotificationUnread) {
        void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      }
      isInitialNotificationUnread = false;
      return () => {
        pressListener = null;
      };
    },
    discardPendingPress() {
      pendingNotification = undefined;
      isInitialNotificationUnread = false;
    },
  };
}
