import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useRuntime';

import { SelectionMark } from '../forms/SelectionMark';
import { ListRow } from '../lists/ListRow';

export interface PickerSheetProps<Item> {
  title: string;
  selectedIds?: readonly string[];
  /** Keeps the sheet open after a choice. */
  isMultiple?: boolean;
  onSelect(item: Item): void;
  onClose(): void;
}

interface PickerRowProps<Item> {
  picker: PickerSheetProps<Item>;
  item: Item;
  title: string;
  subtitle: string;
  leading: ReactElement;
}

export function PickerRow<Item extends { id: string }>({
  picker,
  item,
  ...rowProps
}: PickerRowProps<Item>): ReactElement {
  const { haptics } = useServices();
  const isChecked = picker.selectedIds?.includes(item.id) ?? false;
  return (
    <ListRow
      {...rowProps}
      trailing={<SelectionMark isChecked={isChecked} />}
      selection={{ role: picker.isMultiple ? 'checkbox' : 'radio', isChecked }}
      onPress={() => {
        haptics.playFeedback('selection');
        if (!picker.isMultiple) {
          picker.onClose();
        }
        picker.onSelect(item);
      }}
    />
  );
}
