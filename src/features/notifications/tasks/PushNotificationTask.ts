import { useEffect, useRef } from 'react';

import { useUnreadNotifications } from '@/hooks/api/useNotifications';
import { useServices } from '@/hooks/useRuntime';

/** Raises each `push` notification that arrives during this session, once. */
export function PushNotificationTask(): null {
  const { notifications } = useServices();
  const latestPush = useUnreadNotifications().data?.latestPush;
  const newestKnownTime = useRef<number | null>(null);

  useEffect(() => {
    if (latestPush === undefined) {
      return;
    }
    const createdAt = latestPush ? Date.parse(latestPush.createdAt) : 0;
    newestKnownTime.current ??= createdAt;
    // Reading a notification makes an older one the latest unread.
    if (!latestPush || createdAt <= newestKnownTime.current) {
      return;
    }
    newestKnownTime.current = createdAt;
    let isCurrent = true;
    void notifications.requestPermission().then(async isAllowed => {
      if (isAllowed && isCurrent) {
        await notifications.displayNotification(latestPush);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [latestPush, notifications]);

  return null;
}
