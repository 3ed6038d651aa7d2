import firebaseConfig from '../../firebase.json';

/** With the `demo-` prefix, the Firebase CLI needs no account and contacts no real project. */
export const EMULATOR_PROJECT_ID = 'demo-sterwood';

export const EMULATOR_LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};
