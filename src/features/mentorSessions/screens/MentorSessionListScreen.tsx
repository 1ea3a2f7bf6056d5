import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components';
import { useRouteParams } from '@/hooks/useRouteParams';

import { SessionList } from '../components/SessionList';

const TITLES = { requested: 'Requests', confirmed: 'Confirmed sessions', overdue: 'To mark done' };

export function MentorSessionListScreen(): ReactElement {
  const filter = useRouteParams<'MentorSessionList'>();
  return (
    <Screen header={<ScreenHeader title={filter.view ? TITLES[filter.view] : 'Sessions'} />}>
      <SessionList filter={filter} />
    </Screen>
  );
}
