import type { RecordMetadata } from '@/domain/records';
import type { CancelTimer, Clock } from '@/services/clock';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/**
 * The backoff of refused pushes. Records are immutable and are tracked by identity, so an edit of
 * a record starts its schedule again.
 */
export interface RetrySchedule {
  isWaiting(record: RecordMetadata): boolean;
  /** Returns `false`, and schedules nothing, if `record` has used all its retries. */
  scheduleRetry(record: RecordMetadata): boolean;
  reset(): void;
}

export function createRetrySchedule(clock: Clock, onRetryDue: () => void): RetrySchedule {
  let retryCounts = new WeakMap<RecordMetadata, number>();
  const timers = new Map<RecordMetadata, CancelTimer>();

  return {
    isWaiting: (record) => timers.has(record),
    scheduleRetry(record) {
      const retryCount = retryCounts.get(record) ?? 0;
      const delayMs = RETRY_DELAYS_MS[retryCount];
      if (delayMs === undefined) return false;
      retryCounts.set(record, retryCount + 1);
      const cancelTimer = clock.startTimer(() => {
        timers.delete(record);
        onRetryDue();
      }, delayMs);
      timers.set(record, cancelTimer);
      return true;
    },
    reset() {
      timers.forEach((cancelTimer) => cancelTimer());
      timers.clear();
      retryCounts = new WeakMap();
    },
  };
}
