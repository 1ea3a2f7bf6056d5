import type { ReactElement } from 'react';

import { useMentorSessions } from '@/hooks/api/useMentorSessions';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime, formatTimeZone, getDeviceTimeZone } from '@/utils/dates';

import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

/** The candidate's next confirmed session. Renders nothing when there is none. */
export function NextSessionCard(): ReactElement | null {
  const navigation = useStackNavigation();
  const session = useMentorSessions({ view: 'confirmed' }).data?.[0];
  if (!session) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={`Session with ${session.mentor.fullName}`}
        subtitle={`${formatDateTime(session.startsAt)} (${formatTimeZone(getDeviceTimeZone())})`}
        leading={<IconCircle icon="calendar-check-outline" tone="accent" />}
        onPress={() => navigation.navigate('MentorSession', { sessionId: session.id })}
      />
    </ListCard>
  );
}
