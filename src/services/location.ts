import type { Position } from '@/domain/records';

import type { Unsubscribe } from './subscription';

/** `blocked` means that only the system settings can grant the permission. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationService {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Requires `granted` access. */
  watchPosition(
    onPosition: (position: Position) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}
