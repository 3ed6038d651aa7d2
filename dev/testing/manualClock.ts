import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/services/clock';

const START_TIME = Date.UTC(2026, 5, 1, 8);

export interface ManualClock extends Clock {
  /** Fires the due timers in order, and lets the promises that each one starts settle. */
  advance(durationMs: number): Promise<void>;
}

/** A clock whose time passes only in `advance`. */
export function createManualClock(): ManualClock {
  let currentTime = START_TIME;
  const timers = new Set<{ dueAt: number; callback: () => void }>();

  return {
    now: () => currentTime,
    startTimer(callback, delayMs) {
      const timer = { dueAt: currentTime + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(durationMs) {
      const endTime = currentTime + durationMs;
      while (true) {
        await setImmediate();
        const [timer] = [...timers].sort((first, second) => first.dueAt - second.dueAt);
        if (!timer || timer.dueAt > endTime) break;
        timers.delete(timer);
        currentTime = timer.dueAt;
        timer.callback();
      }
      currentTime = endTime;
    },
  };
}
