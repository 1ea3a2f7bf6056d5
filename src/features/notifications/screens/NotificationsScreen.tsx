import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState, IconButton, PagedList, Screen, ScreenHeader } from '@/components';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotifications,
} from '@/hooks/api/useNotifications';
import { useIsOnline } from '@/hooks/useConnection';
import { useOpenLink } from '@/hooks/useOpenLink';
import { formatDate } from '@/utils/dates';

import { NotificationRow } from '../components/NotificationRow';

export function NotificationsScreen(): ReactElement {
  const notifications = useNotifications();
  const hasUnread = !!useUnreadNotifications().data?.unreadCount;
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();

  function openNotification({ id, readAt, linkPath }: Schemas['NotificationEntry']): void {
    if (readAt === null && isOnline) {
      markRead.mutate(id);
    }
    if (linkPath) {
      openLink(linkPath);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notifications"
          actions={
            hasUnread && (
              <IconButton
                icon="check-all"
                label="Mark all as read"
                isDisabled={markAllRead.isPending}
                onPress={markAllRead.mutate}
              />
            )
          }
        />
      }
    >
      <PagedList
        query={notifications}
        items={notifications.data}
        getKey={notification => notification.id}
        getSectionTitle={notification => formatDate(notification.createdAt)}
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nothing new"
            message="Invitations, reminders and other updates will appear here."
          />
        }
      />
    </Screen>
  );
}
