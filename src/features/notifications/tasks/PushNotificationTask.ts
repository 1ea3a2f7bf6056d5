import { useEffect, useState } from 'react';

import { useUnreadNotifications } from '@/hooks/api/useNotifications';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useServices } from '@/hooks/useRuntime';

/** Raises `push` notifications that arrive during this session, and opens the pressed ones. */
export function PushNotificationTask(): null {
  const { notifications, clock } = useServices();
  const [startedAt] = useState(() => clock.getCurrentTime());
  const latestPush = useUnreadNotifications().data?.latestPush;
  const openLink = useOpenLink();

  useEffect(() => notifications.subscribeToPresses(openLink), [notifications, openLink]);

  useEffect(() => {
    if (!latestPush || Date.parse(latestPush.createdAt) < startedAt) {
      return;
    }
    let isCurrent = true;
    void notifications.requestPermission().then(async isAllowed => {
      if (isAllowed && isCurrent) {
        await notifications.displayNotification(latestPush);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [latestPush, notifications, startedAt]);

  return null;
}
