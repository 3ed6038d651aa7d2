import { randomUUID } from 'node:crypto';

import type { AppServices, BackendServices } from '@/services/appServices';
import { systemClock } from '@/services/clock';
import type { FileStorage } from '@/services/fileStorage';

import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import {
  createFakeFilePicker,
  createFakeImagePicker,
  type FakeFilePicker,
  type FakeImagePicker,
} from './fakePickers';
import { createFakeSpeech } from './fakeSpeech';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createRecordingServices, type RecordingServices } from './recordingServices';

interface FakeDeviceServices extends RecordingServices {
  storage: MemoryStorage;
  files: MemoryFiles;
  connectivity: FakeConnectivity;
  location: FakeLocation;
  filePicker: FakeFilePicker;
  imagePicker: FakeImagePicker;
  speech: ReturnType<typeof createFakeSpeech>;
}

export type TestServices = AppServices & FakeDeviceServices;

type ConnectBackend = (device: { files: FileStorage; isOnline: () => boolean }) => BackendServices;

/** One device. It imports no React Native, so Node tests use it too; `renderApp` adds the views. */
export function createTestServices(connectBackend: ConnectBackend): TestServices {
  const files = createMemoryFiles();
  const connectivity = createFakeConnectivity();
  return {
    ...connectBackend({ files, isOnline: connectivity.isOnline }),
    ...createRecordingServices(),
    files,
    connectivity,
    storage: createMemoryStorage(),
    location: createFakeLocation(),
    filePicker: createFakeFilePicker(),
    imagePicker: createFakeImagePicker(),
    speech: createFakeSpeech(),
    clock: systemClock,
    generateId: randomUUID,
    MapView: () => null,
    DatePicker: () => null,
  };
}
