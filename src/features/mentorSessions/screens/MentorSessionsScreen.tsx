import { type ReactElement, useState } from 'react';

import { FilterChips, Screen, TabHeader } from '@/components';

import { SessionList } from '../components/SessionList';

const VIEW_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'requested', label: 'Requests' },
  { value: 'past', label: 'Past' },
  { value: 'overdue', label: 'To mark done' },
] as const;

export function MentorSessionsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('upcoming');
  return (
    <Screen header={<TabHeader title="Sessions" />}>
      <SessionList
        filter={{ view }}
        header={<FilterChips options={VIEW_OPTIONS} value={view} onChange={setView} />}
      />
    </Screen>
  );
}
