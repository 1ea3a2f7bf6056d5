import type { ReactElement } from 'react';

import { QueryBody, Screen, ScreenHeader } from '@/components';
import { useMentorSession } from '@/hooks/api/useMentorSessions';
import { useRouteParams } from '@/hooks/useRouteParams';

import { SessionActions } from '../components/SessionActions';
import { SessionDetails } from '../components/SessionDetails';

export function MentorSessionScreen(): ReactElement {
  const { sessionId } = useRouteParams<'MentorSession'>();
  const query = useMentorSession(sessionId);
  return (
    <Screen
      header={<ScreenHeader title="Session" />}
      footer={query.data?.actions.length ? <SessionActions session={query.data} /> : null}
    >
      <QueryBody query={query}>{session => <SessionDetails session={session} />}</QueryBody>
    </Screen>
  );
}
