/**
 * Returns a function that runs `task`, one run at a time. All calls made during a run share one
 * further run, so each call resolves after a run that started no earlier than the call.
 * @param task Must not reject.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}
