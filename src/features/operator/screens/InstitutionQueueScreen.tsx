import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components';
import { useRouteParams } from '@/hooks/useRouteParams';

import { InstitutionList } from '../components/InstitutionList';

const TITLES = { pending: 'Waiting for approval', without_admin: 'Without an administrator' };

export function InstitutionQueueScreen(): ReactElement {
  const { filter } = useRouteParams<'InstitutionQueue'>();
  return (
    <Screen header={<ScreenHeader title={TITLES[filter]} />}>
      <InstitutionList filter={filter} />
    </Screen>
  );
}
