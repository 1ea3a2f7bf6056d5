import type { ReactElement } from 'react';

import { Button } from '@/components';
import { useSendReminders } from '@/hooks/api/useReminders';
import { useConfirm } from '@/hooks/useConfirm';
import { formatCount } from '@/utils/text';

export function RemindButton({
  assignmentId,
  candidateCount,
}: {
  assignmentId: string;
  candidateCount: number;
}): ReactElement {
  const confirm = useConfirm();
  const sendReminders = useSendReminders();
  const label = `Remind ${formatCount(candidateCount, 'candidate')}`;

  async function confirmReminders(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: 'Everyone who has not finished gets an email. Nobody gets more than one a day.',
      confirmLabel: 'Send reminders',
    });
    if (isConfirmed) {
      sendReminders.mutate({ assignmentId });
    }
  }

  return (
    <Button
      label={label}
      icon="bell-ring-outline"
      isBusy={sendReminders.isPending}
      onPress={confirmReminders}
    />
  );
}
