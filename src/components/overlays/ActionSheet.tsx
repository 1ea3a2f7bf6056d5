import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import type { Action } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

export interface SheetAction extends Required<Action> {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'brand'} size={36} />}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
