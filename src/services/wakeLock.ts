import type { Unsubscribe } from './subscription';

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}
