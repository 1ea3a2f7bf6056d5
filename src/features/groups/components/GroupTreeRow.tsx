import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, IconButton, ListRow } from '@/components';
import { GROUP_KINDS, GroupIcon } from '@/components/groups/GroupIcon';
import type { Group } from '@/hooks/api/useGroups';
import { useIsNarrowScreen } from '@/hooks/useScreenLayout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/text';
import type { TreeEntry } from '@/utils/trees';

import { SwipeRow } from './SwipeRow';
import { useGroupActions } from '../useGroupActions';

interface GroupTreeRowProps {
  entry: TreeEntry<Group>;
  isExpanded: boolean;
  onToggle(): void;
}

export function GroupTreeRow({ entry, isExpanded, onToggle }: GroupTreeRowProps): ReactElement {
  const { node: group, ancestors, hasChildren } = entry;
  const navigation = useStackNavigation();
  const { editActions, menu } = useGroupActions(group);
  const isNarrow = useIsNarrowScreen();
  const indent = isNarrow ? spacing.sm : spacing.lg;
  const countText = formatCount(group.candidateCount, 'candidate');

  return (
    <SwipeRow actions={editActions}>
      <View style={[styles.row, { paddingLeft: ancestors.length * indent }]}>
        <View style={styles.toggle}>
          {hasChildren && (
            <IconButton
              icon={isExpanded ? 'chevron-down' : 'chevron-right'}
              label={`${isExpanded ? 'Collapse' : 'Expand'} ${group.name}`}
              color="muted"
              onPress={onToggle}
            />
          )}
        </View>
        <Column isFilling>
          <ListRow
            title={group.name}
            subtitle={
              group.kind === 'other' || isNarrow
                ? countText
                : `${GROUP_KINDS[group.kind].label} · ${countText}`
            }
            leading={<GroupIcon kind={group.kind} />}
            accessory={menu}
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        </Column>
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  // The button covers the row's own padding, which keeps its touch target without a wide gap.
  toggle: { marginRight: -spacing.lg, width: MIN_TOUCH_SIZE, zIndex: 1 },
});
