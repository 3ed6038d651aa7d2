import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';

import { startEmulators } from './emulators';
import type { Launcher, ManagedProcess } from './launcher';
import { resolveProjectPath } from './projectPaths';

const WORKING_DIRECTORY = resolveProjectPath('.cache/dev');
const DATA_DIRECTORY = path.join(WORKING_DIRECTORY, 'data');
const DATASET_ID_PATH = path.join(WORKING_DIRECTORY, 'dataset-id');

/** Returns an id that changes whenever the emulators start without saved data. */
export function loadDatasetId(): string {
  if (!existsSync(DATA_DIRECTORY) || !existsSync(DATASET_ID_PATH)) {
    mkdirSync(WORKING_DIRECTORY, { recursive: true });
    writeFileSync(DATASET_ID_PATH, randomUUID());
  }
  return readFileSync(DATASET_ID_PATH, 'utf8');
}

/** Starts the emulators with the data of the previous run. */
export function startDevelopmentEmulators(
  launcher: Launcher,
  host: string,
): Promise<ManagedProcess> {
  return startEmulators(launcher, {
    host,
    workingDirectory: WORKING_DIRECTORY,
    dataDirectory: DATA_DIRECTORY,
  });
}

export function printInstructions(headline: string): void {
  const logins = Object.values(DEMO_ACCOUNTS).map(
    ({ displayName, email, password }) =>
      `  ${displayName.padEnd(13)}${email.padEnd(22)}${password}`,
  );
  const dataNote = 'Press Ctrl-C to stop. Data is kept in .cache/dev; delete it to start over.';
  console.log(['', headline, '', ...logins, '', dataNote, ''].join('\n'));
}
