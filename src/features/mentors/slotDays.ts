import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfDay } from 'date-fns/startOfDay';

export interface SlotDay {
  /** The start of the day on this phone, in milliseconds since the epoch. */
  dayStart: number;
  startTimes: string[];
}

/** Groups sorted `startTimes` by the phone's calendar day, and keeps the empty days between. */
export function groupSlotsByDay(startTimes: readonly string[]): SlotDay[] {
  const [start, end] = [startTimes[0], startTimes.at(-1)];
  if (!start || !end) {
    return [];
  }
  const timesByDay = new Map<number, string[]>(
    eachDayOfInterval({ start, end }).map(day => [day.getTime(), []]),
  );
  for (const startTime of startTimes) {
    timesByDay.get(startOfDay(startTime).getTime())?.push(startTime);
  }
  return Array.from(timesByDay, ([dayStart, times]) => ({ dayStart, startTimes: times }));
}
