import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';

import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function checkEmulatorPrerequisites(): void {
  // macOS has a `java` command even without a Java runtime, so being on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is missing. The Firestore emulator needs Java 17 or later on PATH.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium is missing (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`,
  );
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, EMULATOR_LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPortsAreFree(portsByName: Record<string, number>): Promise<void> {
  const busyPorts: string[] = [];
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) busyPorts.push(`${port} (${name})`);
  }
  if (busyPorts.length > 0) {
    throw new Error(
      `Ports in use: ${busyPorts.join(', ')}. Stop the program that uses them, ` +
        'or move all ports with EXPO_PUBLIC_EMULATOR_PORT_OFFSET=20.',
    );
  }
}
