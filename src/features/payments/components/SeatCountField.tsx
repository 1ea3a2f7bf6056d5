import type { ReactElement } from 'react';

import { Column, FilterChips, TextField } from '@/components';
import { formatNumber } from '@/utils/text';

const MAX_SEAT_COUNT = 100_000;
const PACKAGE_OPTIONS = ['10', '25', '50', '100', '250', '500'].map(size => ({
  value: size,
  label: size,
}));

/** Returns null for text that is not a number of seats that can be ordered. */
export function parseSeatCount(text: string): number | null {
  const seatCount = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return seatCount >= 1 && seatCount <= MAX_SEAT_COUNT ? seatCount : null;
}

interface SeatCountFieldProps {
  text: string;
  onChange(text: string): void;
}

export function SeatCountField({ text, onChange }: SeatCountFieldProps): ReactElement {
  return (
    <Column gap="md">
      <TextField
        label="Number of seats"
        icon="ticket-outline"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        error={
          parseSeatCount(text)
            ? undefined
            : `Enter a number from 1 to ${formatNumber(MAX_SEAT_COUNT)}`
        }
        onChangeText={onChange}
      />
      <FilterChips options={PACKAGE_OPTIONS} value={text} onChange={onChange} />
    </Column>
  );
}
