import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMULATOR_PROJECT_ID } from '@dev/backend/emulatorConfig';

import { writeFirebaseConfig } from './firebaseConfig';
import type { Launcher, ManagedProcess } from './launcher';
import { FIREBASE_CLI_PORTS } from './serverPorts';
import { START_TIMEOUT_S, waitUntilReady } from './waitUntilReady';

const PROJECT_ARGUMENT = `--project=${EMULATOR_PROJECT_ID}`;
const CLI_ENVIRONMENT = {
  // The CLI finds running emulators through a file in TMPDIR, so each set needs its own.
  TMPDIR: path.join(tmpdir(), `sterwood-${FIREBASE_CLI_PORTS.hub}`),
  FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_S),
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_FAILURE_MESSAGE = 'Failed to load function definition';

interface EmulatorOptions {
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

function exportData(workingDirectory: string, dataDirectory: string): void {
  const { status, stdout } = spawnSync(
    'firebase',
    ['emulators:export', dataDirectory, '--force', PROJECT_ARGUMENT],
    {
      cwd: workingDirectory,
      env: { ...process.env, ...CLI_ENVIRONMENT },
    },
  );
  if (status !== 0) console.error(`${stdout}\nThe emulators' data of this run was not saved.`);
}

/** Resolves when the Auth, Firestore and Functions emulators accept requests. */
export async function startEmulators(
  launcher: Launcher,
  { host, workingDirectory, dataDirectory }: EmulatorOptions,
): Promise<ManagedProcess> {
  console.log('Starting the Firebase emulators, which can take a minute...');
  await mkdir(CLI_ENVIRONMENT.TMPDIR, { recursive: true });
  await mkdir(workingDirectory, { recursive: true });
  await writeFirebaseConfig(workingDirectory, host);
  await buildFunctions(launcher);

  const logPath = path.join(workingDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  const importArguments =
    dataDirectory && existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  const emulators = launcher.startProcess(
    'firebase',
    ['emulators:start', '--only=auth,firestore,functions', PROJECT_ARGUMENT, ...importArguments],
    { cwd: workingDirectory, stdio: ['ignore', logFile.fd, logFile.fd], env: CLI_ENVIRONMENT },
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
  // With `--export-on-exit`, an interrupted start could replace the saved data with part of it.
  if (dataDirectory) launcher.runBeforeStop(() => exportData(workingDirectory, dataDirectory));
  return emulators;
}
