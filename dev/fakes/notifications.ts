import type { LocalNotification, LocalNotifications } from '@/services/types';

export interface FakeNotifications extends LocalNotifications {
  displayed: LocalNotification[];
  scheduled: (LocalNotification & { displayAt: number })[];
  pressNotification(linkPath: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(linkPath: string) => void>();
  const notifications: FakeNotifications = {
    displayed: [],
    scheduled: [],
    requestPermission: async () => true,
    async displayNotification(notification) {
      notifications.displayed.push(notification);
    },
    async replaceSchedule(scheduled) {
      notifications.scheduled = scheduled;
    },
    async cancelAll() {
      notifications.displayed = [];
      notifications.scheduled = [];
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressNotification: linkPath => listeners.forEach(listener => listener(linkPath)),
  };
  return notifications;
}
