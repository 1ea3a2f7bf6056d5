import type { Clock } from '../types';

/** The server's and the phone's time at one instant, in milliseconds since the epoch. */
export interface ClockReading {
  serverTime: number;
  phoneTime: number;
}

export interface ServerClock {
  takeReading(): ClockReading;
  /** `serverTime` was read at some point during a request that took `roundTripMs`. */
  synchronizeTime(serverTime: number, roundTripMs: number): void;
}

/** Estimates the server's time. Setting the phone's clock back never moves the estimate back. */
export function createServerClock(clock: Clock, storedReading?: ClockReading): ServerClock {
  let reading = storedReading ?? { serverTime: 0, phoneTime: clock.getCurrentTime() };
  let lastMonotonicTime = clock.getMonotonicTime();

  function takeReading(): ClockReading {
    const phoneTime = clock.getCurrentTime();
    const monotonicTime = clock.getMonotonicTime();
    // The phone's clock can be set back, and the monotonic one stops while the phone sleeps.
    const elapsedMs = Math.max(
      phoneTime - reading.phoneTime,
      Math.floor(monotonicTime - lastMonotonicTime),
    );
    reading = { serverTime: reading.serverTime + elapsedMs, phoneTime };
    lastMonotonicTime = monotonicTime;
    return reading;
  }

  return {
    takeReading,
    synchronizeTime(serverTime, roundTripMs) {
      const { serverTime: estimate, phoneTime } = takeReading();
      const latestServerTime = serverTime + Math.ceil(roundTripMs);
      reading = {
        serverTime: Math.min(Math.max(estimate, serverTime), latestServerTime),
        phoneTime,
      };
    },
  };
}
