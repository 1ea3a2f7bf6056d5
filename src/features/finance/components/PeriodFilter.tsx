import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { DateField, EqualRow, FilterChips } from '@/components';
import type { LedgerPeriod } from '@/hooks/api/useFinance';

import { createPeriod, type PeriodPreset } from '../periods';

const OPTIONS = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisYear', label: 'This year' },
  { value: null, label: 'Dates' },
] as const;

interface PeriodFilterProps {
  /** Null while the user picks the dates of `period` themselves. */
  preset: PeriodPreset | null;
  period: LedgerPeriod;
  onChange(selection: PeriodPreset | LedgerPeriod): void;
}

export function PeriodFilter({ preset, period, onChange }: PeriodFilterProps): ReactElement {
  const firstDay = parseISO(period.fromDate);
  const lastDay = parseISO(period.toDate);
  return (
    <>
      <FilterChips options={OPTIONS} value={preset} onChange={value => onChange(value ?? period)} />
      {preset === null && (
        <EqualRow>
          <DateField
            label="From"
            mode="date"
            value={firstDay}
            onChange={day => onChange(createPeriod(day, max([day, lastDay])))}
          />
          <DateField
            label="To"
            mode="date"
            value={lastDay}
            onChange={day => onChange(createPeriod(min([firstDay, day]), day))}
          />
        </EqualRow>
      )}
    </>
  );
}
