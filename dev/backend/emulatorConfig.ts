import firebaseConfig from '../../firebase.json';

/** With the `demo-` prefix, the Firebase CLI needs no account and contacts no real project. */
export const EMULATOR_PROJECT_ID = 'demo-sterwood';

export const EMULATOR_LOOPBACK_HOST = '127.0.0.1';

/** Lets the tests run their own emulators beside those of `npm run dev`. */
const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET ?? 0);

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port + PORT_OFFSET,
  firestore: firebaseConfig.emulators.firestore.port + PORT_OFFSET,
  functions: firebaseConfig.emulators.functions.port + PORT_OFFSET,
};
