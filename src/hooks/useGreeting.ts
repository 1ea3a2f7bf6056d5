import { getFirstName } from '@/utils/text';

import { useCurrentTime } from './useCurrentTime';
import { useIdentity } from './useSession';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** The title of a home screen: "Good morning, Ama". */
export function useGreeting(): string {
  const hour = new Date(useCurrentTime()).getHours();
  return `Good ${getDayPeriod(hour)}, ${getFirstName(useIdentity().user.fullName)}`;
}

function getDayPeriod(hour: number): string {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}
