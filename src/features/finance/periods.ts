import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import type { LedgerPeriod } from '@/hooks/api/useFinance';
import { formatIsoDate } from '@/utils/dates';

export type PeriodPreset = 'thisMonth' | 'lastMonth' | 'thisYear';

export function createPeriod(firstDay: Date, lastDay: Date): LedgerPeriod {
  return {
    fromDate: formatIsoDate(firstDay),
    toDate: formatIsoDate(lastDay),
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
