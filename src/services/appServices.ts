import type { ComponentType } from 'react';

import type { AuthService } from './auth';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { FilePicker } from './filePicker';
import type { FileStorage } from './fileStorage';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkingService } from './linking';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { PhotoStore } from './photoStore';
import type { PrintingService } from './printing';
import type { RemoteRecords } from './remoteRecords';
import type { SharingService } from './sharing';
import type { SpeechService } from './speech';
import type { TeamApi } from './teamApi';
import type { WakeLock } from './wakeLock';

export interface BackendServices {
  auth: AuthService;
  teamApi: TeamApi;
  remoteRecords: RemoteRecords;
  photoStore: PhotoStore;
}

/** Every external system. An entry point creates these and passes them to `App`. */
export interface AppServices extends BackendServices {
  storage: KeyValueStorage;
  files: FileStorage;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  location: LocationService;
  speech: SpeechService;
  connectivity: Connectivity;
  printing: PrintingService;
  sharing: SharingService;
  linking: LinkingService;
  wakeLock: WakeLock;
  clock: Clock;
  /** Returns a lower-case UUID. */
  generateId(): string;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
