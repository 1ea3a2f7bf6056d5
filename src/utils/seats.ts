import { formatNumber } from './text';

const MAX_SEAT_COUNT = 100_000;

export const SEAT_COUNT_ERROR = `Enter a number from 1 to ${formatNumber(MAX_SEAT_COUNT)}`;

/** Returns null unless `text` is a whole number that the server accepts as a count of seats. */
export function parseSeatCount(text: string): number | null {
  const seatCount = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return seatCount >= 1 && seatCount <= MAX_SEAT_COUNT ? seatCount : null;
}
