import { EMULATOR_PORTS } from '@dev/backend/emulatorConfig';

const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET ?? 0);

/** The Firebase CLI also listens on these ports, which the app never uses. */
export const FIREBASE_CLI_PORTS = {
  hub: 4400 + PORT_OFFSET,
  logging: 4500 + PORT_OFFSET,
  firestoreWebsocket: 9150 + PORT_OFFSET,
  eventarc: 9299 + PORT_OFFSET,
  tasks: 9499 + PORT_OFFSET,
};

export const METRO_PORT = 8081 + PORT_OFFSET;

export const SERVER_PORTS = { ...EMULATOR_PORTS, ...FIREBASE_CLI_PORTS, metro: METRO_PORT };

export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
