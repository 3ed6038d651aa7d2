import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/functionsRegion';

import type { BackendServices } from '../appServices';
import type { FileStorage } from '../fileStorage';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirebasePhotoStore } from './firebasePhotoStore';
import { createFirebaseRemoteRecords } from './firebaseRemoteRecords';
import { createFirebaseTeamApi } from './firebaseTeamApi';

interface FirebaseServicesOptions {
  app: FirebaseApp;
  auth: Auth;
  files: FileStorage;
  photoEndpointUrl: string;
}

export function getPhotoEndpointUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/handlePhotoRequest`;
}

/**
 * Uses Firestore Lite, because the app keeps its own offline data. Offline, the full SDK's `setDoc`
 * never settles and its `getDocs` succeeds with no rows.
 */
export function createFirebaseServices({
  app,
  auth,
  files,
  photoEndpointUrl,
}: FirebaseServicesOptions): BackendServices {
  // Otherwise each request that fails offline is also logged, with the record in it.
  setLogLevel('silent');
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  return {
    auth: createFirebaseAuth(auth),
    teamApi: createFirebaseTeamApi(firestore, functions),
    remoteRecords: createFirebaseRemoteRecords(firestore, functions),
    photoStore: createFirebasePhotoStore({ auth, files, endpointUrl: photoEndpointUrl }),
  };
}
