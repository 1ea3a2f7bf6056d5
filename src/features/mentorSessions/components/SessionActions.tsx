import type { ReactElement } from 'react';

import { Button, EqualRow } from '@/components';
import { type MentorSession, useCancelSession } from '@/hooks/api/useMentorSessions';
import { useConfirm } from '@/hooks/useConfirm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';

import { RequestActions } from './RequestActions';

export function SessionActions({ session }: { session: MentorSession }): ReactElement {
  const { id: sessionId, actions } = session;
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const cancelSession = useCancelSession(sessionId);

  async function confirmCancellation(): Promise<void> {
    const noun = session.state === 'requested' ? 'request' : 'session';
    const isConfirmed = await confirm({
      title: `Cancel this ${noun}?`,
      message: `The other person is told that ${formatDateTime(session.startsAt)} is off.`,
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelSession.mutate();
    }
  }

  if (actions.includes('accept')) {
    return <RequestActions session={session} />;
  }
  return (
    <EqualRow>
      <Button
        label="Cancel"
        variant="dangerOutline"
        isBusy={cancelSession.isPending}
        onPress={confirmCancellation}
      />
      {actions.includes('reschedule') && (
        <Button
          label="Reschedule"
          onPress={() =>
            navigation.navigate('MentorBooking', {
              mentorId: session.mentor.id,
              rescheduledSessionId: sessionId,
            })
          }
        />
      )}
      {actions.includes('complete') && (
        <Button
          label="Mark done"
          onPress={() =>
            navigation.navigate('MentorSessionNote', { sessionId, action: 'complete' })
          }
        />
      )}
    </EqualRow>
  );
}
