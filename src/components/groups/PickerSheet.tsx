import type { ReactElement, ReactNode } from 'react';

import type { PickerSheetProps } from './PickerRow';
import { Button } from '../common/Button';
import { SearchField } from '../forms/SearchField';
import { Column, Row } from '../layout/Flex';
import { Sheet } from '../overlays/Sheet';

interface SearchableSheetProps {
  picker: Omit<PickerSheetProps<unknown>, 'onSelect'>;
  searchLabel: string;
  search: string;
  onSearch(search: string): void;
  children: ReactNode;
}

export function PickerSheet({
  picker,
  searchLabel,
  search,
  onSearch,
  children,
}: SearchableSheetProps): ReactElement {
  return (
    <Sheet title={picker.title} isTall onClose={picker.onClose}>
      <Row gap="sm">
        <Column isFilling>
          <SearchField label={searchLabel} value={search} onChange={onSearch} />
        </Column>
        {picker.isMultiple && <Button label="Done" isCompact onPress={picker.onClose} />}
      </Row>
      {children}
    </Sheet>
  );
}
