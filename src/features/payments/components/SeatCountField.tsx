import type { ReactElement } from 'react';

import { Column, FilterChips, TextField } from '@/components';
import { parseSeatCount, SEAT_COUNT_ERROR } from '@/utils/seats';

const PACKAGE_OPTIONS = ['10', '25', '50', '100', '250', '500'].map(size => ({
  value: size,
  label: size,
}));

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
        error={parseSeatCount(text) ? undefined : SEAT_COUNT_ERROR}
        onChangeText={onChange}
      />
      <FilterChips options={PACKAGE_OPTIONS} value={text} onChange={onChange} />
    </Column>
  );
}
