import type { ReactElement } from 'react';

import type { MentorSession } from '@/hooks/api/useMentorSessions';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';

import { formatSessionHours, getPartner, SESSION_BADGES } from './sessionText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../lists/ListRow';

interface SessionRowProps {
  session: MentorSession;
  /** Set where a heading already names the day. */
  isDayHidden?: boolean;
  /** Set where a heading already names the state. */
  isStateHidden?: boolean;
}

export function SessionRow({ session, isDayHidden, isStateHidden }: SessionRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { fullName } = getPartner(session, useIdentity().role);
  return (
    <ListRow
      title={fullName}
      subtitle={isDayHidden ? formatSessionHours(session) : formatDateTime(session.startsAt)}
      leading={<Avatar name={fullName} />}
      trailing={isStateHidden ? undefined : <Badge {...SESSION_BADGES[session.state]} />}
      onPress={() => navigation.navigate('MentorSession', { sessionId: session.id })}
    />
  );
}
