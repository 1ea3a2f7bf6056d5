import { type ReactElement, useState } from 'react';

import { useGroups } from '@/hooks/api/useGroups';
import { toggleId } from '@/utils/selection';
import { formatCount, formatList } from '@/utils/text';

import { GroupSheet } from './GroupSheet';
import { PickerField, type PickerFieldProps } from '../forms/PickerField';

const MAX_NAMED_GROUPS = 3;

type LabelProps = Omit<PickerFieldProps, 'valueText' | 'onPress'>;

/** Chooses one group by its ID. */
export function GroupField({
  value,
  onChange,
  ...fieldProps
}: LabelProps & {
  value: string | null | undefined;
  onChange(groupId: string): void;
}): ReactElement {
  return (
    <GroupPickerField {...fieldProps} selectedIds={value ? [value] : []} onSelect={onChange} />
  );
}

/** Chooses any number of groups by their IDs. */
export function GroupsField({
  value,
  onChange,
  ...fieldProps
}: LabelProps & { value: readonly string[]; onChange(groupIds: string[]): void }): ReactElement {
  return (
    <GroupPickerField
      {...fieldProps}
      isMultiple
      selectedIds={value}
      onSelect={groupId => onChange(toggleId(value, groupId))}
    />
  );
}

interface GroupPickerFieldProps extends LabelProps {
  selectedIds: readonly string[];
  isMultiple?: boolean;
  onSelect(groupId: string): void;
}

function GroupPickerField({
  selectedIds,
  isMultiple,
  onSelect,
  ...fieldProps
}: GroupPickerFieldProps): ReactElement {
  const groups = useGroups().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const names = groups.filter(group => selectedIds.includes(group.id)).map(group => group.name);
  return (
    <>
      <PickerField
        icon="account-group-outline"
        {...fieldProps}
        valueText={
          names.length > MAX_NAMED_GROUPS ? formatCount(names.length, 'group') : formatList(names)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupSheet
          title={fieldProps.label}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onSelect={group => onSelect(group.id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
