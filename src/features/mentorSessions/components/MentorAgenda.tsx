import { endOfDay } from 'date-fns/endOfDay';
import { isAfter } from 'date-fns/isAfter';
import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow, ListSkeleton, QueryView, Section } from '@/components';
import { SessionRow } from '@/components/mentoring/SessionRow';
import { TimeZoneNote } from '@/components/mentoring/TimeZoneNote';
import { type MentorSession, useMentorSessions } from '@/hooks/api/useMentorSessions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { StackParams } from '@/types/navigation';

import { RequestCard } from './RequestCard';

const PREVIEW_COUNT = 3;

export function MentorAgenda(): ReactElement {
  const confirmedQuery = useMentorSessions({ view: 'confirmed' });
  const { data: requests = [] } = useMentorSessions({ view: 'requested' });
  const { data: overdueSessions = [] } = useMentorSessions({ view: 'overdue' });
  const endOfToday = endOfDay(useCurrentTime());

  function isAfterToday(session: MentorSession): boolean {
    return isAfter(session.startsAt, endOfToday);
  }

  return (
    <QueryView query={confirmedQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {sessions => (
        <>
          <TodaySection sessions={sessions.filter(session => !isAfterToday(session))} />
          <PreviewSection title="Requests" view="requested" sessions={requests} />
          <PreviewSection title="To mark done" view="overdue" sessions={overdueSessions} />
          <PreviewSection
            title="Coming up"
            view="confirmed"
            sessions={sessions.filter(isAfterToday)}
          />
          <TimeZoneNote />
        </>
      )}
    </QueryView>
  );
}

function TodaySection({ sessions }: { sessions: MentorSession[] }): ReactElement {
  return (
    <Section title="Today">
      <ListCard>
        {sessions.map(session => (
          <SessionRow key={session.id} session={session} isDayHidden isStateHidden />
        ))}
        {sessions.length === 0 && (
          <ListRow
            title="No more sessions today"
            leading={<IconCircle icon="coffee-outline" tone="muted" />}
          />
        )}
      </ListCard>
    </Section>
  );
}

interface PreviewSectionProps {
  title: string;
  view: StackParams['MentorSessionList']['view'];
  sessions: MentorSession[];
}

function PreviewSection({ title, view, sessions }: PreviewSectionProps): ReactElement | null {
  const navigation = useStackNavigation();
  const preview = sessions.slice(0, PREVIEW_COUNT);
  if (preview.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('MentorSessionList', { view }),
      }}
    >
      {view === 'requested' ? (
        preview.map(session => <RequestCard key={session.id} session={session} />)
      ) : (
        <ListCard>
          {preview.map(session => (
            <SessionRow key={session.id} session={session} isStateHidden />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
