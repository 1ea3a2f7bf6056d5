import { FailedDeliveriesScreen } from '@/features/notifications/screens/FailedDeliveriesScreen';
import { NotificationsScreen } from '@/features/notifications/screens/NotificationsScreen';
import { LocalReminderTask } from '@/features/notifications/tasks/LocalReminderTask';
import { PushNotificationTask } from '@/features/notifications/tasks/PushNotificationTask';

import { type FeatureRoutes, MANAGERS, MEMBERS, SIGNED_IN } from '../routeTypes';

export const notificationsRoutes: FeatureRoutes = {
  screens: [
    { name: 'Notifications', component: NotificationsScreen, audiences: SIGNED_IN },
    { name: 'FailedDeliveries', component: FailedDeliveriesScreen, audiences: MANAGERS },
  ],
  backgroundTasks: [
    { component: LocalReminderTask, audiences: ['candidate'] },
    { component: PushNotificationTask, audiences: MEMBERS },
  ],
};
