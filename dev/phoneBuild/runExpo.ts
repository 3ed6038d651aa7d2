import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from '@dev/launcher/projectPaths';

/** Runs the Expo CLI on the production app, without network look-ups, and returns its output. */
export function runExpo(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
