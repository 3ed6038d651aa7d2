import type { LocationService } from '@/services/location';

import { simulatedDevice } from './simulatedDevice';

const FIX_INTERVAL_MS = 1000;

/** Reports the position of `simulatedDevice`. The simulated user accepts the first prompt. */
export const simulatedLocation: LocationService = {
  getAccess: async () => simulatedDevice.getState().locationAccess,
  async requestAccess() {
    if (simulatedDevice.getState().locationAccess === 'undetermined') {
      simulatedDevice.setState({ locationAccess: 'granted' });
    }
    return simulatedDevice.getState().locationAccess;
  },
  watchPosition(onPosition) {
    function reportFix(): void {
      const { locationAccess, position } = simulatedDevice.getState();
      if (locationAccess === 'granted' && position) onPosition(position);
    }
    const firstFixTimer = setTimeout(reportFix);
    const fixTimer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(fixTimer);
    };
  },
};
