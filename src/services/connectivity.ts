import type { Unsubscribe } from './subscription';

/** Each listener receives the current value first, then every change. */
export interface Connectivity {
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
