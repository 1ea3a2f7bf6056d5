import type { ReactElement } from 'react';

import { useUnreadNotifications } from '@/hooks/api/useNotifications';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { IconButton } from '../common/IconButton';

export function NotificationBell(): ReactElement {
  const navigation = useStackNavigation();
  const unreadCount = useUnreadNotifications().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={unreadCount > 0 ? 'bell-badge-outline' : 'bell-outline'}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      color="onPrimary"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
