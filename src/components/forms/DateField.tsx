import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/services/types';
import { formatDate, formatTime } from '@/utils/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Button } from '../common/Button';
import { Sheet } from '../overlays/Sheet';

type DateFieldProps = FieldProps & Omit<DatePickerProps, 'onClose' | 'colorScheme'>;

/** Edits the date or the time of day of `value`, and keeps the other part. */
export function DateField({
  mode,
  value,
  minimumDate,
  timeZone,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useRuntime().nativeViews;
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function closePicker(): void {
    setIsOpen(false);
  }

  function renderPicker(): ReactElement {
    const picker = (
      <DatePicker
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        timeZone={timeZone}
        colorScheme={colorScheme}
        onChange={onChange}
        onClose={closePicker}
      />
    );
    return Platform.OS === 'android' ? (
      picker
    ) : (
      <Sheet title={fieldProps.label} onClose={closePicker}>
        {picker}
        <Button label="Done" onPress={closePicker} />
      </Sheet>
    );
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={mode === 'date' ? formatDate(value, timeZone) : formatTime(value, timeZone)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderPicker()}
    </>
  );
}
