export const MAX_JOIN_FAILURES = 5;
const JOIN_FAILURE_WINDOW_MS = 60 * 60 * 1000;

/** Returns the times in `failedAt` that still count against `MAX_JOIN_FAILURES`. */
export function listRecentFailures(failedAt: number[], now: number): number[] {
  return failedAt.filter((time) => now - time < JOIN_FAILURE_WINDOW_MS);
}
