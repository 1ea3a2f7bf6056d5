import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow, SelectionMark } from '@/components';
import { GroupSheet } from '@/components/groups/GroupSheet';

interface ParentSheetProps {
  title: string;
  parentId: string | null;
  onSelect(parentId: string | null): void;
  onClose(): void;
}

/** Chooses a group's parent, or none. */
export function ParentSheet({
  title,
  parentId,
  onSelect,
  onClose,
}: ParentSheetProps): ReactElement {
  return (
    <GroupSheet
      title={title}
      selectedIds={parentId ? [parentId] : []}
      onSelect={parent => onSelect(parent.id)}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          title="Top level"
          subtitle="Not inside another group"
          leading={<IconCircle icon="format-vertical-align-top" size={36} />}
          trailing={<SelectionMark isChecked={!parentId} />}
          selection={{ role: 'radio', isChecked: !parentId }}
          onPress={() => {
            onClose();
            onSelect(null);
          }}
        />
      </ListCard>
    </GroupSheet>
  );
}
