import type { ReactElement } from 'react';

import type { MentorSession } from '@/hooks/api/useMentorSessions';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';

import { getPartner, SESSION_BADGES } from './sessionText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../lists/ListRow';

export function SessionRow({ session }: { session: MentorSession }): ReactElement {
  const navigation = useStackNavigation();
  const { fullName } = getPartner(session, useIdentity().role);
  return (
    <ListRow
      title={fullName}
      subtitle={formatDateTime(session.startsAt)}
      leading={<Avatar name={fullName} />}
      trailing={<Badge {...SESSION_BADGES[session.state]} />}
      onPress={() => navigation.navigate('MentorSession', { sessionId: session.id })}
    />
  );
}
