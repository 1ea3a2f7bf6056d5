import type { Clock } from './types';

// React Native provides this global, but its types do not declare it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getCurrentTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
