import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export function useNotifications(): PagedQuery<Schemas['NotificationEntry']> {
  return useApiPages('/notifications', { liveEvents: ['notification.created'] });
}

export function useUnreadNotifications(): Query<Schemas['UnreadNotifications']> {
  return useApiQuery('/notifications/unread', { liveEvents: ['notification.created'] });
}

export function useMarkNotificationRead(): Mutation<string> {
  return useApiMutation((api, notificationId) =>
    api.post('/notifications/{notification_id}/read', {
      path: { notification_id: notificationId },
    }),
  );
}

export function useMarkAllNotificationsRead(): Mutation {
  return useApiMutation(api => api.post('/notifications/read'), {
    successMessage: 'All marked as read',
  });
}

export function useUnreachableMembers(): PagedQuery<Schemas['UnreachableMember']> {
  return useApiPages('/failed-deliveries');
}
