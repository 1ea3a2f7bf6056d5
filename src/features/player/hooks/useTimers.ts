import { useEffect, useState } from 'react';

import { useAnswerQueue } from './useAnswerQueue';

const TICK_INTERVAL_MS = 250;
const SAVE_INTERVAL_SECONDS = 5;
// A longer gap between two ticks means that the app was suspended, or that the clock jumped.
const MAX_TICK_GAP_MS = 5_000;

export function useSecondsLeft(deadline: string): number {
  const queue = useAnswerQueue();
  const [secondsLeft, setSecondsLeft] = useState(() =>
    calculateSecondsLeft(deadline, queue.getServerTime()),
  );
  useEffect(() => {
    const timer = setInterval(
      () => setSecondsLeft(calculateSecondsLeft(deadline, queue.getServerTime())),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline, queue]);
  return secondsLeft;
}

/** Counts the seconds in the player, and stores them with the estimate of the server's time. */
export function useSecondsSpent(attemptId: string): number {
  const { store } = useAnswerQueue();
  const [secondsSpent, setSecondsSpent] = useState(store.getState().secondsSpent[attemptId] ?? 0);
  useEffect(() => {
    const timer = setInterval(() => setSecondsSpent(seconds => seconds + 1), 1_000);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => {
    if (secondsSpent % SAVE_INTERVAL_SECONDS === 0) {
      // A failed write is made up by the next one.
      void Promise.allSettled([store.saveSecondsSpent(attemptId, secondsSpent)]);
    }
  }, [attemptId, secondsSpent, store]);
  return secondsSpent;
}

/** Returns whether `deadline` has passed. Calls `onExpire` only if it passes while the app runs. */
export function useIsTimeUp(deadline: string | null, onExpire: () => void): boolean {
  const queue = useAnswerQueue();
  const deadlineTime = deadline ? Date.parse(deadline) : Infinity;
  const [isTimeUp, setIsTimeUp] = useState(() => queue.getServerTime() >= deadlineTime);
  useEffect(() => {
    let previousTime = queue.getServerTime();
    const timer = setInterval(() => {
      const serverTime = queue.getServerTime();
      const hasJustExpired = previousTime < deadlineTime && serverTime >= deadlineTime;
      if (hasJustExpired && serverTime - previousTime < MAX_TICK_GAP_MS) {
        onExpire();
      }
      previousTime = serverTime;
      setIsTimeUp(serverTime >= deadlineTime);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadlineTime, onExpire, queue]);
  return isTimeUp;
}

function calculateSecondsLeft(deadline: string, serverTime: number): number {
  return Math.max(Math.ceil((Date.parse(deadline) - serverTime) / 1_000), 0);
}
