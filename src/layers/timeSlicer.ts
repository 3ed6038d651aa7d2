const SLICE_DURATION_MS = 12;

/** Synchronous work that yields wherever it may be interrupted. */
export type Task<Result = void> = Generator<void, Result, void>;

export interface TimeSlicer {
  /** Lets the UI run now. */
  startNextSlice(): Promise<void>;
  /** Lets the UI run if the current slice has used its time. */
  yieldIfDue(): Promise<void>;
  runTask<Result>(task: Task<Result>): Promise<Result>;
}

/** `onResume` is called after each interruption, and may throw to abort the work. */
export function createTimeSlicer(onResume?: () => void): TimeSlicer {
  let deadline = Date.now() + SLICE_DURATION_MS;

  async function startNextSlice(): Promise<void> {
    // In React Native, `setImmediate` is a microtask and does not let the UI run.
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = Date.now() + SLICE_DURATION_MS;
    onResume?.();
  }

  return {
    startNextSlice,
    async yieldIfDue() {
      if (Date.now() >= deadline) await startNextSlice();
    },
    async runTask(task) {
      for (;;) {
        if (Date.now() >= deadline) await startNextSlice();
        const step = task.next();
        if (step.done) return step.value;
      }
    },
  };
}
