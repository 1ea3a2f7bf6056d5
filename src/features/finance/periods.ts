import { endOfMonth, formatISO, parseISO, startOfMonth, startOfYear, subMonths } from 'date-fns';

import type { LedgerPeriod } from '@/hooks/api/useFinance';

export type PeriodPreset = 'thisMonth' | 'lastMonth' | 'thisYear';

export function createPeriod(firstDay: Date, lastDay: Date): LedgerPeriod {
  return {
    fromDate: formatISO(firstDay, { representation: 'date' }),
    toDate: formatISO(lastDay, { representation: 'date' }),
  };
}

/** `localDate` is today in the institution's time zone, which may not be the phone's. */
export function resolvePreset(preset: PeriodPreset, localDate: string): LedgerPeriod {
  const today = parseISO(localDate);
  switch (preset) {
    case 'thisMonth':
      return createPeriod(startOfMonth(today), today);
    case 'lastMonth':
      return createPeriod(startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1)));
    case 'thisYear':
      return createPeriod(startOfYear(today), today);
  }
}
