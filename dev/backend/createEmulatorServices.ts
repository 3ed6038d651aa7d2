import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/functionsRegion';
import type { BackendServices } from '@/services/appServices';
import type { FileStorage } from '@/services/fileStorage';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig';

interface EmulatorServicesOptions {
  /** The emulators' host name or IP address, as this device reaches it. */
  host: string;
  files: FileStorage;
  authPersistence?: Persistence;
  /** Each device in one process needs its own name. */
  appName?: string;
}

export function getEmulatorFunctionUrl(host: string, functionName: string): string {
  const origin = `http://${host}:${EMULATOR_PORTS.functions}`;
  return `${origin}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Connects the production client code to the local emulators. */
export function createEmulatorServices({
  host,
  files,
  authPersistence = inMemoryPersistence,
  appName,
}: EmulatorServicesOptions): BackendServices {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), host, EMULATOR_PORTS.functions);

  const photoEndpointUrl = getEmulatorFunctionUrl(host, 'handlePhotoRequest');
  return createFirebaseServices({ app, auth, files, photoEndpointUrl });
}
