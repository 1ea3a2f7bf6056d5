import { type ReactElement, useState } from 'react';

import {
  Banner,
  FloatingButton,
  IconCircle,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  TabHeader,
} from '@/components';
import { GroupIcon } from '@/components/groups/GroupIcon';
import { describeGroup } from '@/components/groups/describeGroup';
import { useCandidates } from '@/hooks/api/useCandidates';
import { useGroups } from '@/hooks/api/useGroups';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { toggleId } from '@/utils/selection';
import { formatCount } from '@/utils/text';

import { CandidateRow } from '../components/CandidateRow';
import { GroupTreeRow } from '../components/GroupTreeRow';
import { NoGroupsState } from '../components/NoGroupsState';
import { NoMatchState } from '../components/NoMatchState';
import { buildSearchRows, buildTreeRows, type DirectoryRow } from '../directoryRows';

export function GroupsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const isAdmin = useIdentity().role === 'admin';
  const [searchText, setSearchText] = useState('');
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const search = useDebouncedValue(searchText.trim());
  const groups = useGroups();
  const candidates = useCandidates({ search, includesDeactivated: true }, search !== '');
  const { items = [], candidateCount = 0, ungroupedCount = 0 } = groups.data ?? {};
  const rows = search
    ? candidates.data && buildSearchRows(items, candidates.data, search)
    : groups.data && buildTreeRows(items, collapsedIds);

  function renderRow(row: DirectoryRow): ReactElement {
    switch (row.kind) {
      case 'treeGroup':
        return (
          <GroupTreeRow
            entry={row.entry}
            isExpanded={!collapsedIds.includes(row.key)}
            onToggle={() => setCollapsedIds(toggleId(collapsedIds, row.key))}
          />
        );
      case 'matchedGroup':
        return (
          <ListRow
            title={row.entry.node.name}
            subtitle={describeGroup(row.entry)}
            leading={<GroupIcon kind={row.entry.node.kind} />}
            onPress={() => navigation.navigate('GroupDetail', { groupId: row.key })}
          />
        );
      case 'candidate':
        return <CandidateRow candidate={row.candidate} />;
      case 'allCandidates':
        return (
          <ListRow
            title="All candidates"
            subtitle={formatCount(candidateCount, 'candidate')}
            leading={<IconCircle icon="account-multiple-outline" size={36} />}
            onPress={() => navigation.navigate('CandidateList', { isUngrouped: false })}
          />
        );
    }
  }

  return (
    <Screen header={<TabHeader title="Groups" />}>
      <PagedList
        query={search ? candidates : groups}
        items={rows}
        getKey={row => row.key}
        getSectionTitle={row => row.section}
        renderRow={renderRow}
        hasFloatingButton={isAdmin}
        empty={search ? <NoMatchState /> : <NoGroupsState />}
        header={
          <>
            <SearchField
              label="Search groups and candidates"
              value={searchText}
              onChange={setSearchText}
            />
            {ungroupedCount > 0 && !search && (
              <Banner
                message={`${formatCount(ungroupedCount, 'candidate is', 'candidates are')} not in a group.`}
                action={{
                  label: 'View',
                  onPress: () => navigation.navigate('CandidateList', { isUngrouped: true }),
                }}
              />
            )}
          </>
        }
      />
      {isAdmin && (
        <FloatingButton label="Add a group" onPress={() => navigation.navigate('GroupForm')} />
      )}
    </Screen>
  );
}
