import { type ReactElement, type ReactNode, useState } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { matchesSearch } from '@/utils/text';

import { SelectionMark } from './SelectionMark';
import { SheetSearchField } from './SheetSearchField';
import { Text } from '../common/Text';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../overlays/Sheet';

const SEARCH_THRESHOLD = 10;
const MAX_VISIBLE_OPTIONS = 40;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice in a sheet, with search when the list is long. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { haptics } = useServices();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > SEARCH_THRESHOLD;
  const matches = options.filter(option =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, search),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;

  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable && <SheetSearchField label="Search" onChange={setSearch} />}
      {matches.length === 0 ? (
        <Text color="muted" align="center">
          {search ? 'Nothing matches your search.' : 'There is nothing to choose yet.'}
        </Text>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={<SelectionMark isChecked={option.value === value} />}
              selection={{ role: 'radio', isChecked: option.value === value }}
              onPress={() => {
                haptics.playFeedback('selection');
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" color="muted" align="center">
          Search to find the other {hiddenCount}.
        </Text>
      )}
    </Sheet>
  );
}
