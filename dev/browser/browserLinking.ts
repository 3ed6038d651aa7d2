import type { LinkingService } from '@/services/linking';

import { simulatedDevice } from './simulatedDevice';

export const browserLinking: LinkingService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  /** Simulates a user who grants every permission in the system settings. */
  async openAppSettings() {
    simulatedDevice.setState({ locationAccess: 'granted', isCameraAllowed: true });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
