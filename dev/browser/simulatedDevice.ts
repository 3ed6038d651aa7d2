import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Position } from '@/domain/records';
import type { LocationAccess } from '@/services/location';
import { DEMO_USER_POSITION } from '@dev/demo/district/userPosition';

export interface SimulatedDeviceState {
  locationAccess: LocationAccess;
  /** `null` simulates a GPS receiver without a fix. */
  position: Position | null;
  isCameraAllowed: boolean;
}

const INITIAL_STATE: SimulatedDeviceState = {
  locationAccess: 'granted',
  position: DEMO_USER_POSITION,
  isCameraAllowed: true,
};

/** The state of the simulated phone. It is kept in `localStorage`, so it survives a reload. */
export const simulatedDevice = createStore<SimulatedDeviceState>()(
  persist(() => INITIAL_STATE, { name: 'sterwood-simulated-device' }),
);

// The desktop controls and the app run in different frames, which share only `localStorage`.
window.addEventListener('storage', () => void simulatedDevice.persist.rehydrate());
