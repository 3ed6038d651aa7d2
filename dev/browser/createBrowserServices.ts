import { indexedDBLocalPersistence } from 'firebase/auth';

import type { AppServices } from '@/services/appServices';
import { systemClock } from '@/services/clock';
import { createEmulatorServices } from '@dev/backend/createEmulatorServices';
import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';

import { browserConnectivity } from './browserConnectivity';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserFiles } from './browserFiles';
import { browserImagePicker } from './browserImagePicker';
import { browserLinking } from './browserLinking';
import { browserPrinting } from './browserPrinting';
import { browserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';
import { browserWakeLock } from './browserWakeLock';
import { MapLibreView } from './map/MapLibreView';
import { simulatedLocation } from './simulatedLocation';
import { browserSpeech } from './speech/browserSpeech';

/**
 * @param datasetId Identifies the emulators' data. The browser's databases are named after it, so
 * that no session or record outlives the backend that it belongs to.
 */
export function createBrowserServices(datasetId: string): AppServices {
  const appName = `sterwood-${datasetId}`;
  const files = createBrowserFiles(`${appName}-files`);
  return {
    ...createEmulatorServices({
      host: EMULATOR_LOOPBACK_HOST,
      files,
      authPersistence: indexedDBLocalPersistence,
      appName,
    }),
    storage: createBrowserStorage(`${appName}-storage`),
    files,
    filePicker: browserFilePicker,
    imagePicker: browserImagePicker,
    location: simulatedLocation,
    speech: browserSpeech,
    connectivity: browserConnectivity,
    printing: browserPrinting,
    sharing: browserSharing,
    linking: browserLinking,
    wakeLock: browserWakeLock,
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    MapView: MapLibreView,
    DatePicker: BrowserDatePicker,
  };
}
