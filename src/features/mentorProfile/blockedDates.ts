import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate } from '@/utils/dates';

export const MAX_BLOCKED_DATE_COUNT = 366;

export interface DateRange {
  start: Date;
  end: Date;
}

/** Lists the days of `range` as "2027-03-01". */
export function listIsoDates(range: DateRange): string[] {
  return eachDayOfInterval(range).map(formatIsoDate);
}

export function groupConsecutiveDates(isoDates: readonly string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const day of [...isoDates].sort().map(isoDate => parseISO(isoDate))) {
    const lastRange = ranges.at(-1);
    if (lastRange && differenceInCalendarDays(day, lastRange.end) <= 1) {
      lastRange.end = day;
    } else {
      ranges.push({ start: day, end: day });
    }
  }
  return ranges;
}
