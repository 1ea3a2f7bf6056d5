import { useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';

const SECOND_MS = 1000;

/** The seconds left of `durationSeconds`, counted from the mount of the calling component. */
export function useCountdown(durationSeconds: number): number {
  const currentTime = useCurrentTime(SECOND_MS);
  const [startedAt] = useState(currentTime);
  return Math.max(0, durationSeconds - Math.round((currentTime - startedAt) / SECOND_MS));
}
