import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import type { AppServices } from '../appServices';
import { createFirebaseServices, getPhotoEndpointUrl } from '../firebase/createFirebaseServices';
import type { BuildSettings } from './buildSettings';
import { createAuthPersistence } from './createAuthPersistence';
import { createDeviceServices } from './createDeviceServices';

export function createProductionServices(settings: BuildSettings): AppServices {
  const projectId = settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const app = initializeApp({
    projectId,
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const auth = initializeAuth(app, { persistence: createAuthPersistence() });
  const photoEndpointUrl = getPhotoEndpointUrl(projectId);

  return createDeviceServices({
    mapboxToken: settings.EXPO_PUBLIC_MAPBOX_TOKEN,
    createBackend: (files) => createFirebaseServices({ app, auth, files, photoEndpointUrl }),
  });
}
