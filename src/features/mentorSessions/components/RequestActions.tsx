import type { ReactElement } from 'react';

import { Banner, Button, EqualRow } from '@/components';
import { type MentorSession, useAcceptSession } from '@/hooks/api/useMentorSessions';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function RequestActions({
  session,
  isCompact,
}: {
  session: MentorSession;
  isCompact?: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  const acceptSession = useAcceptSession(session.id);
  return (
    <>
      {session.hasConflict && (
        <Banner tone="warning" message="This overlaps a session that you have already accepted." />
      )}
      <EqualRow>
        <Button
          label="Decline"
          variant="secondary"
          isCompact={isCompact}
          onPress={() =>
            navigation.navigate('MentorSessionNote', { sessionId: session.id, action: 'decline' })
          }
        />
        <Button
          label="Accept"
          isCompact={isCompact}
          isDisabled={session.hasConflict}
          isBusy={acceptSession.isPending}
          onPress={acceptSession.mutate}
        />
      </EqualRow>
    </>
  );
}
