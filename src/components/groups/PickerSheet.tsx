import type { ReactElement, ReactNode } from 'react';

import type { PickerSheetProps } from './PickerRow';
import { Button } from '../common/Button';
import { SheetSearchField } from '../forms/SheetSearchField';
import { Column, Row } from '../layout/Flex';
import { Sheet } from '../overlays/Sheet';

interface SearchableSheetProps {
  picker: Omit<PickerSheetProps<unknown>, 'onSelect'>;
  searchLabel: string;
  onSearch(search: string): void;
  children: ReactNode;
}

export function PickerSheet({
  picker,
  searchLabel,
  onSearch,
  children,
}: SearchableSheetProps): ReactElement {
  return (
    <Sheet title={picker.title} isTall onClose={picker.onClose}>
      <Row gap="sm">
        <Column isFilling>
          <SheetSearchField label={searchLabel} onChange={onSearch} />
        </Column>
        {picker.isMultiple && <Button label="Done" isCompact onPress={picker.onClose} />}
      </Row>
      {children}
    </Sheet>
  );
}
