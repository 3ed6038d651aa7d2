import type { AppServices } from '@/services/appServices';

import type { SimulatedDeviceState } from './simulatedDevice';

/** What Playwright and the browser's console can reach, as `window.preview`. */
interface PreviewControls {
  services: AppServices;
  installDemoLayers(userId: string): Promise<void>;
  simulateDevice(changes: Partial<SimulatedDeviceState>): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
