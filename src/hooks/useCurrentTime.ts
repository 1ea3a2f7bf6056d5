import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

/** The phone's time in milliseconds. The calling component re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000): number {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(clock.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return currentTime;
}
