import { type ReactElement, type ReactNode, useState } from 'react';

import { type Group, useGroups } from '@/hooks/api/useGroups';
import { matchesSearch } from '@/utils/text';
import { flattenTree } from '@/utils/trees';

import { GroupIcon } from './GroupIcon';
import { PickerRow, type PickerSheetProps } from './PickerRow';
import { PickerSheet } from './PickerSheet';
import { describeGroup } from './describeGroup';
import { Text } from '../common/Text';
import { ListCard } from '../lists/ListCard';
import { QueryFallback } from '../states/QueryFallback';

const MAX_VISIBLE_GROUPS = 80;

/** Chooses groups, in tree order. `children` go above the list. */
export function GroupSheet({
  children,
  ...picker
}: PickerSheetProps<Group> & { children?: ReactNode }): ReactElement {
  const query = useGroups();
  const [search, setSearch] = useState('');
  const matches = flattenTree(query.data?.items ?? []).filter(({ node, ancestors }) =>
    [node, ...ancestors].some(group => matchesSearch(group.name, search)),
  );
  const note = getListNote(matches.length, search);

  return (
    <PickerSheet picker={picker} searchLabel="Search groups" onSearch={setSearch}>
      {children}
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_GROUPS).map(entry => (
            <PickerRow
              key={entry.node.id}
              picker={picker}
              item={entry.node}
              title={entry.node.name}
              subtitle={describeGroup(entry)}
              leading={<GroupIcon kind={entry.node.kind} />}
            />
          ))}
        </ListCard>
      )}
      {!query.data && <QueryFallback query={query} />}
      {query.data && note ? (
        <Text color="muted" align="center">
          {note}
        </Text>
      ) : null}
    </PickerSheet>
  );
}

function getListNote(matchCount: number, search: string): string | null {
  if (matchCount === 0) {
    return search ? 'No group matches your search.' : 'There are no groups to choose from yet.';
  }
  const hiddenCount = matchCount - MAX_VISIBLE_GROUPS;
  return hiddenCount > 0 ? `Search to find the other ${hiddenCount}.` : null;
}
