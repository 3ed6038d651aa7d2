import { mkdir, open, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMULATOR_PROJECT_ID } from '@dev/backend/emulatorConfig';

import { writeFirebaseConfig } from './firebaseConfig';
import type { Launcher, ManagedProcess } from './launcher';
import { FIREBASE_CLI_PORTS } from './serverPorts';
import { START_TIMEOUT_S, waitUntilReady } from './waitUntilReady';

const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_FAILURE_MESSAGE = 'Failed to load function definition';

export interface EmulatorOptions {
  host: string;
  /** Receives the generated configuration and the logs. */
  workingDirectory: string;
  /** Imported at the start if it exists, and exported to at the end. Without it no data is kept. */
  dataDirectory?: string;
}

async function buildFunctions(launcher: Launcher): Promise<void> {
  const build = launcher.startProcess('npm', ['run', '--silent', 'build', '--workspace=functions']);
  if ((await build.waitForExit()) !== 0) throw new Error('Building the Cloud Functions failed.');
}

/** Resolves when the Auth, Firestore and Functions emulators accept requests. */
export async function startEmulators(
  launcher: Launcher,
  { host, workingDirectory, dataDirectory }: EmulatorOptions,
): Promise<ManagedProcess> {
  console.log('Starting the Firebase emulators, which can take a minute...');
  // The CLI finds running emulators through a file in TMPDIR, so each set needs its own.
  const temporaryDirectory = path.join(tmpdir(), `sterwood-${FIREBASE_CLI_PORTS.hub}`);
  await mkdir(temporaryDirectory, { recursive: true });
  await mkdir(workingDirectory, { recursive: true });
  await writeFirebaseConfig(workingDirectory, host);
  await buildFunctions(launcher);

  const logPath = path.join(workingDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const emulators = launcher.startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      ...dataArguments,
    ],
    {
      cwd: workingDirectory,
      stdio: ['ignore', logFile.fd, logFile.fd],
      env: {
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_S),
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  await logFile.close();

  const readLog = (): Promise<string> => readFile(logPath, 'utf8');
  const isReady = await waitUntilReady(emulators, async () =>
    (await readLog()).includes(READY_MESSAGE),
  );
  const log = await readLog();
  if (!isReady || log.includes(FUNCTIONS_FAILURE_MESSAGE)) {
    throw new Error(`${log}\nThe Firebase emulators did not start. Their output is above.`);
  }
  return emulators;
}
