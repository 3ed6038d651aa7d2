import { setTimeout as sleep } from 'node:timers/promises';

import type { ManagedProcess } from './launcher';

const POLL_INTERVAL_MS = 500;
export const START_TIMEOUT_S = 300;

/** Returns `false` if `server` exits, or the start timeout passes, before `isReady` is true. */
export async function waitUntilReady(
  server: ManagedProcess,
  isReady: () => Promise<boolean>,
): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_S * 1000;
  while (server.isRunning() && Date.now() < deadline) {
    if (await isReady()) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
