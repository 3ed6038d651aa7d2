import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { EMULATOR_LOOPBACK_HOST, EMULATOR_PORTS } from '@dev/backend/emulatorConfig';

import projectConfig from '../../firebase.json';
import { resolveProjectPath } from './projectPaths';
import { FIREBASE_CLI_PORTS } from './serverPorts';

/** Writes a `firebase.json` that runs the project's rules and functions with emulators on `host`. */
export async function writeFirebaseConfig(outputDirectory: string, host: string): Promise<void> {
  const { firestoreWebsocket, ...internalPorts } = FIREBASE_CLI_PORTS;
  const internalEmulators = Object.entries(internalPorts).map(([name, port]) => [
    name,
    { host: EMULATOR_LOOPBACK_HOST, port },
  ]);
  const config = {
    firestore: { rules: resolveProjectPath(projectConfig.firestore.rules) },
    functions: {
      source: path.relative(outputDirectory, resolveProjectPath(projectConfig.functions.source)),
      runtime: projectConfig.functions.runtime,
    },
    emulators: {
      ...projectConfig.emulators,
      auth: { host, port: EMULATOR_PORTS.auth },
      firestore: { host, port: EMULATOR_PORTS.firestore, websocketPort: firestoreWebsocket },
      functions: { host, port: EMULATOR_PORTS.functions },
      ...Object.fromEntries(internalEmulators),
    },
  };
  await writeFile(path.join(outputDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
}
