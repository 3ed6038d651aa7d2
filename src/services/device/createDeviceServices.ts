import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices, BackendServices } from '../appServices';
import { systemClock } from '../clock';
import type { FileStorage } from '../fileStorage';
import { createDeviceConnectivity } from './createDeviceConnectivity';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFiles } from './deviceFiles';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceLinking } from './deviceLinking';
import { deviceLocation } from './deviceLocation';
import { devicePrinting } from './devicePrinting';
import { deviceSharing } from './deviceSharing';
import { deviceSpeech } from './deviceSpeech';
import { deviceWakeLock } from './deviceWakeLock';
import { createMapboxView } from './map/createMapboxView';

interface DeviceServiceOptions {
  mapboxToken: string;
  createBackend(files: FileStorage): BackendServices;
}

export function createDeviceServices(options: DeviceServiceOptions): AppServices {
  return {
    ...options.createBackend(deviceFiles),
    storage: AsyncStorage,
    files: deviceFiles,
    filePicker: deviceFilePicker,
    imagePicker: deviceImagePicker,
    location: deviceLocation,
    speech: deviceSpeech,
    connectivity: createDeviceConnectivity(),
    printing: devicePrinting,
    sharing: deviceSharing,
    linking: deviceLinking,
    wakeLock: deviceWakeLock,
    clock: systemClock,
    generateId: randomUUID,
    MapView: createMapboxView(options.mapboxToken),
    DatePicker: DeviceDatePicker,
  };
}
