import type { Schemas } from '@/api/types';
import { formatInstant, formatTime } from '@/utils/dates';

export type AvailabilityWindow = Schemas['AvailabilityWindow'];

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Windows hold wall-clock times. Pickers and formatters read them in a zone without DST. */
export const WALL_CLOCK_ZONE = 'UTC';

const MINUTES_PER_DAY = 24 * 60;

/** Returns a time in the first week of 2001, which starts on a Monday. */
export function createWallClockTime(minute: number, weekday = 0): Date {
  return new Date(Date.UTC(2001, 0, 1 + weekday, 0, minute));
}

export function readStartMinute(time: Date): number {
  return time.getUTCHours() * 60 + time.getUTCMinutes();
}

/** Midnight is the end of the day. */
export function readEndMinute(time: Date): number {
  return readStartMinute(time) || MINUTES_PER_DAY;
}

export function formatWeekday(weekday: number, style: 'long' | 'short' = 'long'): string {
  return formatInstant(createWallClockTime(0, weekday), {
    weekday: style,
    timeZone: WALL_CLOCK_ZONE,
  });
}

export function formatWindow({ startMinute, endMinute }: AvailabilityWindow): string {
  return [startMinute, endMinute]
    .map(minute => formatTime(createWallClockTime(minute), WALL_CLOCK_ZONE))
    .join(' – ');
}

/** Adds `addedWindow`, joined with the windows of its weekday that it touches. */
export function mergeWindow(
  windows: readonly AvailabilityWindow[],
  addedWindow: AvailabilityWindow,
): AvailabilityWindow[] {
  const joinedWindows = [...windows, addedWindow].filter(
    ({ weekday, startMinute, endMinute }) =>
      weekday === addedWindow.weekday &&
      startMinute <= addedWindow.endMinute &&
      addedWindow.startMinute <= endMinute,
  );
  const mergedWindow = {
    weekday: addedWindow.weekday,
    startMinute: Math.min(...joinedWindows.map(window => window.startMinute)),
    endMinute: Math.max(...joinedWindows.map(window => window.endMinute)),
  };
  return [...windows.filter(window => !joinedWindows.includes(window)), mergedWindow].sort(
    (first, second) => first.weekday - second.weekday || first.startMinute - second.startMinute,
  );
}
