import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

import { getDateFormatter } from './formatters';
import { getCanonicalTimeZone, getPortableTimeZone } from './timeZones';

/** An ISO 8601 timestamp, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

const RELATIVE_DAY_LIMIT = 6;

/** Formats in the phone's locale, and in its time zone unless `options` names another. */
export function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const timeZone = getPortableTimeZone(options.timeZone);
  return getDateFormatter({ ...options, timeZone }).format(new Date(instant));
}

/** "2027-01-28", in the phone's time zone. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** "28 Jan" */
export function formatDay(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { day: 'numeric', month: 'short', timeZone });
}

/** "28 Jan 2027" */
export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { day: 'numeric', month: 'short', year: 'numeric', timeZone });
}

/** "17:00" */
export function formatTime(instant: Instant, timeZone?: string): string {
  const time = formatInstant(instant, { hour: 'numeric', minute: '2-digit', timeZone });
  // A no-break space keeps "pm" on the line of its time.
  return time.replaceAll(' ', '\u00A0');
}

/** "Mon 11 Jan, 17:00" */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  const day = formatInstant(instant, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone,
  });
  return `${day}, ${formatTime(instant, timeZone)}`;
}

/** "today", "in 3 days", "yesterday", or the day itself when it is a week or more away. */
export function formatRelativeDay(instant: Instant, currentTime: Instant): string {
  const dayCount = differenceInCalendarDays(instant, currentTime);
  if (Math.abs(dayCount) > RELATIVE_DAY_LIMIT) {
    return formatDay(instant);
  }
  const dayName = ['yesterday', 'today', 'tomorrow'][dayCount + 1];
  return dayName ?? (dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`);
}

export function getDeviceTimeZone(): string {
  return getCanonicalTimeZone(new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

/** "New York" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
