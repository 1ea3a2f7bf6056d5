import type { ReactElement, ReactNode } from 'react';

import { EmptyState, PagedList } from '@/components';
import { SessionRow } from '@/components/mentoring/SessionRow';
import { TimeZoneNote } from '@/components/mentoring/TimeZoneNote';
import { formatLongDay } from '@/components/mentoring/sessionText';
import { type MentorSessionFilter, useMentorSessions } from '@/hooks/api/useMentorSessions';

const EMPTY_TEXTS = {
  upcoming: {
    title: 'Nothing planned',
    message: 'Candidates can request any time in your availability.',
  },
  requested: {
    title: 'No requests waiting',
    message: 'We will tell you when a candidate asks for a time.',
  },
  confirmed: {
    title: 'Nothing confirmed',
    message: 'A session appears here when you accept its request.',
  },
  overdue: {
    title: 'All caught up',
    message: 'A session that is over waits here until you mark it done.',
  },
  past: {
    title: 'No past sessions',
    message: 'Finished, declined and cancelled sessions are kept here.',
  },
  all: { title: 'No sessions yet', message: 'Requests and sessions between you two appear here.' },
};

export function SessionList({
  filter,
  header,
}: {
  filter: MentorSessionFilter;
  header?: ReactNode;
}): ReactElement {
  const query = useMentorSessions(filter);
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={session => session.id}
      getSectionTitle={session => formatLongDay(session.startsAt)}
      renderRow={session => <SessionRow session={session} isDayHidden />}
      header={
        <>
          {header}
          {!!query.data?.length && <TimeZoneNote />}
        </>
      }
      empty={<EmptyState icon="calendar-blank-outline" {...EMPTY_TEXTS[filter.view ?? 'all']} />}
    />
  );
}
