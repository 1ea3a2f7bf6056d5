import type { ReactElement, ReactNode } from 'react';

import { EmptyState, PagedList } from '@/components';
import { SessionRow } from '@/components/mentoring/SessionRow';
import { TimeZoneNote } from '@/components/mentoring/TimeZoneNote';
import { useMentorSessions } from '@/hooks/api/useMentorSessions';

interface CandidateSessionsProps {
  header: ReactNode;
  onFindMentor(): void;
}

export function CandidateSessions({ header, onFindMentor }: CandidateSessionsProps): ReactElement {
  const upcomingQuery = useMentorSessions({ view: 'upcoming' });
  const pastQuery = useMentorSessions({ view: 'past' });
  const hasAllUpcoming = upcomingQuery.isSuccess && !upcomingQuery.hasNextPage;
  const entries = upcomingQuery.data &&
    pastQuery.data && [
      ...upcomingQuery.data.map(session => ({ session, section: 'Upcoming' })),
      ...pastQuery.data.map(session => ({ session, section: 'Past' })),
    ];
  return (
    <PagedList
      query={hasAllUpcoming ? pastQuery : upcomingQuery}
      items={entries}
      getKey={({ session, section }) => `${section}.${session.id}`}
      getSectionTitle={({ section }) => section}
      renderRow={({ session }) => <SessionRow session={session} />}
      header={
        <>
          {header}
          {!!entries?.length && <TimeZoneNote />}
        </>
      }
      empty={
        <EmptyState
          icon="calendar-heart"
          title="No sessions yet"
          message="Choose a mentor and a time to talk about your results and your next steps."
          action={{ label: 'Find a mentor', onPress: onFindMentor }}
        />
      }
    />
  );
}
