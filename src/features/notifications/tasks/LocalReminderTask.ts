import { useEffect } from 'react';

import { useLocalReminders } from '@/hooks/api/useReminders';
import { useServices } from '@/hooks/useRuntime';

/** Mirrors the server's reminder times on the phone, so that they fire without a network. */
export function LocalReminderTask(): null {
  const { notifications, clock } = useServices();
  const { data: reminders } = useLocalReminders();

  useEffect(() => {
    if (!reminders) {
      return;
    }
    let isCurrent = true;
    const schedule = reminders
      .map(reminder => ({
        ...reminder,
        id: `reminder-${reminder.displayAt}`,
        displayAt: Date.parse(reminder.displayAt),
      }))
      .filter(reminder => reminder.displayAt > clock.getCurrentTime());

    async function applySchedule(): Promise<void> {
      const isAllowed = schedule.length > 0 && (await notifications.requestPermission());
      // The person may have signed out while the permission dialog was open.
      if (isCurrent) {
        await notifications.replaceSchedule(isAllowed ? schedule : []);
      }
    }

    void applySchedule();
    return () => {
      isCurrent = false;
    };
  }, [clock, notifications, reminders]);

  return null;
}
