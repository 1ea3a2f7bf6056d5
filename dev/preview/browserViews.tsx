import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';

import type { DatePickerProps, GradientProps, NativeViews } from '@/services/types';

function Gradient({ colors }: GradientProps): ReactElement {
  const background = `linear-gradient(to bottom right, ${colors.join()})`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}

function DatePicker({
  mode,
  value,
  timeZone,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  const zonedValue = new TZDate(value, timeZone);

  function handleChange(text: string): void {
    const [first, second = 0, third] = text.split(/[-:]/).map(Number);
    const parts =
      mode === 'date'
        ? { year: first, month: second - 1, date: third }
        : { hours: first, minutes: second };
    onChange(new Date(set(zonedValue, parts).getTime()));
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(zonedValue, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')}
      onChange={event => event.target.value && handleChange(event.target.value)}
      style={{
        colorScheme,
        font: '18px Inter-Regular',
        padding: 12,
        border: '1px solid #94a3b8',
        borderRadius: 10,
      }}
    />
  );
}

export const browserViews: NativeViews = { Gradient, DatePicker };
