import type { ReactElement } from 'react';

import { type Group, useGroups } from '@/hooks/api/useGroups';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { CandidateBrowser } from '../components/CandidateBrowser';
import { NoCandidatesState } from '../components/NoCandidatesState';
import { useGroupActions } from '../useGroupActions';

export function GroupDetailScreen(): ReactElement {
  const { groupId } = useRouteParams<'GroupDetail'>();
  const group = useGroups().data?.items.find(({ id }) => id === groupId);
  return (
    <CandidateBrowser
      title={group?.name ?? 'Group'}
      scope={{ groupId }}
      menu={group && <GroupMenu group={group} />}
      empty={<NoCandidatesState groupId={groupId} />}
    />
  );
}

function GroupMenu({ group }: { group: Group }): ReactElement {
  return useGroupActions(group, useStackNavigation().goBack).menu;
}
